import { countBits, getLowestBit } from '../../engine/bits.ts'
import { getCardOwner, NONE, Stat } from '../../engine/indices.ts'
import { POINTS_TO_WIN } from '../../engine/rules/knock-outs.ts'
import { hasStat } from '../../engine/rules/passives.ts'
import { getDiscardHolder } from '../../engine/state/board-state.ts'
import type { Game } from '../../engine/state/game.ts'
import { Feature as ImportedFeature, HAND_FEATURE_OFFSET } from './feature-names.ts'
import { CERTAIN, scaleByChance } from './hand-odds.ts'
import type { FeatureInputs } from './network.ts'
import type { PokemonOutlook } from './pokemon-outlook.ts'
import type { Race } from './race.ts'
import type { SideOutlook } from './side-outlook.ts'
import type { Threat } from './threat.ts'

// V8 folds the fields of a module-private constant into optimised code, and does not fold those of an import.
const Feature = ImportedFeature

/** The potential from which a Pokémon counts in full as an answer to an opposing one. */
const SUFFICIENT_POTENTIAL = 60

/** Its points times the share of its HP that it has lost, in sixteenths. */
const measureProgress = ({ points, hp, maxHp }: PokemonOutlook) => ((16 * points * (maxHp - hp)) / maxHp) | 0

/** The least HP that the opponent must remove to take `neededPoints`, starting with the Active Pokémon. */
function measureHpToLose(side: SideOutlook, bench: number, neededPoints: number): number {
  let totalHp = side.active.hp
  let restBench = bench
  for (let restPoints = neededPoints - side.active.points; restPoints > 0 && restBench !== 0;) {
    // The owner promotes the Pokémon with the most HP for each point that it gives.
    let best = side.getOutlook(getLowestBit(restBench))
    for (let rest = restBench & (restBench - 1); rest !== 0; rest &= rest - 1) {
      const other = side.getOutlook(getLowestBit(rest))
      if (other.hp * best.points > best.hp * other.points) best = other
    }
    totalHp += best.hp
    restPoints -= best.points
    restBench &= ~(1 << best.pokemon)
  }
  return totalHp
}

export function writePlayerFeatures(features: FeatureInputs, game: Game, side: SideOutlook): void {
  const { player } = side
  const benchCount = countBits(game.getBenchMask(player))
  features.set(Feature.hasOnePoint, game.getPoints(player) === 1 ? 1 : 0)
  features.set(Feature.hasTwoPoints, game.getPoints(player) === 2 ? 1 : 0)
  features.set(Feature.hasEmptyBench, benchCount === 0 ? 1 : 0)
  features.set(Feature.benchCount, benchCount)
  features.set(
    Feature.discardedEnergy,
    side.deck.recyclesEnergy ? Math.min(3, game.getEnergyTotal(getDiscardHolder(player))) : 0,
  )
  features.set(Feature.ownsStadium, game.stadium !== NONE && getCardOwner(game.stadium) === player ? 1 : 0)
  features.set(Feature.itemLock, side.odds.canPlayItems ? 0 : 1)
  features.set(Feature.supporterLock, side.odds.canPlaySupporters ? 0 : 1)
}

export function writeHandFeatures(features: FeatureInputs, { odds, deck }: SideOutlook): void {
  const hasUnplayedAttacker = ((odds.knownSlots | odds.poolSlots) & deck.attackerSlots) !== 0
  features.set(Feature.attackersInHand, odds.countExpected(deck.attackerSlots))
  features.set(Feature.unplayedPower, hasUnplayedAttacker ? deck.topPower : 0)
  features.set(Feature.handSize, countBits(odds.knownSlots) + odds.unknownCount)
  features.set(Feature.deckSize, odds.poolSize - odds.unknownCount)
  for (let group = 0; group < odds.groupSlots.length; group++) {
    const slots = odds.groupSlots[group]!
    features.set(HAND_FEATURE_OFFSET + group, slots === 0 ? 0 : odds.countExpected(slots))
  }
}

