import { ActionKind, getActionCard, getActionKind, getActionTarget, type Action } from '../../engine/actions.ts'
import { countBits, getLowestBit, hasBit } from '../../engine/bits.ts'
import { CardKind } from '../../engine/compiled-card.ts'
import { createContext } from '../../engine/context.ts'
import { GameEvent, NONE, Stat } from '../../engine/indices.ts'
import type { CardIndex, PokemonIndex } from '../../engine/observer.ts'
import { applyWeakness } from '../../engine/rules/damage.ts'
import { countMissingEnergy } from '../../engine/rules/energy.ts'
import { POINTS_TO_WIN } from '../../engine/rules/knock-outs.ts'
import { hasStat } from '../../engine/rules/passives.ts'
import { getRemainingHp, getRetreatCost } from '../../engine/rules/pokemon-stats.ts'
import { ALL_CONDITIONS } from '../../engine/state/flags.ts'
import type { Game } from '../../engine/state/game.ts'
import { BENCH_SIZE } from '../../language/index.ts'
import { Role } from '../profiles/card-profile.ts'
import { getDeckProfile, type DeckCardProfile } from '../profiles/deck-profile.ts'

/** What Abilities, Weakness and further Energy may add to a rough estimate of damage. */
const UNSEEN_DAMAGE = 40
/** Energy is not tried on a Benched Pokémon whose priority is below this share of another's. */
const MIN_PRIORITY_SHARE = 0.6
const OPENING_TURN_COUNT = 4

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

/** The highest damage of the attacks that `pokemon` can pay for with `energyCount` more Energy, or `NONE`. */
function estimateDamage(
  game: Game,
  { card: profile }: DeckCardProfile,
  pokemon: PokemonIndex,
  energyCount: number,
  effectShare: number,
): number {
  const defender = game.getActive(game.turnPlayer ^ 1)
  const context = createContext(game.getTopCardIndex(pokemon), pokemon, pokemon)
  let power = NONE
  for (let index = 0; index < profile.attacks.length; index++) {
    const attack = profile.attacks[index]!
    if (countMissingEnergy(game, pokemon, attack.cost) > energyCount) continue
    if (hasStat(game, pokemon, Stat.cannotAttack, pokemon, attack.nameId)) continue
    const damage = attack.getDamage?.(game, context) ?? attack.damage + attack.deviation
    const isHarmless = damage === 0 || hasStat(game, defender, Stat.damagePrevented, pokemon)
    const totalDamage = isHarmless ? 0 : applyWeakness(game, pokemon, defender, damage)
    power = Math.max(power, totalDamage + effectShare * Math.max(0, attack.effectWorth))
  }
  return power
}

/** Evolving a damaged Pokémon can hand the opponent more points. */
export function isSafeEvolution(game: Game, action: Action): boolean {
  const { kind, points } = game.cards[getActionCard(action)]!
  return kind === CardKind.Evolution && (points === 1 || game.getDamage(getActionTarget(action)) === 0)
}

/** Cheap rules that settle an action without scoring it. They rest on the scripts' traits, never on a card's name. */
export class ActionPruner {
  /** The Pokémon that a scored line has left at risk of a knock-out in the Active Spot. */
  riskMask = 0
  private readonly profiles: readonly DeckCardProfile[]

  constructor(profiles: readonly DeckCardProfile[]) {
    this.profiles = profiles
  }

  /** False for an action that is not worth scoring. For a retreat, `riskMask` must be current. */
  isPlausible(game: Game, action: Action): boolean {
    const target = getActionTarget(action)
    const isActive = target === game.getActive(game.turnPlayer)
    switch (getActionKind(action)) {
      case ActionKind.Retreat:
        return !hasEarlierTwin(game, target) && this.isPlausibleRetreat(game, target)
      case ActionKind.AttachEnergy:
        // An attachment to the Active Pokémon is a default action, and is scored only as a way to retreat.
        if (isActive) return game.getEnergyTotal(target) < getRetreatCost(game, target)
        return this.isPlausibleBenchAttachment(game, target)
      case ActionKind.UseAbility:
        return isActive || game.getTopCard(target).kind !== CardKind.Fossil || game.getDamage(target) > 0
      case ActionKind.PlayCard:
        return this.isPlausiblePlay(game, getActionCard(action), target)
      default:
        return true
    }
  }

  /** True for benching a Pokémon that the board needs, or that costs little and leaves room for another. */
  isObviousBenching(game: Game, card: CardIndex): boolean {
    const player = game.turnPlayer
    const profile = this.profiles[card]!
    if (profile.card.triggersWhenBenched) return false
    const benchCount = countBits(game.getBenchMask(player))
    const basicCount = countBits(game.getRevealedHand(player) & game.table.basicMasks[player]!)
    if (benchCount === 0 && basicCount <= 1) return true
    if (this.getProfile(game, game.getActive(player ^ 1)).card.countsPokemon) return false
    return (
      benchCount + basicCount <= BENCH_SIZE - (profile.evolutionSlots === 0 ? 1 : 0) &&
      (profile.evolutionSlots !== 0 || game.turn <= OPENING_TURN_COUNT)
    )
  }

