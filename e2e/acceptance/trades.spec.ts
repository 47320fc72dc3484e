import { expect, test } from '@playwright/test'
import { createPlayer, signInPlayer } from '../support/players.ts'
import {
  backdateProposal,
  CHARIZARD,
  createUniqueName,
  getMatch,
  IVYSAUR,
  uploadListing,
  VENUSAUR,
} from '../support/trades.ts'

/** More ◊3 printings, so that each test has its own matches. */
const [BUTTERFREE, BEEDRILL] = ['A1-007', 'A1-010']

test('check 8: a player who wants an offered ◊3 card in English sees the match and can propose', async ({ page }) => {
  const playerA = await createPlayer({ displayName: createUniqueName('Ana') })
  await uploadListing(playerA, 'offer', VENUSAUR)
  const playerB = await signInPlayer(page, { languages: ['en'] })
  await uploadListing(playerB, 'want', VENUSAUR)

  await page.goto('/trade')
  await getMatch(page, playerA).getByRole('button', { name: 'Propose' }).click()
  await page.getByRole('button', { name: 'Add an offer' }).click()
  await page.getByPlaceholder('Search name').fill('Charizard')
  await page.getByRole('button', { name: CHARIZARD }).click()
  await page.getByRole('button', { name: 'Add to my offers' }).click()
  await page.getByRole('button', { name: 'Send proposal' }).click()

  await expect(page.getByText('Pending', { exact: true })).toBeVisible()
  const { proposals } = await playerA.callApi('GET', '/proposals')
  expect(proposals).toMatchObject([{ give: { cardId: VENUSAUR }, get: { cardId: CHARIZARD } }])
})

test('check 9: a proposal of a ◊2 card for a ◊3 card is rejected for rarity mismatch', async ({ page }) => {
  const playerA = await createPlayer({ displayName: createUniqueName('Ana') })
  await uploadListing(playerA, 'offer', BUTTERFREE)
  const playerB = await signInPlayer(page)
  await uploadListing(playerB, 'want', BUTTERFREE)
  await uploadListing(playerB, 'offer', IVYSAUR)

  await page.goto('/trade')
  await getMatch(page, playerA).getByRole('button', { name: 'Propose' }).click()
  await page.getByRole('radio', { name: /Ivysaur.*Different rarity/ }).click()
  await page.getByRole('button', { name: 'Send proposal' }).click()

  await expect(page.getByText('Both cards must have the same rarity.')).toBeVisible()
  expect((await playerA.callApi('GET', '/proposals')).proposals).toEqual([])
})

test('check 10: a pending proposal older than 7 days shows as expired, without actions', async ({ page }) => {
  const sender = await createPlayer()
  const recipient = await signInPlayer(page)
  const proposal = await sender.callApi('POST', '/proposals', {
    giveListingId: (await uploadListing(sender, 'offer', CHARIZARD)).id,
    getListingId: (await uploadListing(recipient, 'offer', BEEDRILL)).id,
  })
  const actions = page.getByRole('button', { name: /^(Accept|Decline|Cancel trade|Mark done)$/ })
  await page.goto(`/trades/proposals/${proposal.id}`)
  await expect(actions).toHaveCount(2)

  await backdateProposal(proposal.id, '7 days 1 minute')
  await page.reload()

  await expect(page.getByText('Expired', { exact: true })).toBeVisible()
  await expect(actions).toHaveCount(0)
})
