import { Fragment } from 'react'
import { ScrollView, View } from 'react-native'
import { Column, Heading, Screen } from '../components/Screen'
import { Text } from '../components/Text'
import { makeStyles, radius, space, TOUCH, useCramped } from '../components/theme'
import { Touchable } from '../components/Touchable'
import { useParam } from './useParam'

/**
 * A heading and filters over a list. The filter with no `state` shows everything, and comes first.
 * @template {{ label: string, state?: string }} Filter
 * @param {Parameters<typeof Heading>[0] & { filters: Filter[],
 *   children: (filter: Filter, showAll: () => void) => import('react').ReactNode }} props
 */
export function FilteredScreen({ filters, children, ...heading }) {
  const styles = useStyles()
  const cramped = useCramped()
  const [shown, show] = useParam('show')
  const chosen = filters.find(({ state }) => state === shown) ?? filters[0]
  const choices = (
    <View role="radiogroup" aria-label="Show" style={styles.filters}>
      {filters.map((filter) => (
        <Touchable
          key={filter.label}
          role="radio"
          aria-checked={filter === chosen}
          onPress={() => show(filter.state)}
          style={styles.target}
        >
          <View style={[styles.filter, filter === chosen && styles.chosen]}>
            <Text variant="small" tone={filter === chosen ? 'onPrimary' : 'text'}>
              {filter.label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  )
  return (
    <Screen scroll={false}>
      <Column style={styles.top}>
        <Heading {...heading} />
        {/* Wrapped in large text, they would leave the list no room. */}
        {cramped ? <ScrollView horizontal>{choices}</ScrollView> : choices}
      </Column>
      <Fragment key={chosen.label}>{children(chosen, () => show(undefined))}</Fragment>
    </Screen>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  top: { gap: space.sm, paddingTop: space.xl, paddingBottom: space.sm },
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: { minHeight: TOUCH, justifyContent: 'center' },
  filter: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
}))
