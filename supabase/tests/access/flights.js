// PENDING
export const otherGrants = ['private.flight_statuses_json EXECUTE to authenticated']
