import { useCallback, useMemo } from 'react'
import { newId } from '../../api/ids'
import { Editor } from '../../components/form/Editor'
import { Unavailable } from '../../components/form/Unavailable'
import { useAccount } from '../../stores/session'
import { useCancelSegment, useItinerary, useSaveSegments } from '../../stores/trips'
import { refuse } from '../../utils/formReader.js'
import {
  blankSegment,
  readSegmentForm,
  segmentContext,
  segmentFieldOf,
  segmentValues,
} from '../../utils/segmentForm.js'
import { SegmentFields } from './SegmentFields'
import { Warnings } from './Warnings'

/** @import { SegmentValues } from '../../utils/segmentForm.js' */
/** @import { Itinerary, Segment } from '../../utils/types.js' */

/**
 * @param {{ itinerary: Itinerary, segment?: Segment, date?: string, reload: () => Promise<Itinerary | undefined>,
 *   onClose: () => void }} props
 */
function SegmentForm({ itinerary, segment, date, reload, onClose }) {
  const advisorPhone = useAccount().user.phone
  const saveSegments = useSaveSegments()
  const cancelSegment = useCancelSegment()
  const segmentId = segment?.id
  const context = useMemo(
    () => segmentContext(itinerary, { segmentId, advisorPhone }),
    [itinerary, segmentId, advisorPhone],
  )
  const read = useCallback(
    (/** @type {SegmentValues} */ values) => readSegmentForm(values, context),
    [context],
  )

  async function loadLatest() {
    const latest = (await reload())?.segments.find(({ id }) => id === segmentId)
    if (!latest || latest.state === 'cancelled') return refuse('This booking has been cancelled.')
    return segmentValues(latest)
  }

  return (
    <Editor
      screen={{
        eyebrow: itinerary.title,
        title: segment ? `Edit ${segment.type}` : 'New segment',
        subtitle: segment ? undefined : 'Already booked: it goes straight onto your client’s trip.',
        width: 'wide',
        onBack: onClose,
      }}
      open={() =>
        segment ? segmentValues(segment) : blankSegment({ id: newId(), date, currency: context.currency })
      }
      read={read}
      fieldOf={segmentFieldOf}
      notTyping={['type']}
      warnings={<Warnings context={context} />}
      submitLabel={segment ? 'Save changes' : 'Add to trip'}
      save={(segments) => saveSegments.mutateAsync({ tripId: itinerary.id, segments })}
      onSaved={onClose}
      loadLatest={segment && loadLatest}
      cancellation={
        segment && {
          noun: 'booking',
          message: `Your client is told, and “${segment.title}” stays on the trip as Cancelled. This cannot be undone, and the supplier is not contacted.`,
          run: ({ version }) =>
            cancelSegment.mutateAsync({ segmentId: segment.id, version: version ?? segment.version }),
        }
      }
    >
      <SegmentFields context={context} saved={segment} />
    </Editor>
  )
}

/** @param {import('../routes').PageProps<'SegmentEditor'>} props */
export default function SegmentEditor({ route, navigation }) {
  const { tripId, segmentId, date } = route.params
  const query = useItinerary(tripId)
  const segment = query.data?.segments.find(({ id }) => id === segmentId)
  if (!query.data || (segmentId && !segment)) {
    return <Unavailable query={query} missing="This booking is not on the trip." onBack={navigation.goBack} />
  }
  return (
    <SegmentForm
      key={`${tripId}/${segmentId}`}
      itinerary={query.data}
      segment={segment}
      date={date}
      reload={async () => (await query.refetch({ throwOnError: true })).data}
      onClose={navigation.goBack}
    />
  )
}
