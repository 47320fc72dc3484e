import { memoizeByCard, type Card, type EnergyType } from '@deck/domain/cards'
import { resolveCardEffects } from '@deck/sim'
import type { CardFilter, PokemonFilter, Selector } from '@deck/sim/language'
import { listCardSteps, listNodes } from './effect-nodes.ts'

/** The part of a script's filter that can be checked against a list. */
export type TargetFilter = CardFilter & Pick<PokemonFilter, 'energy'>

const RESTRICTING_KEYS = [
  'names',
  'types',
  'tag',
  'stage',
  'kind',
  'isMega',
  'evolvesFrom',
  'hasAttack',
  'hpAtMost',
  'retreatCostAtLeast',
] as const

/** Filters under these keys describe the opponent's Pokémon, an exclusion or one of several alternatives. */
const SKIPPED_KEYS = ['against', 'not', 'anyOf']

function listNodeFilters(node: object, card: Card): TargetFilter[] {
  if ('group' in node) {
    const isOwn =
      node.group === 'own' || node.group === 'self' || (node.group === 'all' && card.trainerKind === 'stadium')
    return isOwn ? [node as Selector] : []
  }
  if ('verb' in node && node.verb === 'evolveSkippingStage') return [{ stage: 'stage2' }]
  const isOwn = ('side' in node && node.side === 'own') || ('verb' in node && node.verb === 'evolveFromDeck')
  return isOwn && 'cards' in node && node.cards ? [node.cards] : []
}

const listTargetFilters = memoizeByCard((card) =>
  listNodes(resolveCardEffects(card).main, SKIPPED_KEYS)
    .flatMap((node) => listNodeFilters(node, card))
    .filter((filter) => filter.energy?.type || RESTRICTING_KEYS.some((key) => filter[key])),
)

function matchesFilter(card: Card, filter: TargetFilter): boolean {
  const { names, types, tag, stage, kind, isMega, evolvesFrom, hasAttack, hpAtMost, retreatCostAtLeast } = filter
  return (
    (!names || names.includes(card.name)) &&
    (!types || types.some((type) => type === card.energyType || type === card.secondEnergyType)) &&
    (!tag || card.tags.includes(tag)) &&
    (!stage || (stage === 'evolution' ? card.evolvesFrom !== null : card.stage === stage)) &&
    (!kind || kind === card.type || kind === card.trainerKind) &&
    (!isMega || card.isMega) &&
    (!evolvesFrom || evolvesFrom.includes(card.evolvesFrom ?? '')) &&
    (!hasAttack || card.attacks.some(({ name }) => name === hasAttack)) &&
    (!hpAtMost || (card.hp ?? Infinity) <= hpAtMost) &&
    (!retreatCostAtLeast || (card.retreat ?? 0) >= retreatCostAtLeast)
  )
}

function isFilterMet(filter: TargetFilter, deckCards: readonly Card[], energyTypes: readonly EnergyType[]): boolean {
  const type = filter.energy?.type
  const attachesType = (card: Card) =>
    listCardSteps(card).some((step) => step.verb === 'attachFromZone' && step.type === type)
  const hasEnergy = !type || energyTypes.some((deckType) => deckType === type) || deckCards.some(attachesType)
  return hasEnergy && deckCards.some((card) => matchesFilter(card, filter))
}

/** Returns a condition of the Trainer text or Ability of `card` that no card of the deck meets. */
export function findUnmetFilter(
  card: Card,
  deckCards: readonly Card[],
  energyTypes: readonly EnergyType[],
): TargetFilter | undefined {
  const flipsCoins = (other: Card) => listCardSteps(other).some(({ verb }) => verb === 'flip' || verb === 'flipCoins')
  if (listCardSteps(card).some(({ verb }) => verb === 'forceNextHeads') && !deckCards.some(flipsCoins)) return {}
  // A card that searches for several kinds, such as Items and Tools, works with any of them.
  const filters = listTargetFilters(card)
  const unmetFilters = filters.filter((filter) => !isFilterMet(filter, deckCards, energyTypes))
  return unmetFilters.find(({ kind }) => !kind || kind === 'pokemon' || unmetFilters.length === filters.length)
}

/** How narrowly the effect of `card` selects its own side's Pokémon. Narrower effects are stronger. */
export function getSpecificity(card: Card): 'named' | 'typed' | 'general' {
  const filters = listTargetFilters(card)
  if (filters.some(({ names, evolvesFrom }) => names ?? evolvesFrom)) return 'named'
  return filters.some(({ types, tag, energy }) => types ?? tag ?? energy) ? 'typed' : 'general'
}

/** Whether `target` meets one of the conditions in the effect of `card`. */
export function isTargetOf(card: Card, target: Card): boolean {
  return listTargetFilters(card).some((filter) => matchesFilter(target, filter))
}