  /** Whether an effect with the role `Boost`, `Gust` or `Repel` may turn this turn's attack into a knock-out. */
  mayEnableKnockOut(game: Game, role: number): boolean {
    const active = game.getActive(game.turnPlayer)
    const opponent = game.turnPlayer ^ 1
    const damage = estimateDamage(
      game,
      this.getProfile(game, active),
      active,
      this.countAvailableEnergy(game, active),
      0,
    )
    if (damage === NONE) return false
    if (role === Role.Boost) return getRemainingHp(game, game.getActive(opponent)) <= damage + 2 * UNSEEN_DAMAGE
    let weakCount = 0
    for (let rest = game.getBenchMask(opponent); rest !== 0; rest &= rest - 1) {
      if (damage === 0 || getRemainingHp(game, getLowestBit(rest)) <= damage + UNSEEN_DAMAGE) weakCount++
    }
    return role === Role.Gust ? weakCount > 0 : weakCount === countBits(game.getBenchMask(opponent))
  }

  /** True for an attack that is never worse than passing. */
  isHarmlessAttack(game: Game, action: Action): boolean {
    if (getActionKind(action) !== ActionKind.Attack) return false
    const mayBeCountered =
      game.mayHaveTrigger(GameEvent.damagedByAttack) || game.mayHaveTrigger(GameEvent.knockedOutByAttack)
    return !mayBeCountered && !this.profiles[getActionCard(action)]!.card.hasCostlyAttack
  }

  private getProfile(game: Game, pokemon: PokemonIndex): DeckCardProfile {
    return this.profiles[game.getTopCardIndex(pokemon)]!
  }

  private isPlausibleBenchAttachment(game: Game, pokemon: PokemonIndex): boolean {
    const priority = this.getAttachmentPriority(game, pokemon)
    if (priority === 0 || hasEarlierTwin(game, pokemon)) return false
    if (this.getProfile(game, pokemon).card.triggersOnAttachment) return true
    for (let rest = game.getBenchMask(game.turnPlayer) ^ (1 << pokemon); rest !== 0; rest &= rest - 1) {
      if (priority < MIN_PRIORITY_SHARE * this.getAttachmentPriority(game, getLowestBit(rest))) return false
    }
    return true
  }

  private getAttachmentPriority(game: Game, pokemon: PokemonIndex): number {
    const { attachmentLimit, topPower } = this.getProfile(game, pokemon)
    const energy = game.getEnergyTotal(pokemon)
    return energy < attachmentLimit
      ? topPower * (3 + energy) * (game.getTopCard(pokemon).hp + 100 - game.getDamage(pokemon))
      : 0
  }

  /** The Energy that `pokemon` may still get this turn, from the Energy Zone and from the cards at hand. */
  private countAvailableEnergy(game: Game, pokemon: PokemonIndex): number {
    const player = game.turnPlayer
    const { chargerSlots, chargeLimit } = this.getProfile(game, pokemon)
    const hasCharger = (chargerSlots & ~game.getDeck(player) & ~game.getDiscard(player)) !== 0
    return (game.zoneEnergy === NONE ? 0 : 1) + (hasCharger ? chargeLimit : 0)
  }

  private isPlausibleRetreat(game: Game, newActive: PokemonIndex): boolean {
    const active = game.getActive(game.turnPlayer)
    if (game.hasAnyFlag(active, ALL_CONDITIONS)) return true
    const profile = this.getProfile(game, newActive)
    const activePower = estimateDamage(game, this.getProfile(game, active), active, game.zoneEnergy === NONE ? 0 : 1, 0)
    const abilityPower = profile.card.needsActiveSpot ? (profile.card.support?.worth ?? 0) : 0
    const newPower =
      estimateDamage(game, profile, newActive, this.countAvailableEnergy(game, newActive), 1) + abilityPower
    const defenderHp = getRemainingHp(game, game.getActive(game.turnPlayer ^ 1))
    const isFree = getRetreatCost(game, active) === 0
    if (hasBit(this.riskMask, active)) {
      const isDecisive = game.getTopCard(active).points + game.getPoints(game.turnPlayer ^ 1) >= POINTS_TO_WIN
      return isDecisive || activePower < defenderHp || newPower >= defenderHp
    }
    if (activePower >= defenderHp) return isFree && newPower >= defenderHp
    return newPower > activePower || (newPower === activePower && (isFree || game.getDamage(active) > 0))
  }

  private isPlausiblePlay(game: Game, card: CardIndex, target: PokemonIndex): boolean {
    const { kind } = game.cards[card]!
    const { role, selectServedHolder, support } = this.profiles[card]!.card
    const active = game.getActive(game.turnPlayer)
    if (kind === CardKind.Tool) {
      if (target !== active && hasEarlierTwin(game, target)) return false
      const context = createContext(card, target, target)
      if (getDeckProfile(game.table.decks[game.turnPlayer]!).countsTools) return true
      if (selectServedHolder?.(game, context) === 0) return false
      if (target === active) return true
      // Other Tools can wait in the hand unless their Pokémon is a likely attacker.
      return support?.isEnabled
        ? support.isEnabled(game, context)
        : game.getEnergyTotal(target) > 0 || game.getTopCard(target).points > 1
    }
    if (kind !== CardKind.Item && kind !== CardKind.Supporter) return true
    if (role !== Role.Boost && role !== Role.Gust && role !== Role.Repel) return true
    const power = estimateDamage(
      game,
      this.getProfile(game, active),
      active,
      this.countAvailableEnergy(game, active),
      0,
    )
    return power !== NONE || (role !== Role.Boost && game.getEnergyTotal(game.getActive(game.turnPlayer ^ 1)) > 0)
  }
}
