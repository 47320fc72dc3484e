import type { Finding, Recommendation } from '@deck/domain/analyses'
import { groupBy, maxBy, uniqBy } from 'es-toolkit'
import { getMedianTurn, isReadyByTurn } from '../records/deck-profile.ts'
import { getFraction, sortDescending, toPercentage } from '../statistics.ts'
import { compareGames, splitGames, type RatedProfile } from './compare-games.ts'
import { createFinding, referToCards } from './create-finding.ts'
import { findThreat, type RatedMatchup } from './matchups.ts'

const MIN_STARTER_FREQUENCY = 0.1
const MIN_LIABILITY_SHARE = 0.4

function suggestStarter(profile: RatedProfile): Finding | undefined {
  const starters = Object.entries(groupBy(profile.games, (game) => game.starterId))
    .map(([cardId, games]) => ({ cardId, games }))
    .filter(({ games }) => games.length >= MIN_STARTER_FREQUENCY * profile.games.length)
  const ranked = sortDescending(starters, ({ games }) => getFraction(games, (game) => game.result === 'win'))
  const [best, worst] = [ranked[0], ranked.at(-1)]
  if (!best || !worst) return undefined
  const { effect, parameters } = compareGames(profile, best.games, worst.games)
  if (effect <= 0) return undefined
  return createFinding('tip_starter', {
    card: referToCards(best.cardId),
    other: referToCards(worst.cardId),
    ...parameters,
  })
}

function suggestEnergyPriority(profile: RatedProfile): Finding | undefined {
  const { mainAttack } = profile
  if (!mainAttack) return undefined
  const turn = mainAttack.medianReadyTurn
  const { effect, parameters } = splitGames(profile, (game) => isReadyByTurn(game, mainAttack, turn))
  if (effect <= 0) return undefined
  const card = referToCards(mainAttack.card.id)
  return createFinding('tip_energy_priority', { card, attack: mainAttack.attack.name, turn, ...parameters })
}

function suggestProtection({ cards, games }: RatedProfile): Finding | undefined {
  const losses = games.filter((game) => game.result === 'loss')
  const liabilities = cards
    .filter(({ card }) => card.isEx)
    .map(({ card }) => ({
      card,
      lossShare: getFraction(losses, (game) => game.knockOutsConceded.at(-1)?.cardId === card.id),
    }))
  const worst = maxBy(liabilities, ({ lossShare }) => lossShare)
  if (!worst || worst.lossShare < MIN_LIABILITY_SHARE) return undefined
  return createFinding('tip_protection', {
    card: referToCards(worst.card.id),
    points: worst.card.isMega ? 3 : 2,
    lossShare: toPercentage(worst.lossShare),
  })
}

/** Returns one tip for each opposing attacker, ordered by the number of matches that its deck costs. */
function listThreatTips(matchups: RatedMatchup[]): Finding[] {
  const ranked = sortDescending(matchups, ({ weight, estimate }) => Math.sqrt(weight) * (0.5 - estimate.value))
  const threats = ranked.flatMap((matchup) => {
    const threat = findThreat(matchup.records)
    return threat ? [{ ...matchup, threat }] : []
  })
  return uniqBy(threats, ({ threat }) => threat.cardId).map(({ archetype, estimate, records, threat }) => {
    const attackTurns = records.map((game) => game.opponentAttacks.find(({ cardId }) => cardId === threat.cardId)?.turn)
    return createFinding('tip_threat', {
      threat: referToCards(threat.cardId),
      victim: referToCards(threat.victimId),
      archetype: archetype.name,
      winRate: toPercentage(estimate.value),
      pointShare: toPercentage(threat.pointShare),
      turn: getMedianTurn(attackTurns),
    })
  })
}

/** Returns advice on playing the deck unchanged, most useful first. */
export function findPlayTips(profile: RatedProfile, matchups: RatedMatchup[]): Recommendation[] {
  const [worstThreat, ...otherThreats] = listThreatTips(matchups)
  return [
    suggestStarter(profile),
    worstThreat,
    suggestProtection(profile),
    suggestEnergyPriority(profile),
    ...otherThreats,
  ]
    .filter((tip) => tip !== undefined)
    .map((tip) => ({ kind: 'play_tip', changes: [], energyTypes: null, gain: null, gainRange: null, reasons: [tip] }))
}
