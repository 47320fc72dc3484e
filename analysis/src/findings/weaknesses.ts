import { createFinding, referToCards, type Finding } from '@deck/domain/analyses'
import { isBasicPokemon } from '@deck/domain/cards'
import { groupBy, maxBy, minBy, sumBy } from 'es-toolkit'
import { getCard } from '../deck-cards.ts'
import { isLostWithEmptyBoard, isReadyByTurn } from '../records/deck-profile.ts'
import { getFraction, getWeightedMean, toPercentage, toWinPercentage } from '../statistics.ts'
import { splitByReadiness, splitGames, type RatedProfile } from './compare-games.ts'
import { describeDeadCard, describeDefect } from './defects.ts'
import { findThreat, type RatedMatchup } from './matchups.ts'
import { selectFindings, type RankedFinding } from './ranked-finding.ts'

const MAX_WEAKNESS_COUNT = 5
const MAX_DEFECT_COUNT = 3
const MAX_DEAD_CARD_PLAY_RATE = 0.5
/** The approximate cost of a card that does nothing, as a fraction of games. */
const DEAD_CARD_COST = 0.03
/** In percentage points. */
const MIN_READY_RATE_GAP = 5
/** A group of matchups is a weakness when it is this much worse than the whole field, as a fraction. */
const MIN_MATCHUP_GAP = 0.03
const MIN_EMPTY_BOARD_SHARE = 0.2
/** The assumed fraction of empty-board losses that one more Pokémon would turn into wins. */
const EMPTY_BOARD_RECOVERY_RATE = 0.25

type WeaknessFinder = (profile: RatedProfile, matchups: RatedMatchup[]) => RankedFinding | undefined

function getMostImportant(findings: RankedFinding[]): RankedFinding | undefined {
  return maxBy(findings, ({ importance }) => importance)
}

/** Compares the matchups of `group` with the whole field. */
function rateMatchupGroup(group: RatedMatchup[], matchups: RatedMatchup[]) {
  const fieldShare = sumBy(group, ({ archetype }) => archetype.share) / 100
  const winRate = getWeightedMean(group, ({ estimate }) => estimate.value)
  const gap = getWeightedMean(matchups, ({ estimate }) => estimate.value) - winRate
  return {
    importance: gap < MIN_MATCHUP_GAP ? 0 : fieldShare * gap,
    parameters: { fieldShare: toPercentage(fieldShare), winRate: toWinPercentage(winRate) },
  }
}

const findDeadCard: WeaknessFinder = ({ cards, mainAttack }) => {
  const candidates = cards.filter(({ card, isMeasured, defect }) => isMeasured && !defect && card !== mainAttack?.card)
  const leastPlayed = minBy(candidates, ({ playRate }) => playRate)
  if (!leastPlayed || leastPlayed.playRate > MAX_DEAD_CARD_PLAY_RATE) return undefined
  return { finding: describeDeadCard(leastPlayed), importance: DEAD_CARD_COST * (1 - leastPlayed.playRate) }
}

const findBadOpening: WeaknessFinder = (profile) => {
  const basicIds = profile.cards.filter(({ card }) => isBasicPokemon(card)).map(({ card }) => card.id)
  const openings = basicIds.map((cardId) => {
    const { frequency, effect, parameters } = splitGames(profile, ({ openingHandIds }) => {
      const openingBasicIds = openingHandIds.filter((id) => basicIds.includes(id))
      return openingBasicIds.length === 1 && openingBasicIds[0] === cardId
    })
    const finding = createFinding('bad_opening', { card: referToCards(cardId), ...parameters })
    return { finding, importance: -frequency * effect }
  })
  return getMostImportant(openings)
}

const findSlowSetup: WeaknessFinder = (profile) => {
  const { mainAttack } = profile
  if (!mainAttack) return undefined
  const turn = mainAttack.medianReadyTurn + 1
  const { frequency, effect, parameters } = splitByReadiness(profile, mainAttack, turn, false)
  const attack = { card: referToCards(mainAttack.card.id), attack: mainAttack.attack.name }
  return { finding: createFinding('slow_setup', { ...attack, turn, ...parameters }), importance: -frequency * effect }
}

