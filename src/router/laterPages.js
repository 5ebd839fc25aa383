// Pages that no first screen needs. They make one download: given a download each, Metro would load
// all that they share before the first screen.
export { default as Account } from '../pages/Account'
export { default as ClientEditor } from '../pages/ClientEditor'
export { default as SegmentDetail } from '../pages/SegmentDetail'
export { default as SegmentEditor } from '../pages/SegmentEditor'
export { default as SetPassword } from '../pages/SetPassword'
export { default as TripEditor } from '../pages/TripEditor'
