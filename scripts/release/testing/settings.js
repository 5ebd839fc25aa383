/** Settings in the shape of a release's, for hosts that do not exist. */
export const SETTINGS = {
  appId: 'com.agency.itinerary',
  appUrl: 'https://trips.agency.example',
  supabaseUrl: 'https://project.supabase.example',
  supabaseAnonKey: 'sb_publishable_example',
  firebase: { apiKey: 'example', projectId: 'agency' },
}
