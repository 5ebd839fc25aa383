import { Text as NativeText, StyleSheet } from 'react-native'
import { SERIF, useTheme } from './theme'

const variants = StyleSheet.create({
  title: { fontFamily: SERIF, fontSize: 34, lineHeight: 40 },
  heading: { fontFamily: SERIF, fontSize: 22, lineHeight: 28 },
  body: { fontSize: 15, lineHeight: 21 },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  small: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 11, lineHeight: 15, fontWeight: '600' },
  eyebrow: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
  figures: { fontVariant: ['tabular-nums'] },
})

/** @type {Partial<Record<keyof typeof variants, import('./theme').Tone>>} */
const DEFAULT_TONES = { small: 'muted', eyebrow: 'accent' }

/**
 * `figures` lines digits up, for times and money. `level` makes it a heading for screen readers.
 * @param {import('react-native').TextProps & {
 *   variant?: Exclude<keyof typeof variants, 'figures'>, tone?: import('./theme').Tone,
 *   figures?: boolean, level?: number }} props
 */
export function Text({ variant = 'body', tone, figures, level, style, ...rest }) {
  const { colors } = useTheme()
  const color = colors[tone ?? DEFAULT_TONES[variant] ?? 'text']
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[variants[variant], figures && variants.figures, { color }, style]}
      {...rest}
    />
  )
}
