import { createFinding, referToCards, type DeckEdit, type Finding } from '@deck/domain/analyses'
import { countCopiesOf, listEvolutions } from '@deck/domain/hints'
import { compact, groupBy, maxBy, meanBy, minBy, round, sumBy } from 'es-toolkit'
import { listRoles, type CardRole } from '../cards/card-roles.ts'
import { isLostWithEmptyBoard, isReadyByTurn, type CardProfile, type DeckProfile } from '../records/deck-profile.ts'
import type { GameRecord } from '../records/game-record.ts'
import { getFraction, sortDescending, toPercentage } from '../statistics.ts'
import type { DeckStudy } from '../study-deck.ts'
import { describeDeadCard, describeDefect } from './defects.ts'

const MAX_DEAD_CARD_PLAY_RATE = 0.7
/** The smallest change of a frequency that is given as a reason, in percentage points. */
const MIN_RATE_CHANGE = 5
const MIN_ATTACKER_POINT_SHARE = 0.12
const MAX_DEFECT_COUNT = 2
const SETUP_ROLES: CardRole[] = ['draw', 'search', 'evolution', 'energy']

interface EditedProfiles {
  before: DeckProfile
  after: DeckProfile
}

/** Returns the percentage of games that satisfy `predicate` before and after the edit. */
function compareRates({ before, after }: EditedProfiles, predicate: (game: GameRecord) => boolean) {
  return {
    rateBefore: toPercentage(getFraction(before.games, predicate)),
    rateAfter: toPercentage(getFraction(after.games, predicate)),
  }
}

function explainLiveRemoval({ profile, similarLists }: DeckStudy, removed: CardProfile[]): Finding | undefined {
  const pokemon = removed.filter(({ card }) => card.hp !== null)
  const pointShare = toPercentage(sumBy(pokemon, (entry) => entry.pointShare))
  const concededShare = toPercentage(sumBy(pokemon, (entry) => entry.concededPointShare))
  if (concededShare - pointShare >= MIN_RATE_CHANGE) {
    const cards = referToCards(...pokemon.map(({ card }) => card.id))
    return createFinding('removal_concedes_points', { cards, pointShare, concededShare })
  }

  const measured = removed.filter(({ isMeasured }) => isMeasured)
  const leastPlayed = minBy(measured, ({ playRate }) => playRate)
  if (leastPlayed && leastPlayed.playRate <= MAX_DEAD_CARD_PLAY_RATE) return describeDeadCard(leastPlayed)

  const unusual = removed.find(({ card }) => similarLists.isOmitted(card, countCopiesOf(card, profile.copies)))?.card
  if (!unusual) return undefined
  const code = similarLists.isOmitted(unusual, 1) ? 'removal_unusual' : 'removal_unusual_copy'
  return createFinding(code, { card: referToCards(unusual.id) })
}

function explainFasterSetup(profiles: EditedProfiles): Finding | undefined {
  const { mainAttack } = profiles.after
  if (!mainAttack || !profiles.before.copies.includes(mainAttack.card)) return undefined
  const turn = mainAttack.medianReadyTurn
  const rates = compareRates(profiles, (game) => isReadyByTurn(game, mainAttack, turn))
  if (rates.rateAfter - rates.rateBefore < MIN_RATE_CHANGE) return undefined
  const card = referToCards(mainAttack.card.id)
  return createFinding('edit_faster_setup', { card, attack: mainAttack.attack.name, turn, ...rates })
}

function explainEnabledEvolution(profiles: EditedProfiles): Finding | undefined {
  const evolutions = profiles.before.cards
    .filter(({ card }) => card.evolvesFrom)
    .map(({ card }) => ({ cardId: card.id, ...compareRates(profiles, (game) => game.playTurns.has(card.id)) }))
  const best = maxBy(evolutions, ({ rateBefore, rateAfter }) => rateAfter - rateBefore)
  if (!best || best.rateAfter - best.rateBefore < MIN_RATE_CHANGE) return undefined
  const { cardId, ...rates } = best
  return createFinding('edit_enables_evolution', { card: referToCards(cardId), ...rates })
}

