import { View } from 'react-native'
import { Icon } from '../../components/Icon'
import { SEGMENT_ICONS } from '../../components/segmentIcons'
import { Text } from '../../components/Text'
import { makeStyles, radius, space } from '../../components/theme'
import { dotted } from '../../utils/words.js'
import { countdownOf, deviceClock } from './wording'

/** @typedef {{ face: import('../../utils/snapshotFace.js').Face, now: number }} Props */

/** @param {Props} props */
export function LockPreview({ face, now }) {
  const styles = useStyles()
  return (
    <View style={styles.lock}>
      <Text tone="onFeature" figures style={styles.clock}>
        {deviceClock(now)}
      </Text>
      <View style={styles.lockWidget}>
        {!!face.type && <Icon icon={SEGMENT_ICONS[face.type]} tone="onFeature" />}
        <View style={styles.lockWords}>
          <Text variant="strong" tone="onFeature" numberOfLines={1}>
            {face.title}
          </Text>
          {!!face.when && (
            <Text variant="small" tone="onFeature" figures style={styles.quiet}>
              {dotted(face.when, countdownOf(face, now))}
            </Text>
          )}
        </View>
      </View>
    </View>
  )
}

/** @param {Props} props */
export function HomePreview({ face, now }) {
  const styles = useStyles()
  return (
    <View style={styles.home}>
      <View style={styles.top}>
        <Text variant="eyebrow" tone="featureAccent">
          Next Up
        </Text>
        {!!face.type && <Icon icon={SEGMENT_ICONS[face.type]} tone="onFeature" />}
      </View>
      <View style={styles.words}>
        <Text variant="heading" tone="onFeature" numberOfLines={2}>
          {face.title}
        </Text>
        {!!face.detail && (
          <Text variant="small" tone="onFeature" numberOfLines={1} style={styles.quiet}>
            {face.detail}
          </Text>
        )}
        {!!face.when && (
          <Text variant="small" tone="onFeature" figures>
            <Text variant="small" tone="onFeature" style={styles.time}>
              {face.when}
            </Text>
            {` · ${countdownOf(face, now)}`}
          </Text>
        )}
      </View>
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  lock: {
    minHeight: 150,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    borderWidth: 1,
    borderColor: '#30342F',
    borderRadius: radius.card,
    backgroundColor: '#1C1F1C',
  },
  clock: { fontSize: 60, lineHeight: 68 },
  lockWidget: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.md },
  lockWords: { flexShrink: 1 },
  quiet: { opacity: 0.8 },
  home: {
    minHeight: 160,
    justifyContent: 'space-between',
    gap: space.md,
    padding: space.lg,
    borderRadius: 24,
    backgroundColor: colors.feature,
  },
  top: { flexDirection: 'row', justifyContent: 'space-between', alignItems: 'center' },
  words: { gap: 2 },
  time: { fontWeight: '600' },
}))
