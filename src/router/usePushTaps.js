import { StackActions } from '@react-navigation/native'
import { useEffect } from 'react'
import { followTaps } from '../stores/pushTaps'

/** Opens the subject of a tapped push over the current page, so that nothing typed there is lost.
 * @param {import('@react-navigation/native').NavigationContainerRef<import('../pages/routes').Routes>} navigation */
export function usePushTaps(navigation) {
  useEffect(() => {
    /** @param {import('../utils/alerts.js').Subject} subject */
    function isShowing({ name, params }) {
      const route = /** @type {{ name: string, params?: Record<string, unknown> } | undefined} */ (
        navigation.getCurrentRoute()
      )
      // A client has one thread, and their Chat tab shows it.
      if (name === 'Thread' && route?.name === 'Chat') return true
      return route?.name === name && Object.entries(params).every(([key, id]) => route.params?.[key] === id)
    }

    let stopFollowing = () => {}
    function follow() {
      stopFollowing = followTaps({
        isShowing,
        open: (subject) =>
          isShowing(subject) || navigation.dispatch(StackActions.push(subject.name, subject.params)),
      })
    }

    if (navigation.isReady()) follow()
    const stopWaiting = navigation.addListener('ready', follow)
    return () => {
      stopWaiting()
      stopFollowing()
    }
  }, [navigation])
}
