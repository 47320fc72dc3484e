import { expect, test } from '@jest/globals'
import { range } from 'es-toolkit'
import { createCardUsage } from '../src/cards/card-usage.ts'
import { createDeckProfile } from '../src/records/deck-profile.ts'
import { createEmptyRecord } from '../src/records/game-recorder.ts'
import { catalogue, charizardDeck, meta, REPEL } from './support/fixtures.ts'

const usage = createCardUsage({ catalogue, meta })

/** Both players draw Repel in each of 100 games. */
function createRepelProfile({ ownPlayCount, opposingPlayCount }) {
  const games = range(100).map((gameIndex) => ({
    ...createEmptyRecord(),
    drawTurns: new Map([[REPEL, 1]]),
    playTurns: gameIndex < ownPlayCount ? new Map([[REPEL, 2]]) : new Map(),
    opponentTrainerPlays: new Map([[REPEL, gameIndex < opposingPlayCount]]),
  }))
  return createDeckProfile({ deck: charizardDeck, catalogue, games, usage }).cards.find(({ card }) => card.id === REPEL)
}

test('a tournament card that is as rarely played in tier decks is not measured', () => {
  expect(createRepelProfile({ ownPlayCount: 1, opposingPlayCount: 3 })).toMatchObject({
    isMeasured: false,
    defect: null,
  })
})

test('a tournament card that only this deck never plays has a defect', () => {
  expect(createRepelProfile({ ownPlayCount: 1, opposingPlayCount: 40 }).defect).toBe('never_played')
})
