import { Pressable } from 'react-native'

/** Anything that can be tapped: a button by default, dimmed while pressed or disabled.
 * @param {Omit<import('react-native').PressableProps, 'style'> & { style?: import('./theme').Style }} props */
export function Touchable({ style, disabled, ...rest }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, (pressed || disabled) && { opacity: disabled ? 0.5 : 0.65 }]}
      {...rest}
    />
  )
}
