import { grant, self, type Duration, type LastingStep, type Passive } from '../../language/index.ts'
import { NEXT, type Instruction, type PokemonTest } from '../compiled-card.ts'
import { getController, getSelf, getSourceCard, type Context } from '../context.ts'
import type { PokemonIndex } from '../observer.ts'
import { discardSurplusTool } from '../rules/board.ts'
import { addLastingEffect } from '../rules/lasting-effects.ts'
import { pickRandomIndex } from '../rules/luck.ts'
import { TURN_LIMIT } from '../rules/turns.ts'
import type { Game } from '../state/game.ts'
import { Anchor, createLastingEffect } from '../state/lasting-effect.ts'
import { ALWAYS, type CompileScope, type VerbCompilers } from './scope.ts'
import { compileEffectTarget, compileTarget, forEachTarget } from './targets.ts'

/** The first and last turn of each duration, counted from the turn in which the effect is created. */
const TURN_OFFSETS: Record<Duration, readonly [number, number]> = {
  thisTurn: [0, 0],
  opponentNextTurn: [1, 1],
  throughOpponentNextTurn: [0, 1],
  ownNextTurn: [2, 2],
  whileActive: [0, TURN_LIMIT],
}

/** No card has more attacks. */
const ATTACK_INDICES = [0, 1, 2, 3]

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

export const LASTING_VERBS: VerbCompilers<LastingStep> = {
  affectPokemon({ target, duration, passive }, scope) {
    const addEffect = compileLastingEffect(Anchor.Pokemon, duration, passive, scope)
    const removesAbility = passive.kind === 'modifier' && passive.stat === 'noAbilities'
    return forEachTarget(compileEffectTarget(target, scope), (game, pokemon, context) => {
      addEffect(game, pokemon, context)
      if (removesAbility) discardSurplusTool(game, pokemon, getSourceCard(context))
    })
  },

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

  disableRandomAttack({ target, duration }, scope) {
    const addEffects = ATTACK_INDICES.map((attackIndex) =>
      compileLastingEffect(Anchor.Pokemon, duration, grant(self, 'attackDisabled', { attackIndex }), scope),
    )
    const hasAttack: PokemonTest = (game, pokemon) => game.getTopCard(pokemon).attacks.length > 0
    return forEachTarget(compileEffectTarget(target, scope, hasAttack), (game, pokemon, context) => {
      const attackIndex = pickRandomIndex(game, getController(context), game.getTopCard(pokemon).attacks.length)
      addEffects[attackIndex]!(game, pokemon, context)
    })
  },
}