export function writeActiveFeatures(features: FeatureInputs, game: Game, side: SideOutlook): void {
  const { active, reserve } = side
  const isDecisive = active.points + game.getPoints(side.player ^ 1) >= POINTS_TO_WIN
  const missingEnergy = Math.max(active.missingEnergy, reserve?.missingEnergy ?? 0)
  features.set(Feature.activeHp, active.hp)
  features.set(Feature.activeDamageTaken, active.maxHp - active.hp)
  features.set(Feature.activeIsEx, active.points > 1 ? 1 : 0)
  features.set(Feature.activeIsMega, active.points > 2 ? 1 : 0)
  features.set(Feature.activeIsDecisive, isDecisive ? 1 : 0)
  features.set(Feature.activeProgress, measureProgress(active))
  features.set(Feature.activeEnergy, active.usefulEnergy)
  features.set(Feature.activeMissingEnergy, active.missingEnergy)
  features.set(Feature.activePotential, active.potential)
  features.set(Feature.activeDamageInTwo, active.damageByTurns[2]!)
  features.set(Feature.activeEffectWorth, active.nextAttack?.effectWorth ?? 0)
  features.set(Feature.activeEnergyLoss, active.nextAttack?.energyLoss ?? 0)
  features.set(Feature.activeAttackDenial, active.nextAttack?.denial ?? 0)
  features.set(Feature.activeCharge, Math.min(active.nextAttack?.charge ?? 0, 10 * missingEnergy))
  features.set(Feature.activeEvolutionChance, active.evolutionChance)
  features.set(Feature.activeHpGain, active.expectedHpGain)
  features.set(Feature.activeHasTool, (side.servedMask >> active.pokemon) & 1)
  features.set(Feature.activeSupport, side.activeSupport)
  features.set(Feature.activeCounterDamage, side.counterDamage)
  features.set(Feature.activeConditionDamage, side.conditionDamage)
  features.set(Feature.retreatShortfall, Math.max(0, side.retreatCost - active.energy))
}

export function writeReserveFeatures(features: FeatureInputs, { reserve, servedMask }: SideOutlook): void {
  features.set(Feature.reserveHp, reserve?.hp ?? 0)
  features.set(Feature.reservePotential, reserve?.potential ?? 0)
  features.set(Feature.reserveDamageInOne, reserve?.damageByTurns[1] ?? 0)
  features.set(Feature.reserveDamageInTwo, reserve?.damageByTurns[2] ?? 0)
  features.set(Feature.reserveHasTool, reserve === null ? 0 : (servedMask >> reserve.pokemon) & 1)
}

export function writeBenchFeatures(features: FeatureInputs, game: Game, side: SideOutlook): void {
  const bench = game.getBenchMask(side.player)
  let hp = 0
  let extraPoints = 0
  let energy = 0
  let hpGain = 0
  let retreatShortfall = 0
  let progress = 0
  let damagedCount = 0
  for (let rest = bench; rest !== 0; rest &= rest - 1) {
    const outlook = side.getOutlook(getLowestBit(rest))
    hp += outlook.hp
    extraPoints += outlook.points - 1
    energy += outlook.usefulEnergy
    hpGain += outlook.expectedHpGain
    retreatShortfall += Math.max(0, outlook.card.retreatCost - outlook.energy)
    if (outlook.hp === outlook.maxHp) continue
    progress += measureProgress(outlook)
    damagedCount++
  }
  features.set(Feature.benchHp, hp)
  features.set(Feature.benchExtraPoints, extraPoints)
  features.set(Feature.benchEnergy, energy)
  features.set(Feature.benchHpGain, hpGain)
  features.set(Feature.benchRetreatShortfall, retreatShortfall)
  features.set(Feature.benchProgress, progress)
  features.set(Feature.benchDamagedCount, damagedCount)
  features.set(Feature.hpToLose, measureHpToLose(side, bench, POINTS_TO_WIN - game.getPoints(side.player ^ 1)))
}

