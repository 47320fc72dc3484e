import type { Duration, Passive, PokemonStep } from '../../language/index.ts'
import { getLowestBit, hasBit } from '../bits.ts'
import { NEXT, WAIT, type Instruction } from '../compiled-card.ts'
import { getController, getSelf, getSourceCard, type Context } from '../context.ts'
import { GameEvent, getPokemonOwner, NONE, Stat, toCardIndex, toConditionMask } from '../indices.ts'
import type { DamageCause, PokemonIndex } from '../observer.ts'
import { evolvePokemon, removeFromPlay, removeTools, switchActive } from '../rules/board.ts'
import { addDamage, applyWeakness, canBeHealed, healDamage } from '../rules/damage.ts'
import { addLastingEffect } from '../rules/lasting-effects.ts'
import { pickRandomBit } from '../rules/luck.ts'
import { hasStat, raiseEvent } from '../rules/passives.ts'
import { getRemainingHp } from '../rules/pokemon-stats.ts'
import { ask, askForCard } from '../rules/questions.ts'
import { cureConditions, DEFAULT_POISON_DAMAGE, inflictConditions } from '../rules/special-conditions.ts'
import { TURN_LIMIT } from '../rules/turns.ts'
import { takeCard } from '../rules/zones.ts'
import { QuestionKind } from '../state/flags.ts'
import type { Game } from '../state/game.ts'
import { Anchor, createLastingEffect } from '../state/lasting-effect.ts'
import { compileAmount, compileCount } from './amounts.ts'
import { compileCardFilter } from './card-filters.ts'
import { ALWAYS, type CompileScope, type VerbCompilers } from './scope.ts'
import type { PokemonTest } from './selectors.ts'
import { compileEffectTarget, compileTarget, forEachTarget, withSingleTarget } from './targets.ts'

/** The first and last turn of each duration, counted from the turn in which the effect is created. */
const TURN_OFFSETS: Record<Duration, readonly [number, number]> = {
  thisTurn: [0, 0],
  opponentNextTurn: [1, 1],
  throughOpponentNextTurn: [0, 1],
  ownNextTurn: [2, 2],
  whileActive: [0, TURN_LIMIT],
}

const isActive: PokemonTest = (game, pokemon) => hasBit(game.activeMask, pokemon)
const isBenched: PokemonTest = (game, pokemon) => !hasBit(game.activeMask, pokemon)
const hasTool: PokemonTest = (game, pokemon) => game.getTools(pokemon) !== 0

function getDamageCause({ effectKind }: CompileScope): DamageCause {
  if (effectKind === 'attack') return 'attackEffect'
  return effectKind === 'ability' ? 'ability' : 'trainer'
}

function compileLastingEffect(anchor: number, duration: Duration, passive: Passive, scope: CompileScope) {
  const passiveIndex = scope.addLastingPassive(passive)
  const [firstOffset, lastOffset] = TURN_OFFSETS[duration]
  return (game: Game, holder: PokemonIndex, context: Context) => {
    // Effects that start at once get the same first turn, so that repeated ones merge into one entry.
    const firstTurn = firstOffset === 0 ? 0 : game.turn + firstOffset
    const lastTurn = Math.min(game.turn + lastOffset, TURN_LIMIT)
    addLastingEffect(
      game,
      createLastingEffect(holder, anchor, getSourceCard(context), passiveIndex, firstTurn, lastTurn),
    )
  }
}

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

