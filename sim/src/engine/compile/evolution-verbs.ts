import type { EvolutionStep } from '../../language/index.ts'
import { countBits, getLowestBit } from '../bits.ts'
import { NEXT, WAIT, type PokemonTest } from '../compiled-card.ts'
import { getSourceCard, type Context } from '../context.ts'
import { GameEvent, getPokemonOwner, NONE, Stat, toCardIndex } from '../indices.ts'
import type { PokemonIndex } from '../observer.ts'
import { devolvePokemon, evolvePokemon } from '../rules/board.ts'
import { pickRandomBit } from '../rules/luck.ts'
import { hasStat, raiseEvent } from '../rules/passives.ts'
import { askForCard } from '../rules/questions.ts'
import { shuffleSearchedDeck, takeCard } from '../rules/zones.ts'
import type { Game } from '../state/game.ts'
import { compileCardFilter } from './card-filters.ts'
import type { VerbCompilers } from './scope.ts'
import { compileEffectTarget, compileTarget, forEachTarget, withSingleTarget } from './targets.ts'

/** Returns those of `slots` whose `nameKey` is the name of `pokemon`. */
function findEvolutions(
  game: Game,
  pokemon: PokemonIndex,
  slots: number,
  nameKey: 'evolvesFromId' | 'basicNameId',
): number {
  const { nameId } = game.getTopCard(pokemon)
  let evolutions = 0
  for (let rest = slots; rest !== 0; rest &= rest - 1) {
    const card = game.cards[toCardIndex(getPokemonOwner(pokemon), getLowestBit(rest))]!
    if ((nameKey === 'basicNameId' ? card.basicNameId : card.evolvesFromId) === nameId) evolutions |= rest & -rest
  }
  return evolutions
}

function evolveByEffect(
  game: Game,
  pokemon: PokemonIndex,
  slot: number,
  from: 'hand' | 'deck',
  context: Context,
): void {
  const card = toCardIndex(getPokemonOwner(pokemon), slot)
  game.observer?.onCardPutIntoPlay?.(card, pokemon, getSourceCard(context))
  takeCard(game, card, from)
  evolvePokemon(game, pokemon, card)
  if (from === 'hand') raiseEvent(game, GameEvent.evolvedFromHand, 1 << pokemon, pokemon)
}

export const EVOLUTION_VERBS: VerbCompilers<EvolutionStep> = {
  evolveFromDeck({ target, cards }) {
    const getSlots = compileCardFilter(cards)
    const hasDeck: PokemonTest = (game, pokemon) => game.getDeck(getPokemonOwner(pokemon)) !== 0
    return forEachTarget(compileTarget(target, hasDeck), (game, pokemon, context) => {
      const owner = getPokemonOwner(pokemon)
      shuffleSearchedDeck(game, owner)
      const evolutions = findEvolutions(game, pokemon, game.getDeck(owner) & getSlots(game, owner), 'evolvesFromId')
      if (evolutions !== 0) evolveByEffect(game, pokemon, pickRandomBit(game, owner, evolutions), 'deck', context)
    })
  },

  evolveSkippingStage({ target }) {
    const getStage2Slots = compileCardFilter({ stage: 'stage2' })
    function findStage2Cards(game: Game, pokemon: PokemonIndex): number {
      const owner = getPokemonOwner(pokemon)
      return findEvolutions(game, pokemon, game.getHand(owner) & getStage2Slots(game, owner), 'basicNameId')
    }
    const canEvolve: PokemonTest = (game, pokemon) =>
      findStage2Cards(game, pokemon) !== 0 && !hasStat(game, pokemon, Stat.cannotEvolve)
    return withSingleTarget(compileTarget(target, canEvolve), (game, pokemon, context) => {
      const owner = getPokemonOwner(pokemon)
      const slot = askForCard(game, owner, owner, findStage2Cards(game, pokemon))
      if (slot === NONE) return WAIT
      evolveByEffect(game, pokemon, slot, 'hand', context)
      return NEXT
    })
  },

  devolve({ target }, scope) {
    const isEvolved: PokemonTest = (game, pokemon) => countBits(game.getEvolutionStack(pokemon)) > 1
    return forEachTarget(compileEffectTarget(target, scope, isEvolved), (game, pokemon, context) =>
      devolvePokemon(game, pokemon, getSourceCard(context)),
    )
  },
}
