import { compileDeck } from '../../src/compile-deck.ts'
import { getCardBit, NONE, toCardIndex, toConditionMask, toEnergyIndex } from '../../src/engine/indices.ts'
import { rollEnergy } from '../../src/engine/rules/luck.ts'
import { refreshPassives } from '../../src/engine/rules/passives.ts'
import { DEFAULT_POISON_DAMAGE, inflictConditions } from '../../src/engine/rules/special-conditions.ts'
import { getDiscardHolder } from '../../src/engine/state/board-state.ts'
import { createCardTable } from '../../src/engine/state/card-table.ts'
import { Phase } from '../../src/engine/state/flags.ts'
import { Game } from '../../src/engine/state/game.ts'
import { catalogue, findCard } from './catalogue.ts'

const FILLER = 'Rattata A1-189'

export function pokemon(card, { damage = 0, tools = [], conditions = [], under = [], ...energy } = {}) {
  return { card, damage, tools, conditions, under, energy }
}

function completeSide({ active = 'Snorlax A1-211', bench = [], ...side } = {}) {
  return {
    board: [active, ...bench].map((entry) => (typeof entry === 'string' ? pokemon(entry) : entry)),
    hand: [],
    deck: Array(5).fill(FILLER),
    discard: [],
    discardedEnergy: {},
    points: 0,
    energyTypes: ['water'],
    ...side,
  }
}

/** The order here is the order in which `placeSide` takes slots. */
function compileSide({ board, hand, deck, discard, stadium, energyTypes }) {
  const boardCards = board.flatMap(({ card, under, tools }) => [card, ...under, ...tools])
  const references = [...boardCards, ...hand, ...deck, ...discard, ...(stadium ? [stadium] : [])]
  const cards = references.map((reference) => ({ cardId: findCard(reference).id, count: 1 }))
  const padding = { cardId: findCard(FILLER).id, count: 20 - cards.length }
  return compileDeck({ cards: [...cards, padding], energyTypes }, catalogue)
}

function addEnergy(game, holder, counts) {
  for (const [type, count] of Object.entries(counts)) game.addEnergy(holder, toEnergyIndex(type), count)
}

function placeSide(game, player, side) {
  let nextSlot = 0
  const takeSlots = (references) => references.reduce((mask) => mask | (1 << nextSlot++), 0)
  side.board.forEach(({ under, tools, damage, conditions, energy }, position) => {
    const index = player * 4 + position
    const card = toCardIndex(player, nextSlot++)
    game.inPlayMask |= 1 << index
    game.setPokemonCards(index, card, getCardBit(card) | takeSlots(under))
    game.setTools(index, takeSlots(tools))
    game.setDamage(index, damage)
    addEnergy(game, index, energy)
    inflictConditions(game, index, toConditionMask(conditions), DEFAULT_POISON_DAMAGE, NONE)
  })
  game.setActive(player, player * 4)
  game.setHand(player, takeSlots(side.hand))
  game.setDeck(player, takeSlots(side.deck))
  game.setDiscard(player, takeSlots(side.discard))
  if (side.stadium) game.stadium = toCardIndex(player, nextSlot)
  addEnergy(game, getDiscardHolder(player), side.discardedEnergy)
  game.addPoints(player, side.points)
  game.setNextEnergy(player, rollEnergy(game, player))
}

/** Builds a game in the main phase of `turn`, which belongs to `me` (player 0). */
export function buildGame({ me, foe, turn = 5, seed = 1 }) {
  const sides = [completeSide(me), completeSide(foe)]
  const game = new Game(createCardTable(sides.map(compileSide)))
  game.seedLuck(seed)
  game.phase = Phase.Main
  game.turn = turn
  game.firstPlayer = (turn + 1) & 1
  game.stadium = NONE
  game.zoneEnergy = turn === 1 ? NONE : rollEnergy(game, 0)
  sides.forEach((side, player) => placeSide(game, player, side))
  refreshPassives(game)
  return game
}
