import { expect, test } from '@jest/globals'
import { active, pokemon, scenario } from '../support/scenario.ts'

test('a Trainer that visibly does nothing cannot be played', () => {
  const hand = [
    'Potion',
    'Sabrina',
    'Cyrus',
    'Poké Ball',
    "Professor's Research",
    'Field Blower',
    'Rare Candy',
    'Flame Patch',
    'Giovanni',
  ]
  expect(scenario({ me: { hand, deck: [] } }).playableCards).toEqual(['Giovanni'])
})

test('Poké Ball may miss, and does not find a Fossil', () => {
  const game = scenario({ me: { hand: ['Poké Ball'], deck: ['Helix Fossil', 'Ivysaur A1-002'] } }).play('Poké Ball')
  expect(game.me).toMatchObject({ hand: [], discard: ['Poké Ball'] })
})

test('the opponent picks the Pokémon that Sabrina brings in', () => {
  const game = scenario({ me: { hand: ['Sabrina'] }, foe: { bench: ['Squirtle A1-053', 'Bulbasaur A1-001'] } })
  expect(game.play('Sabrina').decider).toBe('foe')
  expect([game.choose('Bulbasaur').foe.active.name, game.decider]).toEqual(['Bulbasaur', 'me'])
})

test('Cyrus brings in a damaged Pokémon', () => {
  const game = scenario({
    me: { hand: ['Cyrus'] },
    foe: { bench: ['Squirtle A1-053', pokemon('Bulbasaur A1-001', { damage: 10 })] },
  })
  expect(game.play('Cyrus').foe.active.name).toBe('Bulbasaur')
})

test('Rare Candy skips the Stage 1, except on the first turn', () => {
  const me = { ...active('Bulbasaur A1-001'), hand: ['Rare Candy', 'Venusaur ex A1-004', 'Greninja A1-089'] }
  expect(scenario({ me }).play('Rare Candy').me.active.name).toBe('Venusaur ex')
  expect(scenario({ me, turn: 2 }).playableCards).toEqual([])
})

test('Wallace reads the current maximum HP', () => {
  const createGame = (tools) =>
    scenario({ me: { ...active('Feebas A4a-021', { tools }), hand: ['Wallace'], stadium: 'Starting Plains' } })
  expect(createGame([]).playableCards).toEqual(['Wallace'])
  expect(createGame(['Giant Cape']).playableCards).toEqual([])
})

test('two X Speed take 2 off the Retreat Cost', () => {
  expect(
    scenario({ me: { hand: ['X Speed', 'X Speed'] } })
      .play('X Speed')
      .play('X Speed').me.active.retreatCost,
  ).toBe(2)
})

test.each([
  ['heads', ['Lucky Ice Pop']],
  ['tails', []],
])('Lucky Ice Pop on %s leaves the hand %j', (coin, hand) => {
  const game = scenario({ me: { ...active('Snorlax A1-211', { damage: 50 }), hand: ['Lucky Ice Pop'] } })
  expect(game.play('Lucky Ice Pop', { coins: [coin] }).me).toMatchObject({ hand, active: { damage: 30 } })
})

test('Pokémon Center Lady cures an undamaged Pokémon', () => {
  const game = scenario({
    me: { ...active('Snorlax A1-211', { conditions: ['asleep'] }), hand: ['Pokémon Center Lady'] },
  })
  expect(game.play('Pokémon Center Lady').me.active.conditions).toEqual([])
})

test('Koga returns the whole line and discards what is attached', () => {
  const weezing = active('Weezing A1-177', { under: ['Koffing A1-176'], tools: ['Giant Cape'], darkness: 1 })
  const game = scenario({ me: { ...weezing, bench: ['Squirtle A1-053'], hand: ['Koga'] } }).play('Koga')
  expect(game.me).toMatchObject({
    hand: ['Koffing', 'Weezing'],
    discard: ['Giant Cape', 'Koga'],
    discardedEnergy: { darkness: 1 },
  })
})

