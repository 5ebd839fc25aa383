import Plus from 'lucide-react-native/icons/plus'
import { useForm } from 'react-final-form'
import { connectingLeg } from '../../utils/flightLeg.js'
import { Button } from '../Button'
import { useValues } from '../form/useFormField'
import { FlightRow } from './FlightRow'

/**
 * Edits the form's `legs`, with fares in its `currency`. An invoice sets `withTimes` to false.
 * @param {import('./FlightRow').SharedProps & { newId: () => string }} props
 */
export function FlightRowEditor({ newId, ...shared }) {
  const form = useForm()
  const { legs } = /** @type {{ legs: import('../../utils/flightLeg.js').LegValues[] }} */ (useValues())
  const addLeg = () =>
    form.change('legs', [...legs, connectingLeg(legs[legs.length - 1], newId(), shared.from)])
  return (
    <>
      {legs.map((leg, index) => (
        <FlightRow
          {...shared}
          key={leg.id}
          leg={leg}
          index={index}
          onRemove={
            index
              ? () =>
                  form.change(
                    'legs',
                    legs.filter((other) => other !== leg),
                  )
              : undefined
          }
        />
      ))}
      <Button kind="secondary" icon={Plus} label="Add a connecting flight" onPress={addLeg} />
    </>
  )
}
