import assert from 'node:assert/strict'
import { COST_TYPES, ENERGY_TYPES } from '@deck/domain/cards'
import { ActionList, MAX_ACTION_COUNT } from '../../src/engine/actions.ts'
import { applyAction } from '../../src/engine/apply-action.ts'
import { countBits, listBits } from '../../src/engine/bits.ts'
import { getCardBit, getCardOwner, NONE } from '../../src/engine/indices.ts'
import { listActions } from '../../src/engine/list-actions.ts'
import { RandomSource } from '../../src/engine/random.ts'
import { getRemainingHp } from '../../src/engine/rules/pokemon-stats.ts'
import { startGame } from '../../src/engine/rules/set-up.ts'
import { getDiscardHolder } from '../../src/engine/state/board-state.ts'
import { createCardTable } from '../../src/engine/state/card-table.ts'
import { ALL_CONDITIONS, Phase } from '../../src/engine/state/flags.ts'
import { Game } from '../../src/engine/state/game.ts'
import { catalogue } from './catalogue.ts'

const MAX_STEP_COUNT = 5000
const ALL_DECK_SLOTS = (1 << 20) - 1

const pokemonCards = catalogue.cards.filter(({ type }) => type === 'pokemon')
const basicCards = pokemonCards.filter(({ stage }) => stage === 'basic')
const trainerCards = catalogue.cards.filter(({ type }) => type === 'trainer')

function createRandom(seed) {
  const random = new RandomSource()
  random.reset(seed)
  return random
}

/** A list of whole evolution lines and Trainers from the entire catalogue, with Energy for its first attacks. */
export function createRandomList(seed) {
  const random = createRandom(seed)
  const pick = (elements) => elements[random.nextBelow(elements.length)]
  const cards = [pick(basicCards)]
  while (cards.length < 9) {
    for (
      let card = pick(pokemonCards);
      card;
      card = pick(catalogue.cards.filter(({ name }) => name === card.evolvesFrom))
    )
      cards.push(card)
  }
  while (cards.length < 20) cards.push(pick(trainerCards))
  const costTypes = new Set(cards.flatMap(({ attacks }) => attacks.flatMap(({ cost }) => cost)))
  const energyTypes = [...costTypes, 'water']
    .filter((type) => ENERGY_TYPES.includes(type))
    .slice(0, 1 + random.nextBelow(3))
  return { cards: cards.map(({ id }) => ({ cardId: id, count: 1 })), energyTypes }
}

function checkCards(game, player) {
  const zones = [game.getHand(player), game.getDeck(player), game.getDiscard(player)]
  for (const pokemon of listBits(game.getPokemonMask(player)))
    zones.push(game.getEvolutionStack(pokemon), game.getTools(pokemon))
  if (game.stadium !== NONE && getCardOwner(game.stadium) === player) zones.push(getCardBit(game.stadium))
  let seenSlots = 0
  for (const zone of zones) {
    assert.equal(seenSlots & zone, 0, 'a card is in two zones')
    seenSlots |= zone
  }
  assert.equal(seenSlots, ALL_DECK_SLOTS, 'a card is in no zone')
  assert.ok(countBits(game.getHand(player)) <= 10, 'the hand exceeds 10 cards')
  assert.equal(game.getRevealedHand(player) & ~game.getHand(player), 0, 'a revealed card is not in the hand')
}

function checkEnergy(game, holder) {
  const total = COST_TYPES.reduce((sum, _, type) => sum + game.getEnergy(holder, type), 0)
  assert.equal(game.getEnergyTotal(holder), total, 'the Energy total differs from the counts')
}

function checkBoard(game, player) {
  const isSettled = game.phase === Phase.Main && game.questionOptions === 0
  checkEnergy(game, getDiscardHolder(player))
  for (let pokemon = player * 4; pokemon < player * 4 + 4; pokemon++) {
    checkEnergy(game, pokemon)
    const isActive = pokemon === game.getActive(player)
    assert.ok(isActive || !game.hasAnyFlag(pokemon, ALL_CONDITIONS), 'a Benched Pokémon has a Special Condition')
    assert.ok(game.getDamage(pokemon) >= 0, 'damage is negative')
    if (game.isInPlay(pokemon)) assert.ok(!isSettled || getRemainingHp(game, pokemon) > 0, 'a Pokémon has no HP')
    else assert.ok(game.getEnergyTotal(pokemon) === 0 && !(isSettled && isActive), 'an empty spot is in use')
  }
}

export function checkInvariants(game, actions) {
  assert.ok(actions.count > 0 && actions.count <= MAX_ACTION_COUNT, `actions.count is ${actions.count}`)
  for (const player of [0, 1]) {
    checkCards(game, player)
    checkBoard(game, player)
  }
}

/** Plays random actions to the end, calling `inspect(game, actions)` before each one. */
export function playRandomGame(decks, seed, inspect = checkInvariants) {
  const random = createRandom(seed)
  const game = new Game(createCardTable(decks))
  const actions = new ActionList()
  startGame(game, random.nextSeed(), seed & 1)
  for (let stepCount = 0; game.phase !== Phase.Over; stepCount++) {
    assert.ok(stepCount < MAX_STEP_COUNT, 'the game does not end')
    listActions(game, actions)
    inspect(game, actions)
    applyAction(game, actions.get(random.nextBelow(actions.count)))
  }
}
