import {
  createFinding,
  listFindingCardIds,
  referToCards,
  type DeckEdit,
  type Finding,
  type Recommendation,
} from '@deck/domain/analyses'
import { isBasicPokemon } from '@deck/domain/cards'
import { compact, groupBy, maxBy, medianBy, union, uniqBy } from 'es-toolkit'
import { getMedianTurn } from '../records/deck-profile.ts'
import { getFraction, sortDescending, toPercentage, toWinPercentage } from '../statistics.ts'
import type { DeckStudy } from '../study-deck.ts'
import { compareGames, splitByReadiness, type RatedProfile } from './compare-games.ts'
import { findThreat, getFirstAttackTurn, rankWorstMatchups, type RatedMatchup } from './matchups.ts'

const MIN_STARTER_FREQUENCY = 0.05
const MIN_LIABILITY_SHARE = 0.4

/** Compares only hands with no choice of starter, in which chance and not the player decides. */
function suggestStarter(profile: RatedProfile): Finding | undefined {
  const basicIds = profile.copies.filter(isBasicPokemon).map(({ id }) => id)
  const forcedStarts = profile.games.filter(({ openingHandIds, starterId }) =>
    openingHandIds.every((id) => id === starterId || !basicIds.includes(id)),
  )
  const starters = Object.entries(groupBy(forcedStarts, (game) => game.starterId))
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
  const { effect, parameters } = splitByReadiness(profile, mainAttack, turn, true)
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

/** Returns one tip for each matchup, worst first. Tips that repeat an attacker come last. */
function listThreatTips(matchups: RatedMatchup[]): Finding[] {
  const threats = rankWorstMatchups(matchups).flatMap((matchup) => {
    const threat = findThreat(matchup.records)
    return threat ? [{ ...matchup, threat }] : []
  })
  const distinctThreats = uniqBy(threats, ({ threat }) => threat.cardId)
  return union(distinctThreats, threats).flatMap(({ archetype, estimate, records, threat }) => {
    const attackTurns = records.map((game) => getFirstAttackTurn(game, threat.cardId))
    const attacks = records.flatMap((game) => game.opponentAttacks).filter(({ cardId }) => cardId === threat.cardId)
    if (attacks.length === 0) return []
    return createFinding('tip_threat', {
      damage: 10 * Math.round(medianBy(attacks, ({ damage }) => damage) / 10),
      threat: referToCards(threat.cardId),
      victim: referToCards(threat.victimId),
      archetype: archetype.name,
      winRate: toWinPercentage(estimate.value),
      turn: getMedianTurn(attackTurns),
    })
  })
}

function toPlayTip(finding: Finding): Recommendation {
  return { kind: 'play_tip', changes: [], energyTypes: null, gain: null, gainRange: null, reasons: [finding] }
}

/** Returns one tip of each kind, except on cards that `swaps` remove. `spareTips` name further opposing attackers. */
export function findPlayTips({ profile, matchups }: DeckStudy, swaps: readonly DeckEdit[]) {
  const removedIds = swaps.flatMap(({ changes }) => changes.map(({ remove }) => remove))
  const deckTips = compact([
    suggestStarter(profile),
    suggestEnergyPriority(profile),
    suggestProtection(profile),
  ]).filter((tip) => !listFindingCardIds(tip).some((cardId) => removedIds.includes(cardId)))
  const threatTips = listThreatTips(matchups)
  return {
    tips: deckTips.toSpliced(1, 0, ...threatTips.slice(0, 1)).map(toPlayTip),
    spareTips: threatTips.slice(1).map(toPlayTip),
  }
}
