import { Button } from '../../components/Button'
import { useProposalList } from '../../stores/proposalViews'
import { FilteredScreen } from '../FilteredScreen'
import { ProposalList } from '../Proposals/ProposalList'

/** @type {{ label: string, state?: import('../../utils/proposals.js').ProposalState, empty: string }[]} */
const FILTERS = [
  { label: 'All', empty: 'No proposals yet. Open a trip, add a segment and save it as a Proposal.' },
  { label: 'Pending', state: 'pending', empty: 'Nothing is waiting for an answer.' },
  { label: 'Expired unanswered', state: 'expired', empty: 'No proposal has expired without an answer.' },
  { label: 'Approved', state: 'approved', empty: 'No proposal has been approved yet.' },
  { label: 'Declined', state: 'declined', empty: 'No proposal has been declined.' },
]

/** @param {{ filter: (typeof FILTERS)[number], showAll: () => void } & import('../routes').TabProps} props */
function List({ filter: { state, empty }, showAll, navigation }) {
  const query = useProposalList({ state })
  return (
    <ProposalList query={query} proposals={query.data} navigation={navigation} empty={empty}>
      <Button
        kind="secondary"
        label={state ? 'Show all' : 'Choose a trip'}
        onPress={state ? showAll : () => navigation.navigate('Home')}
      />
    </ProposalList>
  )
}

/** @param {import('../routes').TabProps} props */
export default function SavedProposals({ navigation }) {
  return (
    <FilteredScreen eyebrow="To your clients" title="Saved Proposals" filters={FILTERS}>
      {(filter, showAll) => <List {...{ filter, showAll, navigation }} />}
    </FilteredScreen>
  )
}
