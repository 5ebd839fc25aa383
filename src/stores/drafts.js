import { create } from 'zustand'
import { useSession } from './session'

// What has been typed in each conversation, so that leaving the page loses none of it.
const useDrafts = create(() => /** @type {Record<string, string>} */ ({}))

useSession.subscribe(({ session }) => session || useDrafts.setState({}, true))

/** @param {string} key */
export const useDraft = (key) => useDrafts((drafts) => drafts[key] ?? '')

/** @param {string} key */
export const draftOf = (key) => useDrafts.getState()[key] ?? ''

/** @param {string} key @param {string} text */
export const setDraft = (key, text) => useDrafts.setState({ [key]: text })
