import { createFinding, referToCards, type Finding } from '@deck/domain/analyses'
import { listEvolutions } from '@deck/domain/hints'
import { groupBy, partition, round, sum, sumBy, uniqBy } from 'es-toolkit'
import { listRoles } from '../cards/card-roles.ts'
import { getMedianTurn } from '../records/deck-profile.ts'
import type { AssistKind, GameRecord } from '../records/game-record.ts'
import { getRatio, sortDescending, toPercentage } from '../statistics.ts'
import { compareGames, splitGames, type RatedProfile } from './compare-games.ts'
import type { RankedFinding } from './ranked-finding.ts'

const MAX_SYNERGY_COUNT = 4
const MIN_FREQUENCY = 0.08
/** A card that makes up this share of what a source draws is searched for, not drawn by chance. */
const MIN_SEARCH_SHARE = 0.25

/** Nearly every deck searches for Pokémon and evolves them, so these say less about a deck than other synergies. */
const COMMON_SYNERGY_WEIGHT = 0.3
/** A search is named only when it is among this many most important synergies. */
const MAX_SEARCH_RANK = 2
/** Prefers a finding that says how the two cards work together. */
const SUPPORT_WEIGHT = 0.5
const MIN_CHIP_DAMAGE_SHARE = 0.12

interface Synergy extends RankedFinding {
  sourceId: string
}

/** Whether `game` is a fair control for an assist. Otherwise an assist would get the credit for its precondition. */
function isControlGame(game: GameRecord, kind: AssistKind, targetId: string): boolean {
  switch (kind) {
    case 'energy':
    case 'healing':
    case 'tool':
      return game.playTurns.has(targetId)
    case 'damage':
    case 'switch':
    case 'bonus':
      return game.knockOutsTaken.some(({ sourceId }) => sourceId === targetId)
    case 'draw':
    case 'evolution':
      return true
  }
}

function findAssistSynergies(profile: RatedProfile): Synergy[] {
  const assists = profile.games.flatMap((game) => game.assists.map((assist) => ({ ...assist, game })))
  const assistsBySource = groupBy(assists, ({ kind, sourceId }) => `${kind}/${sourceId}`)

  return Object.values(assistsBySource).flatMap((sourceAssists) =>
    uniqBy(sourceAssists, ({ targetId }) => targetId).flatMap(({ kind, sourceId, targetId }) => {
      const pairAssists = sourceAssists.filter((assist) => assist.targetId === targetId)
      const isChanceDraw = kind === 'draw' && pairAssists.length < MIN_SEARCH_SHARE * sourceAssists.length
      if (sourceId === targetId || isChanceDraw) return []

      const games = new Set(pairAssists.map(({ game }) => game))
      const controlGames = profile.games.filter((game) => !games.has(game) && isControlGame(game, kind, targetId))
      const { frequency, effect, parameters } = compareGames(profile, [...games], controlGames)
      if (frequency < MIN_FREQUENCY) return []
      const finding = createFinding(`synergy_${kind}`, {
        source: referToCards(sourceId),
        target: referToCards(targetId),
        amount: round(sumBy(pairAssists, ({ amount }) => amount) / games.size, kind === 'energy' ? 1 : 0),
        ...parameters,
      })
      const weight = kind === 'draw' ? COMMON_SYNERGY_WEIGHT : 1
      return [{ finding, sourceId, importance: weight * frequency * effect }]
    }),
  )
}

/** Covers Abilities and Stadiums whose effect is continuous, so that no event shows it. */
function findSupportSynergies(profile: RatedProfile): Synergy[] {
  const { cards, games, mainAttack } = profile
  if (!mainAttack) return []
  const turn = mainAttack.medianReadyTurn
  const isInPlay = (game: GameRecord, cardId: string) => (game.playTurns.get(cardId) ?? Infinity) <= turn
  const attackerGames = games.filter((game) => isInPlay(game, mainAttack.card.id))

  return cards.flatMap(({ card }) => {
    const isContinuous = (card.ability !== null || card.trainerKind === 'stadium') && listRoles(card).length > 0
    const isAttackerLine =
      card === mainAttack.card || listEvolutions(card, [mainAttack.card], profile.catalogue).length > 0
    if (!isContinuous || isAttackerLine) return []
    const [supportedGames, otherGames] = partition(attackerGames, (game) => isInPlay(game, card.id))
    const { frequency, effect, parameters } = compareGames(profile, supportedGames, otherGames)
    if (frequency < MIN_FREQUENCY) return []
    const pair = { source: referToCards(card.id), target: referToCards(mainAttack.card.id) }
    const finding = createFinding('synergy_support', { ...pair, turn, ...parameters })
    return [{ finding, sourceId: card.id, importance: SUPPORT_WEIGHT * frequency * effect }]
  })
}

function findEvolutionLines(profile: RatedProfile): Synergy[] {
  const deckCards = profile.cards.map(({ card }) => card)
  return deckCards.flatMap((evolution) => {
    const earlierStage = deckCards.find((card) => card.name === evolution.evolvesFrom)
    if (!earlierStage || listEvolutions(evolution, deckCards, profile.catalogue).length > 0) return []

    const getPlayTurn = (game: GameRecord) => game.playTurns.get(evolution.id)
    const turn = getMedianTurn(profile.games.map(getPlayTurn))
    const { frequency, effect, parameters } = splitGames(profile, (game) => (getPlayTurn(game) ?? Infinity) <= turn)
    if (frequency < MIN_FREQUENCY) return []
    const cards = { source: referToCards(earlierStage.id), target: referToCards(evolution.id) }
    const finding = createFinding('synergy_evolution_line', { ...cards, turn, ...parameters })
    return [{ finding, sourceId: earlierStage.id, importance: COMMON_SYNERGY_WEIGHT * frequency * effect }]
  })
}

/** Its worth is given in damage, because the games in which a card deals it are simply the longer ones. */
function findChipDamageSynergies({ cards, games, mainAttack }: RatedProfile): Synergy[] {
  const attacks = games.flatMap((game) => game.attacks)
  const totalDamage = sumBy(games, (game) => sum([...game.damageDealt.values()]))
  return cards.flatMap(({ card, damageShare }) => {
    const attackDamage = sumBy(attacks, ({ cardId, damage }) => (cardId === card.id ? damage : 0))
    const chipShare = damageShare - getRatio(attackDamage, totalDamage)
    if (!mainAttack || card === mainAttack.card || chipShare < MIN_CHIP_DAMAGE_SHARE) return []
    const finding = createFinding('synergy_chip_damage', {
      source: referToCards(card.id),
      target: referToCards(mainAttack.card.id),
      amount: Math.round((chipShare * totalDamage) / games.length),
      damageShare: toPercentage(chipShare),
    })
    return [{ finding, sourceId: card.id, importance: chipShare / 2 }]
  })
}

/** Returns the pairs of cards that work together, with what that is worth. Omits the help of `removedIds`. */
export function findSynergies(profile: RatedProfile, removedIds: readonly string[]): Finding[] {
  const finders = [findAssistSynergies, findSupportSynergies, findChipDamageSynergies, findEvolutionLines]
  const synergies = finders
    .flatMap((findSome) => findSome(profile))
    .filter(({ importance, sourceId }) => importance > 0 && !removedIds.includes(sourceId))
  const ranked = sortDescending(synergies, ({ importance }) => importance)
  return uniqBy(ranked, ({ sourceId }) => sourceId)
    .map(({ finding }) => finding)
    .filter(({ code }, index) => code !== 'synergy_draw' || index < MAX_SEARCH_RANK)
    .slice(0, MAX_SYNERGY_COUNT)
}
