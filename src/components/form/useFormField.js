import { getIn } from 'final-form'
import { createContext, use, useEffect, useRef } from 'react'
import { useForm, useFormState } from 'react-final-form'
import { isBlank } from '../../utils/typedText.js'
import { useWide } from '../theme'

/**
 * @typedef {object} MountedField
 * @property {import('react').RefObject<import('react-native').TextInput | null>} inputRef
 * @property {import('react').RefObject<(() => Promise<void>) | null>} settleRef Finishes a look-up before a save.
 */

/**
 * @typedef {object} Host What the Editor gives its fields.
 * @property {Map<string, MountedField>} fields
 * @property {import('react').RefObject<import('react-native').ScrollView | null>} scrollRef
 * @property {() => void} submit
 */

export const HostContext = createContext(/** @type {Host | null} */ (null))

/** @template Values @returns {Values} */
export const useValues = () => /** @type {Values} */ (useFormState({ subscription: { values: true } }).values)

/**
 * Stands in for react-final-form's `useField`, which puts a field back to its initial value whenever it is
 * mounted again, and so would lose typing when the segment's type is changed.
 * @template [Value=string]
 * @param {string} name
 */
export function useFormField(name) {
  const form = useForm()
  const { fields, submit } = /** @type {Host} */ (use(HostContext))
  const state = useFormState()
  const wide = useWide()
  /** @type {MountedField['inputRef']} */
  const inputRef = useRef(null)
  /** @type {MountedField['settleRef']} */
  const settleRef = useRef(null)

  useEffect(() => {
    fields.set(name, { inputRef, settleRef })
    const unregister = form.registerField(name, () => {}, {})
    return () => {
      fields.delete(name)
      unregister()
    }
  }, [form, fields, name])

  const value = /** @type {Value} */ (getIn(state.values ?? {}, name))
  const active = state.active === name
  // Nobody is told off for tabbing past an empty field, or for a half-typed one.
  const finished = state.touched?.[name] && !active && !(typeof value === 'string' && isBlank(value))
  const refusal = state.dirtyFieldsSinceLastSubmit?.[name] ? undefined : getIn(state.submitErrors ?? {}, name)
  const problem = /** @type {string | undefined} */ (getIn(state.errors ?? {}, name))
  const error = /** @type {string | undefined} */ (
    ((finished || (state.submitFailed && state.touched?.[name])) && problem) || refusal
  )

  return {
    value,
    active,
    error,
    problem,
    settleRef,
    /** @param {Value} next */
    change: (next) => form.change(name, next),
    inputProps: {
      ref: inputRef,
      error,
      onFocus: () => form.focus(name),
      onBlur: () => form.blur(name),
      // At a desk Enter saves. On a phone it only puts the keyboard away.
      onSubmitEditing: wide ? submit : undefined,
    },
  }
}
