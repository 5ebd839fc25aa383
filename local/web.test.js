import assert from 'node:assert/strict'
import { mkdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import { gzipSync } from 'node:zlib'
import { temporaryFolder } from './testing/helpers.js'
import { webRoutes } from './web.js'

const folder = temporaryFolder()
const webDir = join(folder, 'web')
mkdirSync(join(webDir, '_expo'), { recursive: true })
writeFileSync(join(folder, 'outside.txt'), 'private')
writeFileSync(join(webDir, 'index.html'), '<script id="settings" type="application/json"></script>')
writeFileSync(join(webDir, 'sw.js'), 'PAGE_REVISION')
writeFileSync(join(webDir, '_expo/entry-1.js'), 'code')
writeFileSync(join(webDir, '_expo/entry-1.js.gz'), gzipSync('code'))
const web = await webRoutes(webDir, { appUrl: 'here' })

test('every screen address gets the page with its settings, never from a cache', async () => {
  for (const path of ['/', '/index.html', '/trips/1', '/sign-in?continueUrl=a.b']) {
    const reply = await web.request(path)
    assert.match(await reply.text(), /"appUrl":"here"/)
    assert.equal(reply.headers.get('Cache-Control'), 'no-cache')
  }
  assert.doesNotMatch(await (await web.request('/sw.js')).text(), /PAGE_REVISION/)
})

test('hashed files are gzipped and cached for good', async () => {
  const reply = await web.request('/_expo/entry-1.js', { headers: { 'Accept-Encoding': 'gzip' } })
  assert.deepEqual(Buffer.from(await reply.arrayBuffer()), gzipSync('code'))
  assert.equal(reply.headers.get('Content-Encoding'), 'gzip')
  assert.match(reply.headers.get('Cache-Control'), /immutable/)
})

test('a missing file, or one outside the build, is 404 and is not cached', async () => {
  for (const path of ['/_expo/entry-0.js', '/favicon.ico', '/..%2Foutside.txt', '/%2e%2e/outside.txt']) {
    const { status, headers } = await web.request(path)
    assert.deepEqual([status, headers.get('Cache-Control')], [404, 'no-cache'])
  }
})
