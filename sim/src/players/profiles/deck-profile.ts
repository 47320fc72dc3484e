import { memoizeByIdentity } from '@deck/domain/cards'
import { matchesCard } from '../../engine/compile/card-filters.ts'
import { CardKind, type CompiledCard, type CompiledDeck } from '../../engine/compiled-card.ts'
import { getCardOwner } from '../../engine/indices.ts'
import { findSlots, type CardTable } from '../../engine/state/card-table.ts'
import type { CardFilter } from '../../language/index.ts'
import { getCardProfile, Role, type AttackProfile, type CardProfile } from './card-profile.ts'
import type { EffectTraits } from './effect-traits.ts'

/** The groups in which the evaluation counts the cards of a hand. Items and Supporters are grouped by `Role`. */
export const HAND_GROUPS = [...Object.keys(Role), 'Basic', 'Stage', 'Tool', 'Stadium']

/** One Energy a turn, in the unit of `AttackGoal.zoneRate`. */
export const FULL_RATE = 12

const MAX_ATTACHMENT_LIMIT = 8
const MAIN_ATTACKER_SHARE = 0.7

/** An attack as its deck can pay for it. */
export interface AttackGoal {
  attack: AttackProfile
  /** How much of the Energy Zone's output helps to pay for it. */
  zoneRate: number
  /** The types of its cost that the deck's Energy Zone does not produce. */
  foreignTypeMask: number
  /** Those of them that no effect of the deck attaches to the Pokémon either. */
  unavailableTypeMask: number
}

/** A card of the same deck that a Pokémon can become. */
export interface EvolutionPath {
  card: CompiledCard
  goals: readonly AttackGoal[]
  supportWorth: number
  /** The copies of `card`, and the Trainers that fetch it. */
  slots: number
  /** For a Basic Pokémon and a Stage 2 card: the Trainers that skip Stage 1, and the Stage 1 cards. */
  skipSlots: number
  middleSlots: number
}

/** What a player derives from a card and the rest of its deck. */
export interface DeckCardProfile {
  card: CardProfile
  goals: readonly AttackGoal[]
  evolutions: readonly EvolutionPath[]
  /** The slots of all of `evolutions`. */
  evolutionSlots: number
  /** The same, with the cards that lead to them. */
  lineSlots: number
  /** Its own and its Evolutions' attacks whose damage depends on the state of the game. Null when there is none. */
  variableAttacks: readonly AttackProfile[] | null
  /** The most Energy that it or its Evolutions can use. */
  energyNeed: number
  /** The Energy beyond which an attachment on the Bench is of no use. */
  attachmentLimit: number
  /** The damage and effects of the best attack that it or its Evolutions can pay for. */
  topPower: number
  /** The most Energy that one Trainer or Ability of the deck can give it. */
  chargeLimit: number
  /** The cards that can give Energy to it or its Evolutions. */
  chargerSlots: number
  /** The Pokémon that its Ability or Trainer text can attach Energy to. */
  chargedSlots: number
  /** Whether its own attack or Ability evolves it. */
  evolvesItself: boolean
}

export interface DeckProfile {
  /** The slots of each of `HAND_GROUPS`. */
  groupSlots: Int32Array
  groupsBySlot: Uint8Array
  /** The cards whose Trainer text or Ability attaches or moves Energy. */
  chargerSlots: number
  /** Whether a Trainer or an Ability takes Energy from the discard pile. */
  recyclesEnergy: boolean
  countsTools: boolean
  gustsUndamaged: boolean
  /** The highest `topPower` of its Basic Pokémon, and those that come close to it. */
  topPower: number
  attackerSlots: number
  getProfile(card: CompiledCard): DeckCardProfile
}

const toTypeMask = (types: readonly number[]) => types.reduce((mask, type) => mask | (1 << type), 0)

function getHandGroup(card: CompiledCard): number {
  if (card.kind === CardKind.Item || card.kind === CardKind.Supporter) return getCardProfile(card).role
  if (card.kind === CardKind.Evolution) return HAND_GROUPS.indexOf('Stage')
  if (card.kind === CardKind.Tool) return HAND_GROUPS.indexOf('Tool')
  return HAND_GROUPS.indexOf(card.kind === CardKind.Stadium ? 'Stadium' : 'Basic')
}

