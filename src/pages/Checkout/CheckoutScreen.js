import { createContext, use, useLayoutEffect, useState } from 'react'
import { Screen } from '../../components/Screen'

/** @typedef {import('react').ReactNode} Node */

const FooterContext = createContext((/** @type {Node} */ _footer) => {})

/** A page whose footer is filled from within, by `CheckoutFooter`. @param {Parameters<typeof Screen>[0]} props */
export function CheckoutScreen(props) {
  const [footer, setFooter] = useState(/** @type {Node} */ (null))
  return (
    <FooterContext value={setFooter}>
      <Screen {...props} footer={footer} />
    </FooterContext>
  )
}

/** Its children stay in view below Checkout, however many lines the invoice has. @param {{ children: Node }} props */
export function CheckoutFooter({ children }) {
  const setFooter = use(FooterContext)
  useLayoutEffect(() => {
    setFooter(children)
    return () => setFooter(null)
  }, [setFooter, children])
  return null
}
