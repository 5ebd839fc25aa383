import { existsSync } from 'node:fs'

// ios/ and android/ are generated from this file: run `npm run prebuild` after changing it.

const settings = JSON.parse(process.env.EXPO_PUBLIC_SETTINGS ?? '{}')
const appId = settings.appId ?? 'com.example.itinerary'

const GREEN = '#17392F'
const PAPER = '#F7F4EE'
const NIGHT = '#121412'
const NEWSREADER = './node_modules/@expo-google-fonts/newsreader/400Regular/Newsreader_400Regular.ttf'

/** A real project's file in the root takes the place of the emulator's. */
const firebaseFile = (name) => (existsSync(name) ? `./${name}` : `./plugins/firebase/${name}`)

// A sign-in link opens at Firebase's domain, or at the web app once Firebase has forwarded it there.
const signInLinks = settings.appUrl?.startsWith('https:')
  ? [
      {
        host: settings.firebase.linkDomain ?? `${settings.firebase.projectId}.firebaseapp.com`,
        pathPrefix: '/__/auth/links',
      },
      { host: new URL(settings.appUrl).hostname, pathPrefix: '/sign-in' },
    ]
  : []
const linkDomains = [...new Set(signInLinks.map(({ host }) => `applinks:${host}`))]

const OPENED_SCHEMES = { ios: ['tel', 'sms', 'maps'], android: ['tel', 'sms', 'geo'] }

export default {
  name: 'Itinerary',
  slug: 'itinerary',
  scheme: 'itinerary',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    googleServicesFile: firebaseFile('GoogleService-Info.plist'),
    // Even an empty list would need a paid Apple team to sign.
    associatedDomains: linkDomains.length > 0 ? linkDomains : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: { LSApplicationQueriesSchemes: OPENED_SCHEMES.ios, RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: appId,
    googleServicesFile: firebaseFile('google-services.json'),
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: GREEN,
    },
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
    intentFilters: signInLinks.map((link) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', ...link },
    })),
  },
  plugins: [
    [
      'expo-build-properties',
      {
        ios: {
          useFrameworks: 'static',
          forceStaticLinking: ['RNFBApp', 'RNFBAuth'],
          enableSceneSupport: true,
        },
        android: {
          manifestQueries: {
            intent: OPENED_SCHEMES.android.map((scheme) => ({ action: 'VIEW', data: { scheme } })),
          },
        },
      },
    ],
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    [
      'expo-font',
      {
        // iOS takes the name from inside the file, where it is also Newsreader-Regular.
        ios: { fonts: [NEWSREADER] },
        android: {
          fonts: [{ fontFamily: 'Newsreader-Regular', fontDefinitions: [{ path: NEWSREADER, weight: 400 }] }],
        },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Directions to a booking start from where you are.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 200,
        backgroundColor: PAPER,
        dark: { image: './assets/icon-foreground.png', backgroundColor: NIGHT },
      },
    ],
    ['./plugins/withCrashReports.js', settings],
    './plugins/withLocalCleartext.js',
    './plugins/withoutDebugKeystore.js',
    './plugins/withTripStorage.js',
  ],
}
