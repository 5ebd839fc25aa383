import { useWindowDimensions } from 'react-native'
import { useTextScale, useWide } from '../theme'

/** True at a desk, unless the text is so large that two columns would squeeze it. */
export function useRoomy() {
  const room = useWindowDimensions().width / useTextScale()
  return useWide() && room >= 700
}