test('Mars leaves the opponent one card for each point that they need', () => {
  const game = scenario({ me: { hand: ['Mars'] }, foe: { points: 2, hand: Array(4).fill('Potion') } })
  expect(game.play('Mars').foe.hand).toHaveLength(1)
})

test('May shuffles back as many Pokémon as she found', () => {
  const game = scenario({ me: { hand: ['May', 'Squirtle A1-053'], deck: ['Ivysaur A1-002', 'Potion'] } })
  expect(game.play('May').choose('Squirtle').me).toMatchObject({ hand: ['Ivysaur'], deck: ['Potion', 'Squirtle'] })
})

test('Pokémon Communication swaps two Pokémon', () => {
  const game = scenario({
    me: { hand: ['Pokémon Communication', 'Squirtle A1-053'], deck: ['Ivysaur A1-002', 'Potion'] },
  })
  expect(game.play('Pokémon Communication').me).toMatchObject({ hand: ['Ivysaur'], deck: ['Potion', 'Squirtle'] })
})

test("Serena's Choice offers three cards and takes one", () => {
  const game = scenario({
    me: { hand: ["Serena's Choice"], deck: ['Potion', 'Cyrus', 'Sabrina', 'Mars', 'May'] },
  }).play("Serena's Choice")
  const { options } = game
  expect(options).toHaveLength(3)
  expect(game.choose(options[2]).me.hand).toEqual([options[2]])
})

test('Professor Sada attaches one Energy of each type', () => {
  const game = scenario({
    me: { ...active('Great Tusk B3a-034'), hand: ['Professor Sada'], discardedEnergy: { fire: 3, psychic: 2 } },
  })
  expect(game.play('Professor Sada').choose('fire').me.active.energy).toEqual({ fire: 1, psychic: 1 })
})

test('Will decides the coin of the attack, and not the coin for Confusion', () => {
  const game = scenario({
    me: { ...active('Exeggutor ex A1-023', { grass: 1, conditions: ['confused'] }), hand: ['Will'] },
  })
  expect(game.play('Will').attack('Tropical Swing', { coins: ['heads'] }).foe.active.damage).toBe(80)
})

test('a Pokémon holds one Tool', () => {
  expect(scenario({ me: { hand: ['Giant Cape', 'Rocky Helmet'] } }).play('Giant Cape').playableCards).toEqual([])
})

test("Metal Core Barrier is discarded when the opponent's turn ends", () => {
  const game = scenario({ me: { hand: ['Metal Core Barrier'] } }).play('Metal Core Barrier')
  expect(game.endTurn().me.active.tools).toEqual(['Metal Core Barrier'])
  expect(game.endTurn().me.discard).toEqual(['Metal Core Barrier'])
})

test("a Stadium of another name sends the old one to its owner's discard pile", () => {
  const game = scenario({ me: { hand: ['Starting Plains', 'Hiking Trail'] }, foe: { stadium: 'Starting Plains' } })
  expect(game.playableCards).toEqual(['Hiking Trail'])
  game.play('Hiking Trail')
  expect([game.stadium, game.foe.discard, game.playableCards]).toEqual(['Hiking Trail', ['Starting Plains'], []])
})

test("the opponent's Hiking Trail refills the hand of the player whose turn ends", () => {
  const game = scenario({ foe: { stadium: 'Hiking Trail' } }).endTurn()
  expect([game.me.hand.length, game.foe.hand.length]).toEqual([3, 1])
})

test("Rainbow Cave discards the turn's Energy and produces the next, once a turn", () => {
  const game = scenario({ me: { stadium: 'Rainbow Cave' } }).useStadium()
  expect([game.me.discardedEnergy, game.canAttach, game.canUseStadium]).toEqual([{ water: 1 }, true, false])
})

test('a Fossil cannot retreat, and gives no point when its owner discards it', () => {
  const game = scenario({ me: { ...active('Helix Fossil'), bench: ['Squirtle A1-053'] } })
  expect([game.me.active.remainingHp, game.canRetreat]).toEqual([40, false])
  game.useAbility('Helix Fossil')
  expect([game.me.active.name, game.foe.points]).toEqual(['Squirtle', 0])
})
