import Plane from 'lucide-react-native/icons/plane'
import { StyleSheet, View } from 'react-native'
import { Card, Divider } from '../../components/Card'
import { Icon } from '../../components/Icon'
import { Text } from '../../components/Text'
import { space } from '../../components/theme'
import { endZone } from '../../utils/segments.js'
import { formatDate, formatDayShift, formatDuration, toMs, wallTime } from '../../utils/time.js'
import { dotted } from '../../utils/words.js'

/** @param {{ segment: import('../../utils/types.js').Segment, flight: import('../../utils/types.js').FlightRow }} props */
export function FlightCard({ segment, flight }) {
  const landsAt = segment.endAt ?? flight.arrivesAt
  const departs = wallTime(segment.startAt, segment.localTz)
  const arrives = wallTime(landsAt, endZone(segment))
  return (
    <Card>
      <View style={styles.route}>
        <Text variant="title" style={styles.code}>
          {flight.origin}
        </Text>
        <View style={styles.line}>
          <Divider />
        </View>
        <Icon icon={Plane} tone="accent" />
        <View style={styles.line}>
          <Divider />
        </View>
        <Text variant="title" style={styles.code}>
          {flight.destination}
        </Text>
      </View>
      <View style={styles.ends}>
        <End time={departs.time} day={formatDate(departs.date)} airport={flight.originName} />
        <Text variant="small" figures style={styles.duration}>
          {formatDuration(toMs(landsAt) - toMs(segment.startAt))}
        </Text>
        <End
          right
          time={arrives.time}
          day={dotted(formatDate(arrives.date), formatDayShift(departs.date, arrives.date))}
          airport={flight.destinationName}
        />
      </View>
    </Card>
  )
}

/** @param {{ time: string, day: string, airport: string, right?: boolean }} props */
function End({ time, day, airport, right }) {
  const align = right && styles.right
  return (
    <View style={styles.end}>
      <Text variant="strong" figures style={[styles.time, align]}>
        {time}
      </Text>
      <Text variant="small" style={align}>
        {day}
      </Text>
      <Text variant="small" style={align}>
        {airport}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  route: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  code: { fontSize: 42, lineHeight: 50 },
  line: { flex: 1 },
  ends: { flexDirection: 'row', gap: space.sm },
  end: { flex: 1 },
  time: { fontSize: 20, lineHeight: 26 },
  duration: { paddingTop: space.xs },
  right: { textAlign: 'right' },
})
