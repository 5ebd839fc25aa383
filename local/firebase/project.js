/** Firebase's tools treat a project whose id starts with `demo-` as having no real counterpart. */
export const PROJECT_ID = 'demo-itinerary'

export const API_KEY = 'demo-api-key'