/** `traits` are those of the Ability or Trainer text of `source`, or of one of its attacks. */
function canCharge(source: CompiledCard, receiver: CompiledCard, traits = getCardProfile(source).traits): boolean {
  const target = traits.chargeTarget
  if (!target || receiver.kind > CardKind.Evolution) return false
  if (target.group === 'self') return source === receiver
  const { types, stage, names, tag } = target
  const entries = Object.entries({ types, stage, names, tag }).filter(([, value]) => value !== undefined)
  return matchesCard(receiver.definition, Object.fromEntries(entries) as CardFilter)
}

interface Charger {
  source: CompiledCard
  traits: EffectTraits
}

/** The attacks, Abilities and Trainers that attach a type which the deck's Energy Zone does not produce. */
const listForeignChargers = memoizeByIdentity((deck: CompiledDeck): Charger[] =>
  [...new Set(deck.cards)].flatMap((source) => {
    const profile = getCardProfile(source)
    return [profile, ...profile.attacks]
      .filter(({ traits }) => (traits.chargeTypeMask & ~toTypeMask(deck.energyTypes)) !== 0)
      .map(({ traits }) => ({ source, traits }))
  }),
)

function givesEnergy(card: CompiledCard): boolean {
  const { traits } = getCardProfile(card)
  return traits.charge > 0 || traits.energyMove > 0
}

function countGivenEnergy(source: CompiledCard, receiver: CompiledCard): number {
  const { traits, endsTurn } = getCardProfile(source)
  if (endsTurn) return 0
  return Math.ceil(canCharge(source, receiver) ? traits.charge : traits.energyMove)
}

function evolvesFrom(evolution: CompiledCard, card: CompiledCard): boolean {
  return (
    evolution.evolvesFromId === card.nameId ||
    card.clauses.some((clause) => clause.kind === 'modifier' && clause.pokemonName === evolution.definition.evolvesFrom)
  )
}

function estimateZoneRate({ cost, energyCount }: AttackProfile, deck: CompiledDeck): number {
  if (deck.energyTypes.length === 1 || cost.types.length === 0) return FULL_RATE
  const turnCount = Math.max(energyCount + 0.5, deck.energyTypes.length * Math.max(...cost.counts))
  return Math.min(FULL_RATE - 1, Math.round((FULL_RATE * energyCount) / turnCount))
}

/** The attacks of `card`, for a Pokémon whose top card is `currentCard`: `card` itself or an earlier stage. */
function listGoals(card: CompiledCard, currentCard: CompiledCard, deck: CompiledDeck): AttackGoal[] {
  const chargedTypeMask = listForeignChargers(deck)
    .filter(({ source, traits }) => canCharge(source, card, traits) || canCharge(source, currentCard, traits))
    .reduce((mask, { traits }) => mask | traits.chargeTypeMask, 0)
  return getCardProfile(card).attacks.map((attack) => {
    const foreignTypeMask = toTypeMask(attack.cost.types) & ~toTypeMask(deck.energyTypes)
    const unavailableTypeMask = foreignTypeMask & ~chargedTypeMask
    return { attack, zoneRate: estimateZoneRate(attack, deck), foreignTypeMask, unavailableTypeMask }
  })
}

function listEvolutions(card: CompiledCard, deck: CompiledDeck): EvolutionPath[] {
  const findTrainers = (verb: string) =>
    findSlots(
      deck,
      ({ kind, clauses }) =>
        kind >= CardKind.Item &&
        clauses.some((clause) => clause.kind === 'activation' && clause.steps.some((step) => step.verb === verb)),
    )
  const evolutions = [...new Set(deck.cards)]
    .filter((other) => evolvesFrom(other, card) || other.basicNameId === card.nameId)
    .sort((left, right) => left.stage - right.stage || left.definition.id.localeCompare(right.definition.id))
  return evolutions.flatMap((evolution) => {
    const isNextStage = evolvesFrom(evolution, card)
    const skipSlots = isNextStage ? 0 : findTrainers('evolveSkippingStage')
    const middleSlots = isNextStage ? 0 : findSlots(deck, (other) => evolvesFrom(evolution, other))
    if (!isNextStage && (skipSlots | middleSlots) === 0) return []
    return {
      card: evolution,
      goals: listGoals(evolution, card, deck),
      supportWorth: getCardProfile(evolution).support?.worth ?? 0,
      slots: findSlots(deck, (other) => other === evolution) | (isNextStage ? findTrainers('evolveFromDeck') : 0),
      skipSlots,
      middleSlots,
    }
  })
}

