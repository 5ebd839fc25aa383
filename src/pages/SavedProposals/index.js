import { useState } from 'react'
import { View } from 'react-native'
import { Button } from '../../components/Button'
import { Column, Heading, Screen } from '../../components/Screen'
import { Text } from '../../components/Text'
import { makeStyles, radius, space, TOUCH } from '../../components/theme'
import { Touchable } from '../../components/Touchable'
import { useProposalList } from '../../stores/proposalViews'
import { ProposalList } from '../Proposals/ProposalList'

/** @type {{ label: string, state?: import('../../utils/proposals.js').ProposalState, empty: string }[]} */
const FILTERS = [
  { label: 'All', empty: 'No proposals yet. Open a trip, add a segment and save it as a Proposal.' },
  { label: 'Pending', state: 'pending', empty: 'Nothing is waiting for an answer.' },
  { label: 'Expired unanswered', state: 'expired', empty: 'No proposal has expired without an answer.' },
  { label: 'Approved', state: 'approved', empty: 'No proposal has been approved yet.' },
  { label: 'Declined', state: 'declined', empty: 'No proposal has been declined.' },
]

/** @param {import('../routes').TabProps} props */
export default function SavedProposals({ navigation }) {
  const styles = useStyles()
  const [filter, setFilter] = useState(FILTERS[0])
  const query = useProposalList({ state: filter.state })
  return (
    <Screen scroll={false}>
      <Column style={styles.top}>
        <Heading title="Saved Proposals" />
        <View role="radiogroup" aria-label="Show" style={styles.filters}>
          {FILTERS.map((one) => (
            <Touchable
              key={one.label}
              role="radio"
              aria-checked={one === filter}
              onPress={() => setFilter(one)}
              style={styles.target}
            >
              <View style={[styles.filter, one === filter && styles.chosen]}>
                <Text variant="small" tone={one === filter ? 'onPrimary' : 'text'}>
                  {one.label}
                </Text>
              </View>
            </Touchable>
          ))}
        </View>
      </Column>
      <ProposalList key={filter.label} query={query} proposals={query.data} navigation={navigation} empty={filter.empty}>
        {filter.state ? (
          <Button kind="secondary" label="Show all" onPress={() => setFilter(FILTERS[0])} />
        ) : (
          <Button kind="secondary" label="Choose a trip" onPress={() => navigation.navigate('Home')} />
        )}
      </ProposalList>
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
