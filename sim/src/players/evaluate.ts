import { countBits, getLowestBit } from '../engine/bits.ts'
import { compileCardFilter } from '../engine/compile/card-filters.ts'
import { createContext } from '../engine/context.ts'
import { getCardOwner, getPokemonOwner, NONE, toCardIndex } from '../engine/indices.ts'
import { Outcome, type PokemonIndex } from '../engine/observer.ts'
import { countMissingEnergy } from '../engine/rules/energy.ts'
import { getMaxHp } from '../engine/rules/pokemon-stats.ts'
import { getDiscardHolder } from '../engine/state/board-state.ts'
import { Phase, PokemonFlag } from '../engine/state/flags.ts'
import type { Game } from '../engine/state/game.ts'
import type { CardProfile } from './card-profiles.ts'
import { estimateBaseDamage, evaluateExchange } from './threats.ts'
import { READINESS, WEIGHTS } from './weights.ts'

const getPokemonSlots = compileCardFilter({ kind: 'pokemon' })

function getReadiness(missingCount: number): number {
  return READINESS[Math.min(missingCount, READINESS.length - 1)]!
}

/** The damage of the best attack that `pokemon` is working towards, discounted by the Energy that it lacks. */
function measurePower(game: Game, profile: CardProfile, pokemon: PokemonIndex): number {
  let bestPower = 0
  for (const attackProfile of profile.attacks) {
    const { cost, steps } = attackProfile.attack
    const power = estimateBaseDamage(game, attackProfile, pokemon) + (steps.length > 0 ? WEIGHTS.attackEffect : 0)
    bestPower = Math.max(bestPower, power * getReadiness(countMissingEnergy(game, pokemon, cost)))
  }
  for (const { cost, power } of profile.evolutionGoals) {
    if (power > bestPower)
      bestPower = Math.max(bestPower, power * getReadiness(countMissingEnergy(game, pokemon, cost)))
  }
  return bestPower | 0
}

function evaluateTools(game: Game, profiles: readonly CardProfile[], pokemon: PokemonIndex): number {
  const owner = getPokemonOwner(pokemon)
  let value = 0
  for (let rest = game.getTools(pokemon); rest !== 0; rest &= rest - 1) {
    const tool = toCardIndex(owner, getLowestBit(rest))
    if (!profiles[tool]!.selectServedHolder?.(game, createContext(tool, pokemon, pokemon))) continue
    value += WEIGHTS.servedTool + (pokemon === game.getActive(owner) ? WEIGHTS.activeTool : 0)
  }
  return value
}

function evaluateMaterial(game: Game, pokemon: PokemonIndex): number {
  const card = game.getTopCard(pokemon)
  const maxHp = getMaxHp(game, pokemon)
  const damage = game.getDamage(pokemon)
  return (
    WEIGHTS.remainingHp * (maxHp - damage) -
    (((WEIGHTS.knockOutProgress * card.points * damage) / maxHp) | 0) +
    WEIGHTS.energy * game.getEnergyTotal(pokemon) +
    WEIGHTS.stage * card.stage +
    (card.hasAbility ? WEIGHTS.ability : 0)
  )
}

function evaluateSide(game: Game, profiles: readonly CardProfile[], player: number): number {
  let value = WEIGHTS.point * game.getPoints(player)
  let bestPower = 0
  for (let rest = game.getPokemonMask(player); rest !== 0; rest &= rest - 1) {
    const pokemon = getLowestBit(rest)
    const power = measurePower(game, profiles[game.getTopCardIndex(pokemon)]!, pokemon)
    bestPower = Math.max(bestPower, power)
    value +=
      evaluateMaterial(game, pokemon) + evaluateTools(game, profiles, pokemon) + WEIGHTS.otherAttackerPower * power
  }
  value += (WEIGHTS.mainAttackerPower - WEIGHTS.otherAttackerPower) * bestPower
  value += WEIGHTS.trainerInHand * countBits(game.getHand(player))
  value -=
    WEIGHTS.damagingCondition *
    countBits(game.getFlags(game.getActive(player)) & (PokemonFlag.Poisoned | PokemonFlag.Burned))
  if (game.getBenchMask(player) === 0) value -= WEIGHTS.emptyBench
  if (game.stadium !== NONE && getCardOwner(game.stadium) === player) value += WEIGHTS.ownStadium
  return value
}

/** Scores a state with no open question for `player`. Of the opponent's hand it reads only the size. */
export function evaluateGame(game: Game, profiles: readonly CardProfile[], player: number): number {
  if (game.phase === Phase.Over) {
    if (game.outcome === Outcome.Tie) return 0
    return game.outcome === player ? WEIGHTS.win : -WEIGHTS.win
  }
  const pokemonInHandCount = countBits(game.getHand(player) & getPokemonSlots(game, player))
  const exchange = evaluateExchange(game, profiles)
  return (
    evaluateSide(game, profiles, player) -
    evaluateSide(game, profiles, player ^ 1) +
    (WEIGHTS.pokemonInHand - WEIGHTS.trainerInHand) * pokemonInHandCount +
    WEIGHTS.discardedEnergy * game.getEnergyTotal(getDiscardHolder(player)) +
    (game.turnPlayer === player ? exchange : -exchange)
  )
}
