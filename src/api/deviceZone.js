import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js'

/** For a deadline, which belongs to no place. */
export const deviceZone = () => moment.tz.guess()
