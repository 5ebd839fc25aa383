import { useForm } from 'react-final-form'
import { holdsFlightCode, parseFlightCode, parseFlightField } from '../../utils/flightRow.js'
import { attempt } from '../../utils/formReader.js'
import { LITERAL, TextField } from '../form/TextField'

/** The Airline and Number fields. A whole code in either is shared out between them.
 * @param {{ name: string, leg: import('../../utils/flightLeg.js').LegValues }} props */
export function FlightCode({ name, leg }) {
  const form = useForm()
  /** @param {Partial<Record<'carrier' | 'number', string>>} parts */
  const set = (parts) => form.change(name, { ...leg, ...parts })
  /** @param {string} text */
  const codeIn = (text) => (holdsFlightCode(text) ? attempt(() => parseFlightCode(text)) : undefined)

  /** @param {string} carrier */
  function typeCarrier(carrier) {
    const code = codeIn(carrier)
    const pasted = Math.abs(carrier.length - leg.carrier.length) > 1
    // While it is typed, the text stays under the cursor and the number follows along.
    set(code && pasted ? code : { carrier, number: code?.number ?? leg.number })
  }

  /** @param {'carrier' | 'number'} field */
  const tidy = (field) =>
    set(
      codeIn(leg[field]) ?? {
        [field]: attempt(() => parseFlightField(field, { [field]: leg[field] })) ?? leg[field],
      },
    )

  return (
    <>
      <TextField
        {...LITERAL}
        name={`${name}.carrier`}
        label="Airline"
        width={68}
        autoCapitalize="characters"
        selectTextOnFocus
        onChangeText={typeCarrier}
        onLeave={() => tidy('carrier')}
      />
      <TextField
        {...LITERAL}
        name={`${name}.number`}
        label="Number"
        width={68}
        inputMode="numeric"
        selectTextOnFocus
        onLeave={() => tidy('number')}
      />
    </>
  )
}
