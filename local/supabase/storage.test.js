import assert from 'node:assert/strict'
import { randomBytes } from 'node:crypto'
import { after, before, test } from 'node:test'
import { startTestStack } from '../testing/harness.js'
import { tokenFor, until } from '../testing/helpers.js'

const MAX_BYTES = 10 * 1024 * 1024
const PNG = { contentType: 'image/png' }
let stack, ann, bob

before(async () => {
  stack = await startTestStack()
  await stack.sql(`
    insert into storage.buckets (id, name, file_size_limit, allowed_mime_types)
    values ('photos', 'photos', ${MAX_BYTES}, '{image/png}');
    create policy own_photos on storage.objects to authenticated
    using (bucket_id = 'photos' and (storage.foldername(name))[1] = auth.jwt() ->> 'sub')`)
  ;[ann, bob] = ['ann', 'bob'].map((sub) => stack.withToken(tokenFor(sub)).storage.from('photos'))
})
after(() => stack.stop())

const bytesOf = async (source) => Buffer.from(await source.arrayBuffer())

async function upload(path, content = randomBytes(64)) {
  assert.equal((await ann.upload(path, content, PNG)).error, null)
  return content
}

test('a file of the largest size comes back whole, owned by a Firebase id', async () => {
  const content = await upload('ann/large.png', randomBytes(MAX_BYTES))
  const { data } = await ann.download('ann/large.png')
  assert.ok(content.equals(await bytesOf(data)))
  assert.equal(data.type, 'image/png')
  assert.deepEqual(await stack.sql(`select owner_id from storage.objects where name = 'ann/large.png'`), [
    { owner_id: 'ann' },
  ])
})

test('a private file is closed to everyone else', async () => {
  const content = await upload('ann/private.png')
  for (const other of [bob, stack.anon.storage.from('photos')]) {
    assert.ok((await other.download('ann/private.png')).error)
    assert.ok((await other.createSignedUrl('ann/private.png', 60)).error)
    assert.ok((await other.upload('ann/planted.png', content, PNG)).error)
    assert.ok((await other.upload('ann/private.png', randomBytes(8), { ...PNG, upsert: true })).error)
    assert.deepEqual((await other.list('ann')).data, [])
    await other.remove(['ann/private.png'])
  }
  assert.equal((await fetch(ann.getPublicUrl('ann/private.png').data.publicUrl)).status, 400)
  assert.deepEqual(await bytesOf((await ann.download('ann/private.png')).data), content)
})

test('a signed URL opens its own file with no other credential, until it expires', async () => {
  const content = await upload('ann/café menu.png')
  await upload('ann/other.png')
  const { signedUrl } = (await ann.createSignedUrl('ann/café menu.png', 600)).data
  assert.deepEqual(await bytesOf(await fetch(signedUrl)), content)
  assert.equal((await fetch(signedUrl.replace(/caf.*\.png/, 'other.png'))).ok, false)

  const brief = (await ann.createSignedUrl('ann/other.png', 1)).data.signedUrl
  await until(async () => (await fetch(brief)).status === 400)
})

test('a batch signs what the caller may read and reports the rest', async () => {
  const content = await upload('ann/batch.png')
  const { data } = await ann.createSignedUrls(['ann/batch.png', 'ann/missing.png'], 600)
  assert.deepEqual(await bytesOf(await fetch(data[0].signedUrl)), content)
  assert.deepEqual([data[0].error, data[1].signedUrl, Boolean(data[1].error)], [null, null, true])
})

test("the bucket's limits, and a name already taken, are refused", async () => {
  await upload('ann/taken.png')
  const statusOf = async (...args) => (await ann.upload(...args)).error.statusCode
  assert.equal(await statusOf('ann/huge.png', Buffer.alloc(MAX_BYTES + 1), PNG), '413')
  assert.equal(await statusOf('ann/page.html', 'text', { contentType: 'text/html' }), '415')
  assert.equal(await statusOf('ann/taken.png', randomBytes(8), PNG), '409')
})

test('a file can be replaced from a form, copied, moved and removed', async () => {
  await upload('ann/a.png')
  const form = new Blob(['new'], { type: 'image/png' })
  assert.equal((await ann.upload('ann/a.png', form, { upsert: true })).error, null)
  assert.equal((await ann.copy('ann/a.png', 'ann/b.png')).error, null)
  assert.equal((await ann.move('ann/b.png', 'ann/c.png')).error, null)
  assert.equal(await (await ann.download('ann/c.png')).data.text(), 'new')
  await ann.remove(['ann/a.png', 'ann/c.png'])
  assert.deepEqual(await stack.sql(`select key from local.files where key ~ '^ann/[abc].png'`), [])
})
