/** For a field whose text is replaced more often than corrected. */
export const SELECT_ON_FOCUS = { selectTextOnFocus: true }

/** On a phone, a press leaves the focus where it is. */
export function useSteadyClicks() {}
