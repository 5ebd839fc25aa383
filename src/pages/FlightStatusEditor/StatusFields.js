import { useFormState } from 'react-final-form'
import { Card } from '../../components/Card'
import { ChoiceField } from '../../components/form/ChoiceField'
import { FieldRow, TwoColumns } from '../../components/form/layout'
import { DateField, OccurrenceField, TimeField } from '../../components/form/MomentFields'
import { LITERAL, TextField } from '../../components/form/TextField'
import { Text } from '../../components/Text'
import { FLIGHT_STATES } from '../../utils/flightStatus.js'
import { readStatusForm } from '../../utils/flightStatusForm.js'
import { endZone } from '../../utils/segments.js'
import { addDays, formatDate, wallTime } from '../../utils/time.js'

const CHOICES = Object.entries(FLIGHT_STATES).map(([value, { label }]) => ({ value, label }))

/** @param {{ segment: import('../../utils/flightStatusForm.js').FlightSegment }} props */
export function StatusFields({ segment }) {
  const { flight } = segment
  const { values } = useFormState({ subscription: { values: true } })
  const { departure, arrival } = readStatusForm(
    /** @type {import('../../utils/flightStatusForm.js').StatusValues} */ (values),
    segment,
  )
  const from = addDays(flight.date, -2)
  return (
    <>
      <ChoiceField name="status" label="Status" choices={CHOICES} />
      <TwoColumns
        left={
          <Card title={`From ${flight.originName}`}>
            <Estimate
              name="estDep"
              noun="departure"
              scheduled={wallTime(flight.departsAt, segment.localTz)}
              city={flight.originCity}
              from={from}
              moment={departure}
            />
            <FieldRow>
              <TextField {...LITERAL} name="terminal" label="Terminal" width={115} />
              <TextField {...LITERAL} name="gate" label="Gate" width={152} />
            </FieldRow>
          </Card>
        }
        right={
          <Card title={`To ${flight.destinationName}`}>
            <Estimate
              name="estArr"
              noun="arrival"
              scheduled={wallTime(flight.arrivesAt, endZone(segment))}
              city={flight.destinationCity}
              from={from}
              moment={arrival}
            />
            <TextField {...LITERAL} name="arrivalTerminal" label="Arrival terminal" />
            <Text variant="small">
              A new departure time moves the arrival too, unless you change it here.
            </Text>
          </Card>
        }
      />
    </>
  )
}

/**
 * @param {{ name: string, noun: string, scheduled: { date: string, time: string }, city: string, from: string,
 *   moment?: import('../../utils/moments.js').Moment }} props
 */
function Estimate({ name, noun, scheduled, city, from, moment }) {
  return (
    <>
      <Text>{`Scheduled for ${scheduled.time} on ${formatDate(scheduled.date)}, ${city} time`}</Text>
      <FieldRow>
        <TimeField name={`${name}.time`} label={`Estimated ${noun}`} />
        <DateField
          name={`${name}.date`}
          label={`Date of ${noun}`}
          from={from}
          near={scheduled.date}
          suggestion={moment?.date}
        />
      </FieldRow>
      <OccurrenceField name={`${name}.occurrence`} moment={moment} />
    </>
  )
}