export function writeTeamFeatures(features: FeatureInputs, game: Game, side: SideOutlook, other: SideOutlook): void {
  const { active, reserve } = other
  const { weaknessMask } = (reserve !== null && reserve.potential > active.potential ? reserve : active).card
  let spareEnergy = 0
  let stageCount = 0
  let bestDamageInTwo = 0
  let durablePower = 0
  let expectedSupport = 0
  let weaknessPower = 0
  let blockedPower = 0
  let unblockedPower = 0
  for (let rest = game.getPokemonMask(side.player); rest !== 0; rest &= rest - 1) {
    const outlook = side.getOutlook(getLowestBit(rest))
    spareEnergy += Math.min(3, outlook.energy - outlook.usefulEnergy)
    stageCount += outlook.card.stage
    bestDamageInTwo = Math.max(bestDamageInTwo, outlook.damageByTurns[2]!)
    durablePower += (outlook.potential * (outlook.hp + outlook.expectedHpGain)) >> 7
    expectedSupport += outlook.expectedSupport
    if (other.blocker !== NONE) {
      if (hasStat(game, other.blocker, Stat.damagePrevented, outlook.pokemon)) blockedPower += outlook.potential
      else unblockedPower = Math.max(unblockedPower, Math.min(SUFFICIENT_POTENTIAL, outlook.potential))
    }
    if ((outlook.card.typeMask & weaknessMask) !== 0) weaknessPower += Math.min(SUFFICIENT_POTENTIAL, outlook.potential)
  }
  features.set(Feature.spareEnergy, spareEnergy)
  features.set(Feature.stageCount, stageCount)
  features.set(Feature.bestDamageInTwo, bestDamageInTwo)
  features.set(Feature.durablePower, durablePower)
  features.set(Feature.expectedSupport, expectedSupport)
  features.set(Feature.weaknessPower, weaknessPower)
  features.set(Feature.blockedPower, blockedPower)
  features.set(Feature.unblockedPower, unblockedPower)
  features.set(Feature.playableEvolutions, side.odds.countExpected(side.evolutionSlots))
  features.set(Feature.benchSupport, side.benchSupport)
  features.set(Feature.idleSupport, side.idleSupport)
  features.set(Feature.supportDamage, side.supportDamage)
  features.set(Feature.supportHealing, side.supportHealing)
  features.set(Feature.supportCharge, side.supportCharge)
  features.set(Feature.supportDraw, side.supportDraw)
}

/** `threat` is against `defender`, and `counterThreat` is the other player's. */
export function writeThreatFeatures(
  features: FeatureInputs,
  threat: Threat,
  counterThreat: Threat,
  defender: PokemonOutlook,
): void {
  const survivalChance = CERTAIN - counterThreat.knockOutChance
  features.set(Feature.attackDenial, CERTAIN - threat.attackChance)
  features.set(Feature.activeDamage, threat.activeDamage)
  features.set(Feature.bestDamage, Math.min(threat.bestDamage, defender.hp))
  features.set(Feature.damageShare, Math.min(16, ((16 * threat.bestDamage) / defender.hp) | 0) * defender.points)
  features.set(Feature.activeKnockOutChance, threat.activeKnockOutChance)
  features.set(Feature.knockOutChance, threat.knockOutChance)
  features.set(Feature.knockOutPoints, threat.knockOutChance * defender.points)
  features.set(Feature.knockOutPotential, scaleByChance(defender.potential, threat.knockOutChance))
  features.set(Feature.benchTargetPoints, threat.benchTargetPoints)
  features.set(Feature.winChance, threat.winChance)
  features.set(Feature.survivingKnockOutPoints, scaleByChance(threat.knockOutChance * defender.points, survivalChance))
  const winChance = scaleByChance(threat.winChance, Math.max(survivalChance, threat.benchKnockOutChance))
  features.set(Feature.survivingWinChance, scaleByChance(winChance, CERTAIN - counterThreat.winChance))
  features.set(
    Feature.revengePoints,
    scaleByChance(threat.benchKnockOutChance * defender.points, counterThreat.knockOutChance),
  )
}

export function writeRaceFeatures(features: FeatureInputs, race: Race, player: number): void {
  features.set(Feature.raceScore, race.getScore(player))
  features.set(Feature.raceWin, race.winner === player ? race.spareTurnCount + 4 : 0)
}
