// Far from every trip in the tests, so a time read in the device's zone shows up as a wrong answer.
process.env.TZ = 'America/Anchorage'

export default {
  preset: 'jest-expo',
  roots: ['<rootDir>/src'],
  transform: { '\\.m?js$': 'babel-jest' },
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native.*|@sentry|expo.*|@expo.*|@react-navigation|@shopify|standard-navigation)/)',
  ],
  testTimeout: 30_000,
}
