import type { DeckEdit, Finding } from '@deck/domain/analyses'
import { groupBy, maxBy, meanBy, round, sumBy } from 'es-toolkit'
import { isLostWithEmptyBoard, isReadyByTurn, type CardProfile, type DeckProfile } from '../records/deck-profile.ts'
import type { GameRecord } from '../records/game-record.ts'
import { getFraction, toPercentage } from '../statistics.ts'
import { splitByOpeningHand, type RatedProfile } from './compare-games.ts'
import { createFinding, referToCards } from './create-finding.ts'
import { describeDeadCard, describeDefect } from './defects.ts'

const MAX_DEAD_CARD_PLAY_RATE = 0.65
/** The smallest change of a frequency that is given as a reason, in percentage points. */
const MIN_RATE_CHANGE = 5
const MIN_ATTACKER_POINT_SHARE = 0.12

interface EditedProfiles {
  before: RatedProfile
  after: DeckProfile
}

/** Returns the percentage of games that satisfy `predicate` before and after the edit. */
function compareRates({ before, after }: EditedProfiles, predicate: (game: GameRecord) => boolean) {
  return {
    rateBefore: toPercentage(getFraction(before.games, predicate)),
    rateAfter: toPercentage(getFraction(after.games, predicate)),
  }
}

function explainRemoval(profile: RatedProfile, removed: CardProfile): Finding | undefined {
  const defect = describeDefect(profile, removed)
  if (defect) return defect
  if (removed.playRate <= MAX_DEAD_CARD_PLAY_RATE) return describeDeadCard(removed)

  const card = referToCards(removed.card.id)
  const [pointShare, concededShare] = [toPercentage(removed.pointShare), toPercentage(removed.concededPointShare)]
  if (concededShare - pointShare >= MIN_RATE_CHANGE) {
    return createFinding('removal_concedes_points', { card, pointShare, concededShare })
  }
  const { effect, parameters } = splitByOpeningHand(profile, removed.card.id)
  return effect < 0 ? createFinding('removal_weak_opening', { card, ...parameters }) : undefined
}

function explainFasterSetup(profiles: EditedProfiles): Finding | undefined {
  const { mainAttack } = profiles.after
  if (!mainAttack || !profiles.before.cards.some(({ card }) => card === mainAttack.card)) return undefined
  const turn = mainAttack.medianReadyTurn
  const rates = compareRates(profiles, (game) => isReadyByTurn(game, mainAttack, turn))
  if (rates.rateAfter - rates.rateBefore < MIN_RATE_CHANGE) return undefined
  const card = referToCards(mainAttack.card.id)
  return createFinding('edit_faster_setup', { card, attack: mainAttack.attack.name, turn, ...rates })
}

function explainEnabledEvolution(profiles: EditedProfiles): Finding | undefined {
  const evolutions = profiles.before.cards
    .filter(({ card }) => card.evolvesFrom)
    .map(({ card }) => ({ cardId: card.id, ...compareRates(profiles, (game) => card.id in game.playTurns) }))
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
  if (!typical)
    return createFinding('addition_played', { card: referToCards(card.id), playRate: toPercentage(playRate) })

  const gameCount = new Set(sameKind.map(({ game }) => game)).size
  const meanAmount = sumBy(sameKind, ({ amount }) => amount) / gameCount
  return createFinding(`addition_${typical.kind}`, {
    card: referToCards(card.id),
    target: referToCards(typical.targetId),
    amount: round(meanAmount, meanAmount < 10 ? 1 : 0),
    frequency: toPercentage(gameCount / games.length),
  })
}

function explainAddition(profiles: EditedProfiles, added: CardProfile): Finding {
  const isNewCard = !profiles.before.cards.some(({ card }) => card === added.card)
  return (
    (isNewCard ? explainNewAttacker(added) : undefined) ??
    explainFasterSetup(profiles) ??
    explainEnabledEvolution(profiles) ??
    explainFewerEmptyBoards(profiles) ??
    explainNewAttacker(added) ??
    describeCardUse(profiles.after, added)
  )
}

function explainEnergyChange(profiles: EditedProfiles): Finding {
  const countAttacks = ({ games }: DeckProfile) =>
    round(
      meanBy(games, (game) => game.attacks.length),
      1,
    )
  const attackCounts = { countBefore: countAttacks(profiles.before), countAfter: countAttacks(profiles.after) }
  return explainFasterSetup(profiles) ?? createFinding('edit_attack_count', attackCounts)
}

/** Returns what the games show about each card that `edit` removes, then about the first card that it adds. */
export function explainEdit({ changes }: DeckEdit, profiles: EditedProfiles): Finding[] {
  const { before, after } = profiles
  const added = after.cards.find(({ card }) => card.id === changes[0]?.add)
  if (!added) return [explainEnergyChange(profiles)]
  const removedCards = before.cards.filter(({ card }) => changes.some(({ remove }) => remove === card.id))
  return [...removedCards.flatMap((removed) => explainRemoval(before, removed) ?? []), explainAddition(profiles, added)]
}
