import { randomUUID } from 'node:crypto'

export const composer = (page) => page.getByRole('textbox', { name: 'Message' }).filter({ visible: true })

export async function write(page, text) {
  await composer(page).fill(text)
  await composer(page).press('Enter')
}

/** A message on the screen, with its status. */
export const bubble = (page, text) => page.getByRole('article').filter({ hasText: text, visible: true })

export const threadIdOf = async (client) => (await client.call('list_threads'))[0].id

/** Sends through the API, as that person's own app would. */
export const say = (sender, threadId, body) =>
  sender.call('send_message', { message: { id: randomUUID(), senderId: sender.id, threadId, body } })

/** The text of the latest page, as the server has it. */
export const storedTexts = async (client) =>
  (await client.call('list_messages', { threadId: await threadIdOf(client) })).map(({ body }) => body)

/** Gives a new thread a history that has been read: "Note 1.", "Note 2." and so on, an hour apart. */
export const addHistory = (stack, threadId, count) =>
  stack.sql(
    `with thread as (
       update public.threads set last_seq = $2, client_read_seq = $2, advisor_read_seq = $2,
         last_sent_at = now(), last_sender = 'client', preview = 'Earlier notes'
       where id = $1 returning *)
     insert into public.messages (id, thread_id, seq, sender_id, body, sent_at)
     select gen_random_uuid(), id, n, case when n % 2 = 0 then client_id else advisor_id end,
       'Note ' || n || '.', now() - ($2 - n) * interval '1 hour'
     from thread, generate_series(1, $2::int) n`,
    [threadId, count],
  )

export const photo = (within) => within.getByRole('img', { name: 'Photo', exact: true })

/** By default, a PNG 1,024 pixels wide. */
export async function choosePhoto(page, file = 'assets/icon.png') {
  const choosing = page.waitForEvent('filechooser')
  await page.getByRole('button', { name: 'Add a photo' }).click()
  await (await choosing).setFiles(file)
}
