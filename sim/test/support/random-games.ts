import assert from 'node:assert/strict'
import { ActionList, MAX_ACTION_COUNT } from '../../src/engine/actions.ts'
import { applyAction } from '../../src/engine/apply-action.ts'
import { countBits, getLowestBit, listBits } from '../../src/engine/bits.ts'
import { getCardBit, getCardOwner, NONE, toCardIndex } from '../../src/engine/indices.ts'
import { listActions } from '../../src/engine/list-actions.ts'
import { hashSeed } from '../../src/engine/random.ts'
import { refreshPassives } from '../../src/engine/rules/passives.ts'
import { getRemainingHp } from '../../src/engine/rules/pokemon-stats.ts'
import { startGame } from '../../src/engine/rules/set-up.ts'
import { getDiscardHolder } from '../../src/engine/state/board-state.ts'
import { ALL_DECK_SLOTS, createCardTable } from '../../src/engine/state/card-table.ts'
import { ALL_CONDITIONS, Phase } from '../../src/engine/state/flags.ts'
import { Game } from '../../src/engine/state/game.ts'
import { createPlayer } from '../../src/players/index.ts'

const MAX_STEP_COUNT = 5000

function addZone(usedSlots, zone) {
  assert.ok((usedSlots & zone) === 0, 'a card is in two zones')
  return usedSlots | zone
}

/** Returns the slots of `player` that are in some zone. */
function checkZones(game, player) {
  let usedSlots = addZone(addZone(game.getHand(player), game.getDeck(player)), game.getDiscard(player))
  for (let rest = game.getPokemonMask(player); rest !== 0; rest &= rest - 1) {
    const pokemon = getLowestBit(rest)
    usedSlots = addZone(addZone(usedSlots, game.getEvolutionStack(pokemon)), game.getTools(pokemon))
  }
  if (game.stadium !== NONE && getCardOwner(game.stadium) === player)
    usedSlots = addZone(usedSlots, getCardBit(game.stadium))
  assert.ok(countBits(game.getHand(player)) <= 10, 'the hand exceeds 10 cards')
  assert.ok((game.getRevealedHand(player) & ~game.getHand(player)) === 0, 'a revealed card is not in the hand')
  return usedSlots
}

/** Every card of both decks is in one zone of either player, and the only other cards are rental cards. */
function checkCardsAreConserved(game) {
  const usedSlots = [checkZones(game, 0), checkZones(game, 1)]
  if (usedSlots.every((slots) => slots === ALL_DECK_SLOTS)) return
  const { decks } = game.table
  const cards = usedSlots.flatMap((slots, player) =>
    listBits(slots).map((slot) => game.cards[toCardIndex(player, slot)]),
  )
  for (const card of decks.flatMap((deck) => deck.cards)) {
    assert.ok(cards.includes(card), `${card.definition.name} is in no zone`)
    cards.splice(cards.indexOf(card), 1)
  }
  for (const card of cards) {
    assert.ok(
      decks.some((deck) => deck.rentalCards.includes(card)),
      `${card.definition.name} was duplicated`,
    )
  }
}

function checkEnergy(game, holder) {
  let total = 0
  for (let types = game.getEnergyTypeMask(holder); types !== 0; types &= types - 1)
    total += game.getEnergy(holder, getLowestBit(types))
  assert.equal(game.getEnergyTotal(holder), total, 'the Energy total differs from the counts')
}

function checkBoard(game, player) {
  const isSettled = game.phase === Phase.Main && game.questionOptions === 0
  checkEnergy(game, getDiscardHolder(player))
  for (let pokemon = player * 4; pokemon < player * 4 + 4; pokemon++) {
    checkEnergy(game, pokemon)
    const isActive = pokemon === game.getActive(player)
    assert.ok(isActive || !game.hasAnyFlag(pokemon, ALL_CONDITIONS), 'a Benched Pokémon has a Special Condition')
    assert.ok(
      game.getDamage(pokemon) >= 0 && game.getDamage(pokemon) % 10 === 0,
      'damage is negative or not a multiple of 10',
    )
    assert.ok(!isSettled || game.getPendingDamage(pokemon) === 0, 'attack damage is left pending')
    if (game.isInPlay(pokemon)) assert.ok(!isSettled || getRemainingHp(game, pokemon) > 0, 'a Pokémon has no HP')
    else assert.ok(game.getEnergyTotal(pokemon) === 0 && !(isSettled && isActive), 'an empty spot is in use')
  }
}

function checkPassiveIndexIsCurrent(game) {
  const listEntries = () => Array.from({ length: game.passiveCount }, (_, index) => game.getPassive(index)).join()
  const entries = listEntries()
  refreshPassives(game)
  assert.equal(listEntries(), entries, 'the index of passives is stale')
}

export function checkInvariants(game, actions) {
  assert.ok(actions.count > 0 && actions.count <= MAX_ACTION_COUNT, `actions.count is ${actions.count}`)
  checkCardsAreConserved(game)
  checkBoard(game, 0)
  checkBoard(game, 1)
  checkPassiveIndexIsCurrent(game)
}

/** Returns a function that plays the game of a seed to the end, calling `inspect(game, actions)` before each action. */
export function createCheckedMatch(decks, playerName, { inspect = checkInvariants, observer } = {}) {
  const game = new Game(createCardTable(decks))
  const players = [createPlayer(playerName, game.table), createPlayer(playerName, game.table)]
  const actions = new ActionList()
  return (seed) => {
    startGame(game, seed, seed & 1)
    game.observer = observer
    players.forEach((player, index) => player.startGame(hashSeed(~seed, index)))
    for (let stepCount = 0; game.phase !== Phase.Over; stepCount++) {
      assert.ok(stepCount < MAX_STEP_COUNT, 'the game does not end')
      listActions(game, actions)
      inspect(game, actions)
      applyAction(game, actions.count > 1 ? players[game.decidingPlayer].chooseAction(game, actions) : actions.get(0))
    }
  }
}

export function playRandomGame(decks, seed, inspect) {
  createCheckedMatch(decks, 'random', { inspect })(seed)
}
