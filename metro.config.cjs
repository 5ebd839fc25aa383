const { getSentryExpoConfig } = require('@sentry/react-native/metro')

const config = getSentryExpoConfig(__dirname, { includeWebReplay: false, includeWebFeedback: false })

// A module runs when it is first used, so the first screen waits only for its own code.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
})

config.resolver.blockList = [
  config.resolver.blockList ?? [],
  new RegExp(`^${__dirname.replace(/\W/g, '\\$&')}/(\\.data|dist|test-results)/`),
].flat()

module.exports = config
