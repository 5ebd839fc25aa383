import { createStore, delMany, entries, keys, set } from 'idb-keyval'

// In a browser AsyncStorage is localStorage, whose 5 MB would not hold a few long trips.
const store = createStore('itinerary', 'saved')

/** @returns {Promise<[key: string, text: string][]>} */
export const readAll = () => entries(store)

/** @param {string} key @param {string} text */
export const write = (key, text) => set(key, text, store)

/** @param {(key: string) => boolean} unwanted */
export const removeWhere = async (unwanted) =>
  delMany((await keys(store)).map(String).filter(unwanted), store)

/** Asks the browser not to evict what is saved when the disk runs low. */
export function askToKeep() {
  navigator.storage?.persist()
}
