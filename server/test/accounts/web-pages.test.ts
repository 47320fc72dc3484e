import { expect, test } from '@jest/globals'
import { createEmailAddress, useServerWithMail } from './mail-server.ts'

const { server, listMails } = useServerWithMail()

async function submitDeletionForm(fields) {
  const headers = { 'content-type': 'application/x-www-form-urlencoded' }
  return (await server.sendRequest('POST', '/delete-account', new URLSearchParams(fields).toString(), headers)).body
}

async function requestDeletionCode(email) {
  await submitDeletionForm({ email })
  return listMails(email)[0].code
}

test.each([
  ['an account', {}],
  ['a banned account', { bannedAt: new Date(0) }],
])('the mailed code deletes %s', async (_description, columns) => {
  const { id, email } = await server.createPlayer(columns)
  expect(await submitDeletionForm({ email, code: await requestDeletionCode(email) })).toContain('Account deleted')
  expect(await server.deps.users.findUser(id)).toBeUndefined()
})

test.each(['', 'wrong'])('the code %j deletes nothing', async (code) => {
  const { id, email } = await server.createPlayer()
  await requestDeletionCode(email)
  expect(await submitDeletionForm({ email, code })).toContain('That code isn’t right')
  expect(await server.deps.users.findUser(id)).toBeDefined()
})

test('the deletion page does not reveal whether an address has an account', async () => {
  const emails = [(await server.createPlayer()).email, createEmailAddress()]
  const pages = await Promise.all(
    emails.map(async (email) => (await submitDeletionForm({ email })).replaceAll(email, '')),
  )
  expect(pages[0]).toBe(pages[1])
})

test('the deletion page escapes the typed address', async () => {
  expect(await submitDeletionForm({ email: '"><b>' })).toContain('value="&quot;&gt;&lt;b&gt;"')
})

test.each(['terms', 'privacy'])('/%s redirects to the URL in the settings', async (page) => {
  expect((await server.sendRequest('GET', `/${page}`)).headers.location).toBe(`https://example.com/${page}`)
})

test.each(['en-GB', 'xx-YY,zz;q=0.5', '*', ';;,='])(
  'Accept-Language %j gets the support page in English',
  async (header) => {
    const { body } = await server.sendRequest('GET', '/support', undefined, { 'accept-language': header })
    expect(body).toMatch(/<html lang="en">.*mailto:support@example\.com/s)
  },
)

test.each([
  ['pt-BR,pt;q=0.9,en;q=0.8', 'Ajuda e contato'],
  ['nl-BE,fr-BE;q=0.9,en;q=0.8', 'Aide et contact'],
])('Accept-Language %j gets the support page titled %j', async (header, expectedTitle) => {
  const { body } = await server.sendRequest('GET', '/support', undefined, { 'accept-language': header })
  expect(body).toContain(expectedTitle)
})
