// Runs after every install. react-native-date-picker 5.0.13 is published with two faults.
import { readFileSync, rmSync, writeFileSync } from 'node:fs'

const folder = new URL('../../node_modules/react-native-date-picker/', import.meta.url)

// It names a class as an iOS TurboModule that is not one, which stops the app at launch.
const manifestFile = new URL('package.json', folder)
const manifest = JSON.parse(readFileSync(manifestFile, 'utf8'))
delete manifest.codegenConfig.ios.modulesProvider
writeFileSync(manifestFile, JSON.stringify(manifest, null, 2))

// It ships its author's build output, generated for an older React Native.
rmSync(new URL('android/build', folder), { recursive: true, force: true })