export const POKEMON_VERBS: VerbCompilers<PokemonStep> = {
  hurt({ target, amount, appliesWeakness }, scope) {
    const getAmount = compileAmount(amount, scope.attack?.cost)
    const cause = getDamageCause(scope)
    return forEachTarget(compileEffectTarget(target, scope), (game, pokemon, context) => {
      const self = getSelf(context)
      if (cause === 'ability' && hasStat(game, pokemon, Stat.abilityDamagePrevented, self)) return
      let damage = getAmount(game, context)
      if (appliesWeakness && isActive(game, pokemon, context)) damage = applyWeakness(game, self, pokemon, damage)
      addDamage(game, pokemon, damage, getSourceCard(context), cause)
    })
  },

  heal({ target, amount }, scope) {
    const getAmount = compileCount(amount, scope.attack?.cost)
    return forEachTarget(compileEffectTarget(target, scope, canBeHealed), (game, pokemon, context) =>
      healDamage(game, pokemon, getAmount(game, context), getSourceCard(context)),
    )
  },

  inflict({ target, conditions, poisonDamage = DEFAULT_POISON_DAMAGE }, scope) {
    const conditionMask = toConditionMask(conditions)
    return forEachTarget(compileEffectTarget(target, scope, isActive), (game, pokemon, context) =>
      inflictConditions(game, pokemon, conditionMask, poisonDamage, getSourceCard(context)),
    )
  },

  cure({ target, conditions }) {
    const conditionMask = toConditionMask(conditions)
    const isAffected: PokemonTest = (game, pokemon) => game.hasAnyFlag(pokemon, conditionMask)
    return forEachTarget(compileTarget(target, isAffected), (game, pokemon) =>
      cureConditions(game, pokemon, conditionMask),
    )
  },

  knockOut({ target }, scope) {
    const cause = getDamageCause(scope)
    return forEachTarget(compileEffectTarget(target, scope), (game, pokemon, context) =>
      addDamage(game, pokemon, getRemainingHp(game, pokemon), getSourceCard(context), cause),
    )
  },

  switchIn: ({ target }, scope) =>
    forEachTarget(compileEffectTarget(target, scope, isBenched), (game, pokemon) =>
      switchActive(game, pokemon, 'effect'),
    ),

  switchOut({ target }, scope) {
    const hasReplacement: PokemonTest = (game, pokemon, context) =>
      isActive(game, pokemon, context) && game.getBenchMask(getPokemonOwner(pokemon)) !== 0
    return withSingleTarget(compileEffectTarget(target, scope, hasReplacement), (game, pokemon) => {
      const owner = getPokemonOwner(pokemon)
      const newActive = ask(game, owner, QuestionKind.Pokemon, game.getBenchMask(owner))
      if (newActive === NONE) return WAIT
      switchActive(game, newActive, 'effect')
      return NEXT
    })
  },

  removeFromPlay: ({ target, to }, scope) =>
    forEachTarget(compileEffectTarget(target, scope), (game, pokemon, context) =>
      removeFromPlay(game, pokemon, to, getSourceCard(context)),
    ),

  removeTools({ target, to, count }, scope) {
    const holders = compileEffectTarget(target, scope, hasTool)
    if (count === 'all') {
      return forEachTarget(holders, (game, pokemon, context) =>
        removeTools(game, pokemon, game.getTools(pokemon), to, getSourceCard(context)),
      )
    }
    return withSingleTarget(holders, (game, pokemon, context) => {
      const slot = askForCard(game, getController(context), getPokemonOwner(pokemon), game.getTools(pokemon))
      if (slot === NONE) return WAIT
      removeTools(game, pokemon, 1 << slot, to, getSourceCard(context))
      return NEXT
    })
  },

  evolveFromDeck({ target, cards }) {
    const getSlots = compileCardFilter(cards)
    const hasDeck: PokemonTest = (game, pokemon) => game.getDeck(getPokemonOwner(pokemon)) !== 0
    return forEachTarget(compileTarget(target, hasDeck), (game, pokemon, context) => {
      const owner = getPokemonOwner(pokemon)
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

  affectPokemon: ({ target, duration, passive }, scope) =>
    forEachTarget(compileEffectTarget(target, scope), compileLastingEffect(Anchor.Pokemon, duration, passive, scope)),

  affectSpot: ({ target, duration, passive }, scope) =>
    forEachTarget(compileTarget(target), compileLastingEffect(Anchor.Spot, duration, passive, scope)),

  affectGame({ duration, passive }, scope) {
    const addEffect = compileLastingEffect(Anchor.Player, duration, passive, scope)
    const affectGame: Instruction = (game, context) => {
      addEffect(game, getSelf(context), context)
      return NEXT
    }
    return { instructions: [affectGame], isUseful: ALWAYS }
  },
}
