import type { Card } from '@deck/domain/cards'
import type { CardFilter } from '../../language/index.ts'
import { findSlots, type CardTable } from '../state/card-table.ts'
import type { Game } from '../state/game.ts'

/** Returns the slots of `player` whose cards match, in whichever zone they are. */
export type SlotQuery = (game: Game, player: number) => number

type CardTests = { [Key in keyof CardFilter]-?: (card: Card, value: NonNullable<CardFilter[Key]>) => boolean }

const CARD_TESTS: CardTests = {
  kind: (card, kind) => kind === card.type || kind === (card.trainerKind === 'fossil' ? 'item' : card.trainerKind),
  stage: (card, stage) => (stage === 'evolution' ? card.evolvesFrom !== null : card.stage === stage),
  types: (card, types) => types.some((type) => type === card.energyType || type === card.secondEnergyType),
  names: (card, names) => names.includes(card.name),
  exceptNames: (card, names) => !names.includes(card.name),
  tag: (card, tag) => card.tags.includes(tag),
  isEx: (card, isEx) => card.isEx === isEx,
  isMega: (card, isMega) => card.isMega === isMega,
  evolvesFrom: (card, names) => card.evolvesFrom !== null && names.includes(card.evolvesFrom),
  hasAttack: (card, name) => card.attacks.some((attack) => attack.name === name),
  hasAbility: (card) => card.ability !== null,
  exceptAbility: (card, name) => card.ability?.name !== name,
  hpAtMost: (card, hp) => card.type === 'pokemon' && card.hp !== null && card.hp <= hp,
  retreatCostAtLeast: (card, cost) => card.retreat !== null && card.retreat >= cost,
}

export function matchesCard(card: Card, filter: CardFilter): boolean {
  return Object.entries(filter).every(([key, value]) => CARD_TESTS[key as keyof CardFilter](card, value as never))
}

export function compileCardFilter(filter: CardFilter = {}): SlotQuery {
  // Games come in long runs between the same two decks, so the masks of the latest table are kept.
  let cachedTable: CardTable | undefined
  const masks = new Int32Array(2)
  function cacheMasks(table: CardTable): void {
    cachedTable = table
    masks.set(table.pools.map((pool) => findSlots(pool, (card) => matchesCard(card.definition, filter))))
  }
  return (game, player) => {
    if (game.table !== cachedTable) cacheMasks(game.table)
    return masks[player]!
  }
}
