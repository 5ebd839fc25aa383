import CalendarDays from 'lucide-react-native/icons/calendar-days'
import FileText from 'lucide-react-native/icons/file-text'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import ReceiptText from 'lucide-react-native/icons/receipt-text'
import { useCallback } from 'react'
import { Button, IconButton } from '../../components/Button'
import { EmptyState } from '../../components/EmptyState'
import { Freshness } from '../../components/Freshness'
import { Notice } from '../../components/Notice'
import { QueryState } from '../../components/QueryState'
import { Column, Heading, Screen } from '../../components/Screen'
import { space } from '../../components/theme'
import { useClients } from '../../stores/clients'
import { useNow } from '../../stores/clock'
import { useOnline } from '../../stores/connection'
import { useAccount } from '../../stores/session'
import { useFreshness, useItinerary } from '../../stores/trips'
import { NO_TIME, timeWhereYouLand } from '../../utils/nextUp.js'
import { tripDates } from '../../utils/trips.js'
import { dotted } from '../../utils/words.js'
import { Timeline } from './Timeline'
import { TripInvoicesNote } from './TripInvoicesNote'
import { TripProposalsNote } from './TripProposalsNote'

/** @param {import('../routes').PageProps<'TripDetail'>} props */
export default function TripDetail({ route, navigation }) {
  const { tripId } = route.params
  const isAdvisor = useAccount().user.role === 'advisor'
  const query = useItinerary(tripId)
  const clients = useClients({ enabled: isAdvisor })
  const freshness = useFreshness([tripId])
  const online = useOnline()
  const now = useNow()

  const openSegment = useCallback(
    (/** @type {string} */ segmentId) => navigation.navigate('SegmentDetail', { tripId, segmentId }),
    [navigation, tripId],
  )
  const addSegment = useCallback(
    (/** @type {string | undefined} */ date) =>
      navigation.navigate('SegmentEditor', { tripId, ...(date && { date }) }),
    [navigation, tripId],
  )

  const trip = query.data
  if (!trip) {
    return (
      <Screen onBack={navigation.goBack}>
        <QueryState query={query} />
      </Screen>
    )
  }

  const editable = isAdvisor && trip.status !== 'cancelled'
  const timeThere = timeWhereYouLand([trip], now)
  return (
    <Screen
      scroll={false}
      onBack={navigation.goBack}
      actions={
        <>
          <IconButton
            label="Proposals for this trip"
            icon={FileText}
            onPress={() => navigation.navigate('TripProposals', { tripId })}
          />
          {isAdvisor && (
            <IconButton
              label="Invoice this trip"
              icon={ReceiptText}
              onPress={() => navigation.navigate('QuickInvoice', { tripId })}
            />
          )}
          <IconButton
            label={isAdvisor ? 'Message the client' : 'Message your advisor'}
            icon={MessageCircle}
            onPress={() => navigation.navigate('Thread', isAdvisor ? { clientId: trip.clientId } : undefined)}
          />
          {editable && (
            <IconButton
              label="Edit trip"
              icon={Pencil}
              onPress={() => navigation.navigate('TripEditor', { tripId })}
            />
          )}
        </>
      }
      footer={
        <>
          {editable && <Button label="Add segment" icon={Plus} onPress={() => addSegment(undefined)} />}
          {(!isAdvisor || !online) && <Freshness online={online} now={now} {...freshness} />}
        </>
      }
    >
      <Column style={{ gap: space.sm }}>
        <Heading
          eyebrow={clients.data?.find(({ id }) => id === trip.clientId)?.name}
          title={trip.title}
          subtitle={dotted(
            tripDates(trip, now),
            timeThere === NO_TIME ? trip.destinationCity : `${timeThere} now in ${trip.destinationCity}`,
          )}
        />
        {trip.status === 'cancelled' && <Notice>This trip is cancelled.</Notice>}
        {trip.status === 'draft' && (
          <Notice tone="muted">
            Draft. Your client sees this trip once it has a booking or a sent proposal.
          </Notice>
        )}
        <TripProposalsNote tripId={tripId} />
        <TripInvoicesNote tripId={tripId} />
      </Column>
      {trip.segments.length ? (
        <Timeline
          key={tripId}
          trip={trip}
          now={now}
          onOpen={openSegment}
          onAdd={editable ? addSegment : undefined}
        />
      ) : (
        <EmptyState
          icon={CalendarDays}
          title="Nothing planned yet"
          message={
            editable
              ? 'Start with the flight out or the first hotel.'
              : 'Bookings appear here as they are made.'
          }
        />
      )}
    </Screen>
  )
}
