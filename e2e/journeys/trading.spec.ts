import { expect, test } from '@playwright/test'
import { getTab, pressButton } from '../support/controls.ts'
import { getGridCard, LEGAL_DECK, openDeck, uploadDeck } from '../support/decks.ts'
import { createPlayer, openDevicePage, signInPlayer } from '../support/players.ts'
import { createUniqueName, getMatch, uploadListing } from '../support/trades.ts'

/** Starts and ends on the Trade tab. `cards` maps a kind of listing to a card's name and id. */
async function addListings(page, cards) {
  await pressButton(page, 'Add listing')
  for (const [kind, [name, cardId]] of Object.entries(cards)) {
    await page.getByPlaceholder('Search name').fill(name)
    await getGridCard(page, cardId).click()
    await getTab(page, `I ${kind} it`).click()
    await pressButton(page, `Add to my ${kind}s`)
    await expect(page.getByRole('dialog')).toHaveCount(0)
  }
  await pressButton(page, 'Back')
}

test('two players on two devices complete a trade', async ({ page: anaPage, browser }) => {
  const boPage = await openDevicePage(browser, { permissions: ['clipboard-read', 'clipboard-write'] })
  const ana = await signInPlayer(anaPage, { displayName: createUniqueName('Ana'), friendId: '0011222233334444' })
  const bo = await signInPlayer(boPage, { displayName: createUniqueName('Bo') })
  const [blastoise, gengar] = [
    ['Blastoise', 'A1-055'],
    ['Gengar', 'A1-122'],
  ]
  await Promise.all([anaPage.goto('/trade'), boPage.goto('/trade')])
  await addListings(anaPage, { offer: blastoise, want: gengar })
  await addListings(boPage, { offer: gengar, want: blastoise })

  await pressButton(getMatch(boPage, ana), 'Propose')
  await pressButton(boPage, 'Send proposal')
  await expect(boPage.getByText('Friend IDs are shared once')).toBeVisible()
  await expect
    .poll(() => ana.callApi('GET', '/dev/pushes'))
    .toContainEqual(expect.objectContaining({ body: `${bo.profile.displayName} offers you Gengar.` }))

  await getTab(anaPage, 'Home').click()
  await expect(getTab(anaPage, 'Trade, 2 new')).toBeVisible()
  await expect(anaPage.getByText('New trade matches')).toBeVisible()
  await pressButton(anaPage, /^1 open proposal/)
  await pressButton(anaPage, new RegExp(`^From ${bo.profile.displayName}`))
  await pressButton(anaPage, 'Accept')

  await pressButton(boPage, 'Copy')
  expect(await boPage.evaluate(() => navigator.clipboard.readText())).toBe('0011222233334444')
  await pressButton(boPage, 'Mark done')
  await pressButton(boPage.getByRole('dialog'), 'Mark done')

  await expect(anaPage.getByText('This trade is done.')).toBeVisible()
  expect((await ana.callApi('GET', '/listings')).listings).toEqual([])
  await boPage.close()
})

test("the builder's Radar lists the deck's missing cards and wants them in one tap", async ({ page }) => {
  const [zapdos, pikachuEx, pokeBall] = ['A1-104', 'A1-096', 'P-A-005']
  const owner = await createPlayer({ displayName: createUniqueName('Mika') })
  await uploadListing(owner, 'offer', zapdos)
  const player = await signInPlayer(page)
  await uploadDeck(player)
  const wholeDeck = Object.fromEntries(LEGAL_DECK.cards.map(({ cardId, count }) => [cardId, count]))
  await player.callApi('PATCH', '/collection', { copies: { ...wholeDeck, [zapdos]: 1, [pikachuEx]: 0, [pokeBall]: 1 } })

  await openDeck(page)
  await pressButton(page, /Trade Radar/)
  await expect(page.getByTestId('missing-card')).toHaveText([
    /Zapdos ex.*need\s1.*1 player offers it.*5,000 Shinedust/,
    /Pikachu ex.*need\s2.*No offers yet/,
    /Poké Ball.*need\s1/,
  ])
  await pressButton(page, /^Want all/)
  await expect(page.getByText('Added to your wants')).toBeVisible()
  const { listings } = await player.callApi('GET', '/listings')
  expect(listings).toContainEqual(expect.objectContaining({ kind: 'want', cardId: pikachuEx, quantity: 2 }))

  await pressButton(page, 'Offers')
  await expect(getMatch(page, owner)).toBeVisible()
})

test('a player is reported, blocked and unblocked', async ({ page }) => {
  const owner = await createPlayer({ displayName: createUniqueName('Cy') })
  await uploadListing(owner, 'offer', 'A1-013')
  await uploadListing(await signInPlayer(page), 'want', 'A1-013')
  await page.goto('/trade')

  await pressButton(getMatch(page, owner), /^Report or block/)
  await pressButton(page.getByRole('dialog'), /^Report/)
  await page.getByRole('radio', { name: 'Offensive name' }).click()
  await pressButton(page, 'Send report')
  await expect(page.getByRole('dialog')).toHaveCount(0)

  await pressButton(getMatch(page, owner), /^Report or block/)
  await pressButton(page.getByRole('dialog'), /^Block/)
  await pressButton(page.getByRole('dialog', { name: /^Block/ }), /^Block/)
  await expect(page.getByText('No matches yet')).toBeVisible()

  await getTab(page, 'Profile').click()
  await pressButton(page, 'Blocked players')
  await pressButton(page, /^Unblock/)
  await expect(page.getByText('Nobody is blocked')).toBeVisible()
})
