import { useEffect, useState } from 'react'
import { Failure, Loading } from '../components/QueryState'
import { Screen } from '../components/Screen'
import { AppError, NEEDS_CONNECTION } from '../utils/errors.js'

/**
 * A page whose code loads when it is first opened. Unlike React's `lazy`, it can be tried again after
 * a failed download, and is not held back by Suspense's 300 ms throttle.
 * @template {object} Props
 * @param {() => Promise<{ default: import('react').ComponentType<Props> }>} load
 */
export function lazyPage(load) {
  /** @type {{ default: import('react').ComponentType<Props> } | undefined} */
  let loaded
  const remember = async () => (loaded = await load())

  /** @param {Props} props */
  return function LazyPage(props) {
    const [page, setPage] = useState(loaded)
    const [error, setError] = useState(/** @type {unknown} */ (null))

    useEffect(() => {
      if (page || error) return
      remember().then(setPage, (cause) =>
        setError(cause?.name === 'AsyncRequireError' ? new AppError('offline', NEEDS_CONNECTION) : cause),
      )
    }, [page, error])

    if (page) return <page.default {...props} />
    if (error && !(error instanceof AppError)) throw error
    return <Screen>{error ? <Failure error={error} onRetry={() => setError(null)} /> : <Loading />}</Screen>
  }
}
