import { useEffect } from 'react'

// react-native-web's own selectTextOnFocus waits for a timer, by when a quick typist's first keys are in the
// field and would be typed over. Tab selects without help, and this does it for a click.
export const SELECT_ON_FOCUS = {
  /** @param {MouseEvent & { target: HTMLInputElement }} event */
  onMouseDown(event) {
    if (event.target === document.activeElement) return
    event.preventDefault()
    event.target.focus()
    event.target.select()
  },
}

const CONTROLS = '[role=button], [role=radio], [role=option], input[type=date], input[type=time]'

/** @param {Event} event */
const controlOf = ({ target }) =>
  target instanceof Element ? /** @type {HTMLElement | null} */ (target.closest(CONTROLS)) : null

/** @param {Event} event */
const holdFocus = (event) => controlOf(event) && event.preventDefault()

const AS_A_CLICK_WOULD = { preventScroll: true, focusVisible: false }

/** @param {Event} event */
function moveFocus(event) {
  const control = controlOf(event)
  if (control?.getAttribute('role') !== 'option') control?.focus(AS_A_CLICK_WOULD)
}

/**
 * Leaving a field closes its list or shows its error. A browser does that as the mouse goes down, which would
 * move the button from under the pointer and lose the click, so the focus is held until the click lands.
 */
export function useSteadyClicks() {
  useEffect(() => {
    document.addEventListener('mousedown', holdFocus, true)
    document.addEventListener('click', moveFocus, true)
    return () => {
      document.removeEventListener('mousedown', holdFocus, true)
      document.removeEventListener('click', moveFocus, true)
    }
  }, [])
}
