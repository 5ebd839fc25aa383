// PENDING
export default function WidgetsAndWatch() {
  return null
}
