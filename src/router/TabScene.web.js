import { useIsFocused } from '@react-navigation/native'

/** A tab that is not in front keeps its place, out of reach of the Tab key. @param {{ children: import('react').ReactElement }} props */
export function TabScene({ children }) {
  return (
    <div style={{ display: 'contents', visibility: useIsFocused() ? undefined : 'hidden' }}>{children}</div>
  )
}
