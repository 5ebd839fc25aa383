/** @typedef {import('react-native').TextInput} TextInput */

/** @param {TextInput} input @returns {Promise<{ input: TextInput, x: number, y: number }>} */
const locate = (input) => new Promise((resolve) => input.measureInWindow((x, y) => resolve({ input, x, y })))

/**
 * Takes the user to whichever of these fields is highest on the page.
 * @param {Map<string, import('./useFormField').MountedField>} fields @param {string[]} names
 */
export async function focusFirst(fields, names) {
  // The question about a repeated time has no input of its own, and sits just under the time.
  const inputs = names.flatMap(
    (name) => fields.get(name.replace(/occurrence$/, 'time'))?.inputRef.current ?? [],
  )
  const places = await Promise.all(inputs.map(locate))
  places.sort((a, b) => a.y - b.y || a.x - b.x)[0]?.input.focus()
}
