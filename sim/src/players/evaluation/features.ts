import { countBits, getLowestBit } from '../../engine/bits.ts'
import { getCardOwner, NONE, Stat } from '../../engine/indices.ts'
import { POINTS_TO_WIN } from '../../engine/rules/knock-outs.ts'
import { hasStat } from '../../engine/rules/passives.ts'
import { getDiscardHolder } from '../../engine/state/board-state.ts'
import { ALL_DECK_SLOTS } from '../../engine/state/card-table.ts'
import type { Game } from '../../engine/state/game.ts'
import { BENCH_SIZE } from '../../language/index.ts'
import { Role } from '../profiles/card-profile.ts'
import { HAND_GROUPS, type DeckProfile } from '../profiles/deck-profile.ts'
import { Feature as ImportedFeature, HAND_GROUP_OFFSET, SIDE_FEATURE_COUNT } from './feature-names.ts'
import { ALL_SLOTS, CERTAIN, Lock, scaleByChance } from './hand-odds.ts'
import { boardFeatures, setFeature } from './network.ts'
import { NO_OUTLOOK } from './outlook-cache.ts'
import type { PokemonOutlook } from './pokemon-outlook.ts'
import type { RaceSide } from './race.ts'
import type { SideOutlook } from './side-outlook.ts'
import type { Threat } from './threat.ts'

// V8 folds the fields of a module-private constant into optimised code, and does not fold those of an import.
const Feature = ImportedFeature
const features = boardFeatures

/** The potential from which a Pokémon counts in full as an answer to an opposing one. */
const SUFFICIENT_POTENTIAL = 60
/** Stands for the HP to lose when two knock-outs cannot end the game. */
const SAFE_HP = 400
/** The most damage that the Trainers of one turn typically heal. */
const MAX_HEALING = 60

/** Its points times the share of its HP that it has lost, in sixteenths. */
const measureProgress = ({ points, hp, maxHp }: PokemonOutlook) => ((16 * points * (maxHp - hp)) / maxHp) | 0

export function writePlayerFeatures(game: Game, side: SideOutlook): void {
  const { player } = side
  const benchCount = countBits(game.getBenchMask(player))
  features[Feature.hasOnePoint] = side.points === 1 ? 1 : 0
  features[Feature.hasTwoPoints] = side.points === 2 ? 1 : 0
  features[Feature.hasEmptyBench] = benchCount === 0 ? 1 : 0
  features[Feature.hasFullBench] = benchCount === BENCH_SIZE ? 1 : 0
  features[Feature.benchCount] = benchCount
  features[Feature.discardedEnergy] = side.deck.recyclesEnergy
    ? Math.min(3, game.getEnergyTotal(getDiscardHolder(player)))
    : 0
  features[Feature.ownsStadium] = game.stadium !== NONE && getCardOwner(game.stadium) === player ? 1 : 0
  features[Feature.itemLock] = side.odds.isLocked(Lock.Items) ? 1 : 0
  features[Feature.supporterLock] = side.odds.isLocked(Lock.Supporters) ? 1 : 0
}

export function writeActiveFeatures(side: SideOutlook, other: SideOutlook): void {
  const { active, reserve } = side
  const attack = active.nextAttack
  const isDecisive = active.points + other.points >= POINTS_TO_WIN
  const missingEnergy = Math.max(active.missingEnergy, reserve.missingEnergy)
  features[Feature.activeHp] = active.hp
  features[Feature.activeDamageTaken] = active.maxHp - active.hp
  features[Feature.activeIsEx] = active.points > 1 ? 1 : 0
  features[Feature.activeIsMega] = active.points > 2 ? 1 : 0
  features[Feature.activeIsDecisive] = isDecisive ? 1 : 0
  features[Feature.activeProgress] = measureProgress(active)
  features[Feature.activeEnergy] = active.usefulEnergy
  features[Feature.activeMissingEnergy] = active.missingEnergy
  features[Feature.activePotential] = active.potential
  features[Feature.activeDamageInTwo] = active.damageByTurns[2]!
  features[Feature.activeDamageInFour] = active.damageByTurns[4]!
  features[Feature.activeEffectWorth] = attack === null ? 0 : attack.effectWorth
  features[Feature.activeAttackDenial] = attack === null ? 0 : attack.denial
  features[Feature.activeCharge] = Math.min(attack === null ? 0 : attack.charge, 10 * missingEnergy)
  features[Feature.activeEvolutionChance] = active.evolutionChance
  features[Feature.activeHpGain] = active.expectedHpGain
  features[Feature.activeHasTool] = (side.servedMask >> active.pokemon) & 1
  features[Feature.activeSupport] = side.activeSupport
  features[Feature.activeCounterDamage] = side.counterDamage
  features[Feature.activeConditionDamage] = side.conditionDamage
  features[Feature.retreatShortfall] = Math.max(0, side.retreatCost - active.energy)
}

