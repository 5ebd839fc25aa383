import Plus from 'lucide-react-native/icons/plus'
import { Button } from '../../components/Button'
import { Column, Heading, Screen } from '../../components/Screen'
import { space } from '../../components/theme'
import { useTripProposals } from '../../stores/proposalViews'
import { useAccount } from '../../stores/session'
import { useItinerary } from '../../stores/trips'
import { ProposalList } from '../Proposals/ProposalList'
import { useUndoBars } from '../Proposals/UndoBars'
import { NEW_DRAFT } from '../SegmentEditor/wording'

/** @param {import('../routes').PageProps<'TripProposals'>} props */
export default function TripProposals({ route, navigation }) {
  const { tripId } = route.params
  const trip = useItinerary(tripId).data
  const { query, proposals } = useTripProposals(tripId)
  const undoBars = useUndoBars(proposals)
  const editable = useAccount().user.role === 'advisor' && !!trip && trip.status !== 'cancelled'
  const start = () => navigation.navigate('SegmentEditor', { tripId, proposalId: NEW_DRAFT })
  return (
    <Screen
      scroll={false}
      onBack={navigation.goBack}
      footer={editable ? <Button label="New proposal" icon={Plus} onPress={start} /> : undoBars}
    >
      <ProposalList
        header={
          <Column style={{ paddingBottom: space.lg }}>
            <Heading eyebrow={trip?.title} title="Proposals" />
          </Column>
        }
        query={query}
        proposals={proposals}
        navigation={navigation}
        empty="This trip has no proposals."
      />
    </Screen>
  )
}
