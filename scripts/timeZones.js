// Prints the SQL that gives the database the app's zone rules. It can run over earlier data, as a new migration.
import { zoneNames, zoneOf } from '../src/utils/time.js'

/** @param {string} name */
function toRow(name) {
  const { untils, offsets } = zoneOf(name)
  const changes = untils.filter(Number.isFinite).map((ms) => ms / 1000)
  return `('${name}','{${changes}}','{${offsets.map((minutesWest) => -minutesWest)}}')`
}

console.log(`-- Printed by scripts/timeZones.js from the IANA time zone database, through moment-timezone. Do not edit.

insert into private.time_zones (name, changes, offsets) values
${zoneNames().map(toRow).join(',\n')}
on conflict (name) do update set changes = excluded.changes, offsets = excluded.offsets;`)