const findTurnOrderGap: WeaknessFinder = (profile) => {
  const { mainAttack } = profile
  if (!mainAttack) return undefined
  const turn = mainAttack.medianReadyTurn
  const isFirstWorse = splitGames(profile, (game) => game.isFirstPlayer).effect < 0
  const { frequency, effect, parameters } = splitGames(profile, (game) => game.isFirstPlayer === isFirstWorse)
  const getReadyRate = (isFirstPlayer: boolean) => {
    const games = profile.games.filter((game) => game.isFirstPlayer === isFirstPlayer)
    return toPercentage(getFraction(games, (game) => isReadyByTurn(game, mainAttack, turn)))
  }
  const [readyRate, otherReadyRate] = [getReadyRate(true), getReadyRate(false)]
  const card = referToCards(mainAttack.card.id)
  const isSlowerFirst = otherReadyRate - readyRate >= MIN_READY_RATE_GAP
  const goingFirstCode = isSlowerFirst ? 'slower_going_first' : 'worse_going_first'
  const code = isFirstWorse ? goingFirstCode : 'worse_going_second'
  const finding = createFinding(code, { card, turn, readyRate, otherReadyRate, ...parameters })
  return { finding, importance: -frequency * effect }
}

const findEmptyBoardLosses: WeaknessFinder = ({ games, copies, winRate }) => {
  const losses = games.filter((game) => game.result === 'loss')
  const lossShare = getFraction(losses, isLostWithEmptyBoard)
  if (lossShare < MIN_EMPTY_BOARD_SHARE) return undefined
  const basics = copies.filter(isBasicPokemon)
  const finding = createFinding('empty_board', {
    basics: referToCards(...basics.map((card) => card.id)),
    lossShare: toPercentage(lossShare),
  })
  return { finding, importance: EMPTY_BOARD_RECOVERY_RATE * lossShare * (1 - winRate) }
}

const findTypeWeakness: WeaknessFinder = ({ cards, catalogue }, matchups) => {
  const weakness = maxBy(cards, ({ concededPointShare }) => concededPointShare)?.card.weakness
  if (!weakness) return undefined
  const exploiting = matchups.filter(({ records }) => {
    const threat = findThreat(records)
    const attacker = threat && getCard(threat.cardId, catalogue)
    return attacker?.energyType === weakness || attacker?.secondEnergyType === weakness
  })
  const { importance, parameters } = rateMatchupGroup(exploiting, matchups)
  const weakIds = cards.filter(({ card }) => card.weakness === weakness).map(({ card }) => card.id)
  const subjects = { cards: referToCards(...weakIds), type: { types: [weakness] } }
  return { finding: createFinding('type_weakness', { ...subjects, ...parameters }), importance }
}

const findOpposingThreat: WeaknessFinder = (_profile, matchups) => {
  const groups = Object.values(groupBy(matchups, ({ records }) => findThreat(records)?.cardId ?? ''))
  const threats = groups.flatMap((group) => {
    const threat = findThreat(group.flatMap(({ records }) => records))
    if (!threat) return []
    const { importance, parameters } = rateMatchupGroup(group, matchups)
    const finding = createFinding('opposing_threat', {
      threat: referToCards(threat.cardId),
      victim: referToCards(threat.victimId),
      pointShare: toPercentage(threat.pointShare),
      ...parameters,
    })
    return [{ finding, importance }]
  })
  return getMostImportant(threats)
}

const DECK_FINDERS = [findDeadCard, findBadOpening, findSlowSetup, findTurnOrderGap, findEmptyBoardLosses]
const FIELD_FINDERS = [findTypeWeakness, findOpposingThreat]

/** Returns unusable cards, then the deck's most costly weaknesses, then its worst exposure to the field. */
export function findWeaknesses(profile: RatedProfile, matchups: RatedMatchup[]): Finding[] {
  const runFinders = (finders: WeaknessFinder[], maxCount: number) => {
    const candidates = finders.flatMap((findWeakness) => findWeakness(profile, matchups) ?? [])
    return selectFindings(
      candidates.filter(({ importance }) => importance > 0),
      maxCount,
    )
  }
  const defectCandidates = profile.cards.flatMap((entry) => {
    const finding = describeDefect(profile, entry)
    return finding ? [{ finding, importance: entry.defect === 'never_played' ? 0 : 1 + (entry.card.hp ?? 0) }] : []
  })
  const defects = selectFindings(defectCandidates, MAX_DEFECT_COUNT)
  const exposures = runFinders(FIELD_FINDERS, defects.length > 0 ? 1 : FIELD_FINDERS.length)
  return [...defects, ...runFinders(DECK_FINDERS, MAX_WEAKNESS_COUNT - defects.length - exposures.length), ...exposures]
}
