import { startPublishing } from '../stores/snapshot'

/** A browser has no widgets. The snapshot is still stored, for the previews. */
export const registerWidgets = () => startPublishing(() => {})
