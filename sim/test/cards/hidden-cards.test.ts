import { expect, test } from '@jest/globals'
import { countBits, getLowestBit } from '../../src/engine/bits.ts'
import { toCardIndex } from '../../src/engine/indices.ts'
import { redealHiddenCards } from '../../src/engine/redeal.ts'
import { peekDeck } from '../../src/engine/rules/deck-order.ts'
import { attackWith, BULBASAUR, collectOutcomes, listNames, SQUIRTLE } from '../support/card-scenarios.ts'
import { active, scenario } from '../support/scenario.ts'

const DECK = [BULBASAUR, 'Potion', 'Sabrina', SQUIRTLE]

function listDrawOrder({ state }, player) {
  const size = countBits(state.getDeck(player))
  return Array.from({ length: size }, (_, index) => {
    const slot = getLowestBit(peekDeck(state, player, index + 1) & ~peekDeck(state, player, index))
    return state.cards[toCardIndex(player, slot)].definition.name
  })
}

/** Returns what `getResult` can be after the cards that `viewer` cannot know are redealt. */
function collectRedeals(createGame, viewer, getResult) {
  return collectOutcomes((seed) => {
    const game = createGame()
    redealHiddenCards(game.state, viewer, seed)
    return getResult(game)
  })
}

const playPokedex = () => scenario({ me: { hand: ['Pokédex'], deck: DECK } }).play('Pokédex')

test('Pokédex leaves the order of the deck unchanged', () => {
  expect(listDrawOrder(playPokedex(), 0)).toEqual(listDrawOrder(scenario({ me: { hand: ['Pokédex'], deck: DECK } }), 0))
})

test('the player knows the three cards that Pokédex showed', () => {
  expect(collectRedeals(playPokedex, 0, (game) => listDrawOrder(game, 0))).toEqual([listDrawOrder(playPokedex(), 0)])
})

test('the opponent does not know the cards that Pokédex showed', () => {
  expect(collectRedeals(playPokedex, 1, (game) => listDrawOrder(game, 0)[0])).toHaveLength(4)
})

test.each([
  ['a search, even one that misses', (game) => game.decline().play('Cabbie')],
  ["Rotom Dex's shuffle", (game) => game.accept()],
])('the top card is unknown again after %s', (_cause, act) => {
  const createGame = () => act(scenario({ me: { hand: ['Rotom Dex', 'Cabbie'], deck: DECK } }).play('Rotom Dex'))
  expect(collectRedeals(createGame, 0, (game) => listDrawOrder(game, 0)[0])).toHaveLength(4)
})

test('Mythical Slab takes a Psychic Pokémon', () => {
  expect(scenario({ me: { hand: ['Mythical Slab'], deck: ['Mew ex A1a-032'] } }).play('Mythical Slab').me.hand).toEqual(
    ['Mew ex'],
  )
})

test('two Mythical Slab put two other cards on the bottom in turn', () => {
  const game = scenario({ me: { hand: ['Mythical Slab', 'Mythical Slab'], deck: DECK } })
  const [first, second, ...rest] = listDrawOrder(game, 0)
  expect(listDrawOrder(game.play('Mythical Slab').play('Mythical Slab'), 0)).toEqual([...rest, first, second])
})

test.each([
  ['Hiker', 'Machop B2-079', 0],
  ['Morty', 'Mew ex A1a-032', 1],
])('%s with three of %s reorders three cards of player %i', (supporter, card, player) => {
  const game = scenario({
    me: { active: card, bench: [card, card], hand: [supporter], deck: DECK },
    foe: { deck: DECK },
  })
  const [first, second, third, fourth] = listDrawOrder(game, player)
  game.play(supporter).choose(third).choose(first)
  expect(listDrawOrder(game, player)).toEqual([third, first, second, fourth])
})

test("a card that Unown saw is known to be in the opponent's hand once it is drawn", () => {
  const createGame = () =>
    scenario({ me: active('Unown A2a-034'), foe: { deck: DECK } })
      .useAbility('Unown')
      .choose(1)
      .endTurn()
  expect(collectRedeals(createGame, 0, (game) => game.foe.hand)).toEqual([createGame().foe.hand])
})

test.each([
  ['Hand Scope', (game) => game.play('Hand Scope')],
  ['Looker', (game) => game.play('Looker')],
  ['Kecleon', (game) => game.useAbility("Team Rocket's Kecleon")],
])("%s shows that the opponent's one card is Cyrus", (_card, act) => {
  const createGame = () =>
    act(
      scenario({
        me: { active: "Team Rocket's Kecleon B4a-062", hand: ['Hand Scope', 'Looker'] },
        foe: { hand: ['Cyrus'], deck: DECK },
      }),
    )
  expect(collectRedeals(createGame, 0, (game) => game.foe.hand)).toEqual([['Cyrus']])
})

test('the rest of the hand stays known after Silver', () => {
  const createGame = () =>
    scenario({ me: { hand: ['Silver'] }, foe: { hand: ['Cyrus', 'X Speed'], deck: DECK } }).play('Silver')
  expect(collectRedeals(createGame, 0, (game) => game.foe.hand)).toEqual([['X Speed']])
})

test('Ultra Necrozma ex discards five cards of each deck, or all that it has', () => {
  const game = attackWith('Ultra Necrozma ex P-A-081', { me: { deck: Array(7).fill('Potion') }, foe: { deck: DECK } })
  expect([game.me.discard.length, game.foe.discard.length]).toEqual([5, 4])
})

test('Prank Spinner takes one card from either hand', () => {
  const outcomes = collectOutcomes((seed) => {
    const game = scenario({ me: { hand: ['Prank Spinner', 'Potion'] }, foe: { hand: ['Potion'] }, seed }).play(
      'Prank Spinner',
    )
    return [game.me.hand.length, game.foe.hand.length]
  })
  expect(outcomes).toEqual([
    [0, 1],
    [1, 0],
  ])
})

test('Iono keeps the size of both hands', () => {
  const game = scenario({ me: { hand: ['Iono', 'Potion'] }, foe: { hand: DECK } }).play('Iono')
  expect([game.me.hand.length, game.foe.hand.length]).toEqual([1, 4])
})

test('the opponent picks what Nasty Notice discards', () => {
  const game = scenario({ me: { hand: ['Nasty Notice'] }, foe: { hand: [...DECK, 'Cyrus'] } }).play('Nasty Notice')
  expect(game.decider).toBe('foe')
  expect([game.choose('Cyrus').foe.discard, game.decider]).toEqual([['Cyrus'], 'me'])
})

test.each(['Nasty Notice', 'Calem', 'Hiker', 'Maintenance'])(
  '%s is refused when its count would be too low',
  (card) => {
    expect(scenario({ me: { hand: [card, 'Potion'] }, foe: { hand: DECK } }).playableCards).toEqual([])
  },
)

test("Team Rocket's Boss benches as many of the opponent's Basics as the player likes", () => {
  const game = scenario({ me: { hand: ["Team Rocket's Boss"] }, foe: { hand: DECK } }).play("Team Rocket's Boss")
  expect(listNames(game.accept().choose('Squirtle').decline().foe)).toEqual(['Snorlax', 'Squirtle'])
})

test('Slowking does 50 for each Tool that the player chooses to discard', () => {
  const game = attackWith('Slowking A4a-018', { me: { hand: ['Giant Cape', 'Giant Cape'] } })
    .accept()
    .decline()
  expect([game.foe.active.damage, game.me.hand]).toEqual([50, ['Giant Cape']])
})
