// PENDING
export default function Checkout() {
  return null
}