function createDeckCardProfile(card: CompiledCard, deck: CompiledDeck): DeckCardProfile {
  const profile = getCardProfile(card)
  const goals = listGoals(card, card, deck)
  const evolutions = card.kind <= CardKind.Fossil ? listEvolutions(card, deck) : []
  const allGoals = [...goals, ...evolutions.flatMap((evolution) => evolution.goals)]
  const variableAttacks = allGoals.map(({ attack }) => attack).filter((attack) => attack.getDamage !== null)
  const payableGoals = allGoals.filter(({ unavailableTypeMask }) => unavailableTypeMask === 0)
  const energyNeed = Math.max(0, ...payableGoals.map(({ attack }) => attack.energyCount + attack.energyLoss))
  const usesAnyEnergy =
    payableGoals.some(({ attack, zoneRate }) => attack.countsEnergy || zoneRate < FULL_RATE) ||
    profile.triggersOnAttachment
  return {
    card: profile,
    goals,
    evolutions,
    evolutionSlots: evolutions.reduce((slots, evolution) => slots | evolution.slots, 0),
    lineSlots: evolutions.reduce((slots, path) => slots | path.slots | path.skipSlots | path.middleSlots, 0),
    variableAttacks: variableAttacks.length === 0 ? null : variableAttacks,
    energyNeed,
    attachmentLimit: usesAnyEnergy ? MAX_ATTACHMENT_LIMIT : Math.max(energyNeed, card.retreatCost),
    topPower: Math.max(
      1,
      ...payableGoals.map(({ attack }) => attack.damage * (attack.getDamage ? 2 : 1) + attack.effectWorth),
    ),
    chargeLimit: Math.max(...deck.cards.map((source) => countGivenEnergy(source, card))),
    chargerSlots: findSlots(deck, (source) =>
      [card, ...evolutions.map((path) => path.card)].some((receiver) => countGivenEnergy(source, receiver) > 0),
    ),
    chargedSlots: findSlots(deck, (other) => canCharge(card, other)),
    evolvesItself: profile.traits.evolution > 0 || profile.attacks.some((attack) => attack.evolves),
  }
}

function createDeckProfile(deck: CompiledDeck): DeckProfile {
  const groupSlots = new Int32Array(HAND_GROUPS.length)
  const groupsBySlot = Uint8Array.from(deck.cards, getHandGroup)
  groupsBySlot.forEach((group, slot) => (groupSlots[group]! |= 1 << slot))
  const getProfile = memoizeByIdentity((card: CompiledCard) => createDeckCardProfile(card, deck))
  const getBasicPower = (card: CompiledCard) =>
    card.kind === CardKind.Basic || card.kind === CardKind.Fossil ? getProfile(card).topPower : 0
  const topPower = Math.max(...deck.cards.map(getBasicPower))
  return {
    groupSlots,
    groupsBySlot,
    chargerSlots: findSlots(deck, givesEnergy),
    recyclesEnergy: deck.cards.some((card) => getCardProfile(card).recyclesEnergy),
    countsTools: deck.cards.some((card) => getCardProfile(card).countsTools),
    gustsUndamaged: deck.cards.some((card) => getCardProfile(card).gustsUndamaged),
    topPower,
    attackerSlots: findSlots(deck, (card) => getBasicPower(card) >= MAIN_ATTACKER_SHARE * topPower),
    getProfile,
  }
}

export const getDeckProfile = memoizeByIdentity(createDeckProfile)

/** The result is indexed by `CardIndex`. */
export function listTableProfiles(table: CardTable): DeckCardProfile[] {
  const deckProfiles = table.decks.map(getDeckProfile)
  return table.cards.map((card, index) => deckProfiles[getCardOwner(index)]!.getProfile(card))
}
