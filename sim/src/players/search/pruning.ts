import { ActionKind, getActionCard, getActionKind, getActionTarget, type Action } from '../../engine/actions.ts'
import { getLowestBit } from '../../engine/bits.ts'
import { CardKind } from '../../engine/compiled-card.ts'
import { createContext } from '../../engine/context.ts'
import { NONE, Stat } from '../../engine/indices.ts'
import type { PokemonIndex } from '../../engine/observer.ts'
import { applyWeakness } from '../../engine/rules/damage.ts'
import { countMissingEnergy } from '../../engine/rules/energy.ts'
import { hasStat } from '../../engine/rules/passives.ts'
import { getRetreatCost } from '../../engine/rules/pokemon-stats.ts'
import { ALL_CONDITIONS } from '../../engine/state/flags.ts'
import type { Game } from '../../engine/state/game.ts'
import type { DeckCardProfile } from '../profiles/deck-profile.ts'

/** Whether a Benched Pokémon with a lower index is the same in every respect. */
function hasEarlierTwin(game: Game, pokemon: PokemonIndex): boolean {
  const card = game.getTopCard(pokemon)
  for (let rest = game.getBenchMask(game.turnPlayer) & ((1 << pokemon) - 1); rest !== 0; rest &= rest - 1) {
    const other = getLowestBit(rest)
    const isTwin =
      game.getTopCard(other) === card &&
      game.getEnergyTotal(other) === game.getEnergyTotal(pokemon) &&
      game.getEnergyTypeMask(other) === game.getEnergyTypeMask(pokemon) &&
      game.getDamage(other) === game.getDamage(pokemon) &&
      game.getTools(other) === game.getTools(pokemon)
    if (isTwin) return true
  }
  return false
}

/** Roughly what `pokemon` can do from the Active Spot this turn, in damage. */
function estimateActivePower(game: Game, profiles: readonly DeckCardProfile[], pokemon: PokemonIndex): number {
  const card = game.getTopCardIndex(pokemon)
  const { card: profile, chargeLimit } = profiles[card]!
  const defender = game.getActive(game.turnPlayer ^ 1)
  const isActive = pokemon === game.getActive(game.turnPlayer)
  const energyCount = (game.zoneEnergy === NONE ? 0 : 1) + (isActive ? 0 : chargeLimit)
  let power = 0
  for (let index = 0; index < profile.attacks.length; index++) {
    const attack = profile.attacks[index]!
    if (countMissingEnergy(game, pokemon, attack.cost) > energyCount) continue
    if (hasStat(game, pokemon, Stat.cannotAttack, pokemon, attack.nameId)) continue
    const damage = attack.getDamage?.(game, createContext(card, pokemon, pokemon)) ?? attack.damage + attack.deviation
    const isHarmless = damage === 0 || hasStat(game, defender, Stat.damagePrevented, pokemon)
    const totalDamage = isHarmless ? 0 : applyWeakness(game, pokemon, defender, damage)
    power = Math.max(power, totalDamage + (isActive ? 0 : Math.max(0, attack.effectWorth)))
  }
  return power + (profile.needsActiveSpot && !isActive ? (profile.support?.worth ?? 0) : 0)
}

function isPlausibleRetreat(game: Game, profiles: readonly DeckCardProfile[], newActive: PokemonIndex): boolean {
  const active = game.getActive(game.turnPlayer)
  if (game.hasAnyFlag(active, ALL_CONDITIONS)) return true
  const activePower = estimateActivePower(game, profiles, active)
  const newPower = estimateActivePower(game, profiles, newActive)
  if (newPower !== activePower) return newPower > activePower
  return newPower === 0 ? getRetreatCost(game, active) === 0 : game.getDamage(active) > 0
}

/** False for an action that is not worth scoring. `isActiveAtRisk` is whether the opponent threatens a knock-out. */
export function isPlausibleAction(
  game: Game,
  profiles: readonly DeckCardProfile[],
  action: Action,
  isActiveAtRisk: boolean,
): boolean {
  const target = getActionTarget(action)
  const isActive = target === game.getActive(game.turnPlayer)
  switch (getActionKind(action)) {
    case ActionKind.Retreat:
      return !hasEarlierTwin(game, target) && (isActiveAtRisk || isPlausibleRetreat(game, profiles, target))
    case ActionKind.AttachEnergy:
      if (isActive) return true
      return (
        game.getEnergyTotal(target) < profiles[game.getTopCardIndex(target)]!.attachmentLimit &&
        !hasEarlierTwin(game, target)
      )
    case ActionKind.UseAbility:
      return isActive || game.getTopCard(target).kind !== CardKind.Fossil || game.getDamage(target) > 0
    case ActionKind.PlayCard: {
      const card = getActionCard(action)
      if (game.cards[card]!.kind !== CardKind.Tool) return true
      if (!isActive && hasEarlierTwin(game, target)) return false
      const isServed = profiles[card]!.card.selectServedHolder?.(game, createContext(card, target, target)) !== 0
      // Some attacks count Tools.
      return isServed || profiles[game.getTopCardIndex(game.getActive(game.turnPlayer))]!.hasVariableDamage
    }
    default:
      return true
  }
}