function explainFewerEmptyBoards(profiles: EditedProfiles): Finding | undefined {
  const rates = compareRates(profiles, isLostWithEmptyBoard)
  if (rates.rateBefore - rates.rateAfter < MIN_RATE_CHANGE) return undefined
  return createFinding('edit_fewer_empty_boards', rates)
}

function explainNewAttacker({ card, attackRate, pointShare }: CardProfile): Finding | undefined {
  if (pointShare < MIN_ATTACKER_POINT_SHARE || attackRate < MIN_ATTACKER_POINT_SHARE) return undefined
  return createFinding('addition_attacker', {
    card: referToCards(card.id),
    frequency: toPercentage(attackRate),
    pointShare: toPercentage(pointShare),
  })
}

/** Describes the most frequent kind of assist that the card gives, or else how often it is played. */
function describeCardUse({ games }: DeckProfile, { card, playRate }: CardProfile): Finding {
  const assists = games.flatMap((game) =>
    game.assists.filter(({ sourceId }) => sourceId === card.id).map((assist) => ({ ...assist, game })),
  )
  const sameKind = maxBy(Object.values(groupBy(assists, ({ kind }) => kind)), (group) => group.length) ?? []
  const typical = maxBy(Object.values(groupBy(sameKind, ({ targetId }) => targetId)), (group) => group.length)?.[0]
  if (!typical) {
    return createFinding('addition_played', { card: referToCards(card.id), playRate: toPercentage(playRate) })
  }

  const gameCount = new Set(sameKind.map(({ game }) => game)).size
  const meanAmount = sumBy(sameKind, ({ amount }) => amount) / gameCount
  return createFinding(`addition_${typical.kind}`, {
    card: referToCards(card.id),
    target: referToCards(typical.targetId),
    amount: round(meanAmount, meanAmount < 10 ? 1 : 0),
    frequency: toPercentage(gameCount / games.length),
  })
}

function explainAddition(profiles: EditedProfiles, added: CardProfile, addedCards: CardProfile[]): Finding {
  // Other cards change the speed of the set-up only by chance.
  const affectsSetup = addedCards.some(
    ({ card }) => card.hp !== null || listRoles(card).some((role) => SETUP_ROLES.includes(role)),
  )
  const setupReason = affectsSetup
    ? (explainFasterSetup(profiles) ?? explainEnabledEvolution(profiles) ?? explainFewerEmptyBoards(profiles))
    : undefined
  const attackerReason = explainNewAttacker(added)
  const isSecondCopy = profiles.before.copies.includes(added.card)
  const reason = isSecondCopy ? (setupReason ?? attackerReason) : (attackerReason ?? setupReason)
  return reason ?? describeCardUse(profiles.after, added)
}

function explainEnergyChange(profiles: EditedProfiles): Finding {
  const countAttacks = ({ games }: DeckProfile) => meanBy(games, (game) => game.attacks.length)
  const [countBefore, countAfter] = [round(countAttacks(profiles.before), 1), round(countAttacks(profiles.after), 1)]
  return explainFasterSetup(profiles) ?? createFinding('edit_attack_count', { countBefore, countAfter })
}

/** Returns what the games show about the cards that `edit` removes, then about the most important one that it adds. */
export function explainEdit({ changes }: DeckEdit, study: DeckStudy, profiles: EditedProfiles): Finding[] {
  const { after } = profiles
  const addedCards = after.cards.filter(({ card }) => changes.some(({ add }) => add === card.id))
  const [added] = sortDescending(addedCards, ({ card, pointShare }) => pointShare + Number(card.hp !== null))
  if (!added) return [explainEnergyChange(profiles)]

  const removed = study.profile.cards.filter(({ card }) => changes.some(({ remove }) => remove === card.id))
  const defects = compact(removed.map((entry) => describeDefect(study.profile, entry))).slice(0, MAX_DEFECT_COUNT)
  // An earlier stage is not there to score.
  const judged = removed.filter(({ card }) => listEvolutions(card, after.copies, study.catalogue).length === 0)
  const removalReasons = defects.length > 0 ? defects : compact([explainLiveRemoval(study, judged)])
  return [...removalReasons, explainAddition(profiles, added, addedCards)]
}
