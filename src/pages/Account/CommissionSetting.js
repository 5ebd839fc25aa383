// PENDING
export function CommissionSetting() {
  return null
}