export function writeReserveFeatures({ reserve, servedMask }: SideOutlook): void {
  features[Feature.reserveHp] = reserve.hp
  features[Feature.reservePoints] = reserve.points
  features[Feature.reservePotential] = reserve.potential
  features[Feature.reserveEnergy] = reserve.usefulEnergy
  features[Feature.reserveDamageNow] = reserve.damageByTurns[0]!
  features[Feature.reserveDamageInOne] = reserve.damageByTurns[1]!
  features[Feature.reserveDamageInTwo] = reserve.damageByTurns[2]!
  features[Feature.reserveHasTool] = reserve === NO_OUTLOOK ? 0 : (servedMask >> reserve.pokemon) & 1
}

export function writeBenchFeatures(side: SideOutlook, other: SideOutlook): void {
  const { active } = side
  const neededPoints = POINTS_TO_WIN - other.points
  let hp = 0
  let extraPoints = 0
  let energy = 0
  let hpGain = 0
  let retreatShortfall = 0
  let progress = 0
  let power = 0
  /** Of the sturdiest Benched Pokémon whose knock-out would not lose the game. */
  let expendableHp = 0
  /** The least HP that the opponent must remove to win, if they can pick a target on the Bench. */
  let leastHpToLose = active.points >= neededPoints ? active.hp : SAFE_HP
  for (let outlook = side.active.next; outlook !== NO_OUTLOOK; outlook = outlook.next) {
    hp += outlook.hp
    extraPoints += outlook.points - 1
    energy += outlook.usefulEnergy
    hpGain += outlook.expectedHpGain
    retreatShortfall += outlook.retreatShortfall
    power = Math.max(power, (outlook.damageByTurns[1]! * outlook.hp) >> 7)
    if (outlook.hp < outlook.maxHp) progress += measureProgress(outlook)
    if (outlook.points >= neededPoints) leastHpToLose = Math.min(leastHpToLose, outlook.hp)
    else {
      expendableHp = Math.max(expendableHp, outlook.hp)
      if (outlook.points + active.points >= neededPoints)
        leastHpToLose = Math.min(leastHpToLose, outlook.hp + active.hp)
    }
  }
  features[Feature.benchHp] = hp
  features[Feature.benchExtraPoints] = extraPoints
  features[Feature.benchEnergy] = energy
  features[Feature.benchHpGain] = hpGain
  features[Feature.benchRetreatShortfall] = retreatShortfall
  features[Feature.benchProgress] = progress
  features[Feature.benchPower] = power
  features[Feature.expendableHp] = expendableHp
  features[Feature.leastHpToLose] = leastHpToLose
}

export function writeTeamFeatures(game: Game, side: SideOutlook, other: SideOutlook): void {
  let stageCount = 0
  let totalPotential = 0
  let totalDamageInFour = 0
  let highestDamageTaken = 0
  let durablePower = 0
  let expectedSupport = 0
  let blockedPower = 0
  let unblockedPower = 0
  for (let outlook = side.active; outlook !== NO_OUTLOOK; outlook = outlook.next) {
    stageCount += outlook.stage
    totalPotential += outlook.potential
    totalDamageInFour += outlook.damageByTurns[4]!
    highestDamageTaken = Math.max(highestDamageTaken, outlook.maxHp - outlook.hp)
    durablePower += (outlook.potential * (outlook.hp + outlook.expectedHpGain)) >> 7
    expectedSupport += outlook.expectedSupport
    if (other.blocker !== NONE) {
      if (hasStat(game, other.blocker, Stat.damagePrevented, outlook.pokemon)) blockedPower += outlook.potential
      else unblockedPower = Math.max(unblockedPower, Math.min(SUFFICIENT_POTENTIAL, outlook.potential))
    }
  }
  features[Feature.stageCount] = stageCount
  features[Feature.totalPotential] = totalPotential
  features[Feature.totalDamageInFour] = totalDamageInFour
  features[Feature.healableDamage] = scaleByChance(
    Math.min(MAX_HEALING, highestDamageTaken),
    side.odds.getChance(side.odds.groupSlots[Role.Healing]!, 0),
  )
  features[Feature.durablePower] = durablePower
  features[Feature.expectedSupport] = expectedSupport
  features[Feature.blockedPower] = blockedPower
  features[Feature.unblockedPower] = unblockedPower
  features[Feature.playableEvolutions] = side.odds.countExpected(side.evolutionSlots)
  features[Feature.unseenEvolutions] = countBits(side.lineSlots & side.odds.poolSlots)
  features[Feature.benchSupport] = side.benchSupport
  features[Feature.idleSupport] = side.idleSupport
  features[Feature.supportDamage] = side.supportDamage
  features[Feature.supportHealing] = side.supportHealing
  features[Feature.supportCharge] = side.supportCharge
  features[Feature.supportDraw] = side.supportDraw
}

