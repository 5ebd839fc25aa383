import { Switch, View } from 'react-native'
import { Card } from '../../components/Card'
import { Notice } from '../../components/Notice'
import { Text } from '../../components/Text'
import { space, useTheme } from '../../components/theme'
import { useUpdateAccount } from '../../stores/account'
import { useAccount } from '../../stores/session'
import { messageOf } from '../../utils/errors.js'

export function CommissionSetting() {
  const { user } = useAccount()
  const { colors } = useTheme()
  const { mutate, isPending, variables, error } = useUpdateAccount()
  return (
    <Card>
      <View style={{ flexDirection: 'row', alignItems: 'center', gap: space.md }}>
        <View style={{ flex: 1, gap: 2 }}>
          <Text aria-hidden>Hide commissions</Text>
          <Text variant="small">For when a client can see your screen. Your figures are kept.</Text>
        </View>
        <Switch
          aria-label="Hide commissions"
          value={isPending ? variables.hideCommissions : user.hideCommissions}
          onValueChange={(hideCommissions) => {
            if (!isPending) mutate({ phone: user.phone, hideCommissions })
          }}
          hitSlop={space.md}
          trackColor={{ false: colors.muted, true: colors.good }}
          thumbColor={colors.onFeature}
          {...{ activeThumbColor: colors.onFeature }}
          style={{ minHeight: 28 }}
        />
      </View>
      {!!error && <Notice>{`${messageOf(error).replace(/\.$/, '')}. The setting has not changed.`}</Notice>}
    </Card>
  )
}
