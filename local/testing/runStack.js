// A stack with no web build, in a process that a test can kill. The argument is its options, as JSON.
import { startStack } from '../stack.js'

const stack = await startStack({ ...JSON.parse(process.argv[2]), onProgress: console.log })
console.log(`Ready: ${stack.url}`)