/** `threat` is against `defender`, and `counterThreat` is the other player's. */
export function writeThreatFeatures(threat: Threat, counterThreat: Threat, defender: PokemonOutlook): void {
  const survivalChance = CERTAIN - counterThreat.knockOutChance
  features[Feature.attackDenial] = CERTAIN - threat.attackChance
  features[Feature.activeDamage] = threat.activeDamage
  features[Feature.bestDamage] = Math.min(threat.bestDamage, defender.hp)
  features[Feature.activeKnockOutChance] = threat.activeKnockOutChance
  features[Feature.knockOutChance] = threat.knockOutChance
  features[Feature.knockOutPoints] = threat.knockOutChance * defender.points
  features[Feature.knockOutPotential] = scaleByChance(defender.potential, threat.knockOutChance)
  features[Feature.knockOutHp] = scaleByChance(defender.hp, threat.knockOutChance)
  features[Feature.knockOutEnergy] = scaleByChance(8 * defender.usefulEnergy, threat.knockOutChance)
  features[Feature.survivingEnergy] = (defender.usefulEnergy * threat.survivingHp) >> 2
  features[Feature.benchTargetPoints] = threat.benchTargetPoints
  features[Feature.laterGustChance] = threat.laterGustChance
  features[Feature.gustPressure] = threat.gustPressure
  features[Feature.snipePressure] = threat.snipePressure
  features[Feature.winChance] = threat.winChance
  features[Feature.survivingKnockOutPoints] = scaleByChance(threat.knockOutChance * defender.points, survivalChance)
  const winChance = scaleByChance(threat.winChance, Math.max(survivalChance, threat.benchKnockOutChance))
  features[Feature.survivingWinChance] = scaleByChance(winChance, CERTAIN - counterThreat.winChance)
  features[Feature.revengePoints] = scaleByChance(
    threat.benchKnockOutChance * defender.points,
    counterThreat.knockOutChance,
  )
}

export function writeRaceFeatures({ score, spareTurnCount, active }: RaceSide): void {
  features[Feature.raceScore] = score
  features[Feature.raceWin] = spareTurnCount === NONE ? 0 : spareTurnCount + 4
  features[Feature.raceHp] = Math.max(0, active.raceHp)
}

/** Of the `HAND_GROUPS`, it sets only those that the latest update of `odds` may have changed. */
export function setHandFeatures(side: number, { odds, deck }: SideOutlook): void {
  const first = side * SIDE_FEATURE_COUNT
  const hasUnplayedAttacker = ((odds.knownSlots | odds.poolSlots) & deck.attackerSlots) !== 0
  setFeature(first + Feature.attackersInHand, odds.countExpected(deck.attackerSlots))
  setFeature(first + Feature.unplayedPower, hasUnplayedAttacker ? deck.topPower : 0)
  setFeature(first + Feature.handSize, countBits(odds.knownSlots) + odds.unknownCount)
  setFeature(first + Feature.deckSize, odds.poolSize - odds.unknownCount)
  for (let rest = findChangedGroups(deck, odds.changedSlots); rest !== 0; rest &= rest - 1) {
    const group = getLowestBit(rest)
    setFeature(first + HAND_GROUP_OFFSET + group, odds.countExpected(odds.groupSlots[group]!))
  }
}

/** Returns a mask of `HAND_GROUPS`. */
function findChangedGroups({ groupsBySlot }: DeckProfile, changedSlots: number): number {
  if (changedSlots === ALL_SLOTS) return (1 << HAND_GROUPS.length) - 1
  let groups = 0
  for (let rest = changedSlots & ALL_DECK_SLOTS; rest !== 0; rest &= rest - 1)
    groups |= 1 << groupsBySlot[getLowestBit(rest)]!
  return groups
}
