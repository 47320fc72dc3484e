import { COST_TYPES, POKEMON_TYPES, type PokemonType } from '@deck/domain/cards'
import {
  FLAG_STATS,
  NUMERIC_STATS,
  SPECIAL_CONDITIONS,
  TRIGGER_EVENTS,
  type SpecialCondition,
} from '../language/index.ts'
import type { CardIndex, PokemonIndex } from './observer.ts'

/** Stands for a missing card, Pokémon, Energy or answer. */
export const NONE = -1

export const SLOTS_PER_PLAYER = 32
export const POKEMON_COUNT = 8
export const ALL_POKEMON = 0xff

export const toCardIndex = (player: number, slot: number): CardIndex => (player << 5) | slot
export const getCardOwner = (card: CardIndex): number => card >> 5
export const getCardSlot = (card: CardIndex): number => card & 31
export const getCardBit = (card: CardIndex): number => 1 << (card & 31)

export const getPokemonOwner = (pokemon: PokemonIndex): number => pokemon >> 2
/** The four Pokémon indices of `player`, as a mask. */
export const getSideMask = (player: number): number => 0b1111 << (player << 2)

/** Energy types are indices into `COST_TYPES`. */
export const COLORLESS = COST_TYPES.indexOf('colorless')

export function toEnergyIndex(type: PokemonType): number {
  const index = (COST_TYPES as readonly string[]).indexOf(type)
  if (index < 0) throw new Error(`type ${type} is not an Energy type`)
  return index
}

export const toEnergyMask = (types: readonly PokemonType[]): number =>
  types.reduce((mask, type) => mask | (1 << toEnergyIndex(type)), 0)

export const toTypeMask = (types: readonly (PokemonType | null)[]): number =>
  types.reduce((mask, type) => (type ? mask | (1 << POKEMON_TYPES.indexOf(type)) : mask), 0)

export const toConditionMask = (conditions: readonly SpecialCondition[]): number =>
  conditions.reduce((mask, condition) => mask | (1 << SPECIAL_CONDITIONS.indexOf(condition)), 0)

function enumerate<Name extends string>(names: readonly Name[], firstValue: number): Readonly<Record<Name, number>> {
  return Object.fromEntries(names.map((name, index) => [name, firstValue + index])) as Record<Name, number>
}

/** Stats and events are both hooks: the integers under which passives are looked up. */
export const Stat = enumerate([...NUMERIC_STATS, ...FLAG_STATS], 0)
export const GameEvent = enumerate(TRIGGER_EVENTS, Object.keys(Stat).length)
export const HOOK_COUNT = Object.keys(Stat).length + TRIGGER_EVENTS.length

/** Stats that are looked up together, so that one test can rule all of them out. Each value is a bit offset. */
export const StatGroup = { Offence: 0, Defence: 8, AttackCost: 16, TrainerLock: 24 } as const

const STATS_BY_GROUP: Record<keyof typeof StatGroup, readonly number[]> = {
  Offence: [
    Stat.cannotAttack,
    Stat.attackDisabled,
    Stat.attackNeedsHeads,
    Stat.damageDealt,
    Stat.doubleWeakness,
    Stat.extraType,
  ],
  Defence: [
    Stat.damageTaken,
    Stat.damageTakenOnHeads,
    Stat.damagePreventedUpTo,
    Stat.damagePrevented,
    Stat.damagePreventedOnHeads,
    Stat.firstDamagePrevented,
    Stat.noWeakness,
    Stat.survives,
    Stat.survivesOnHeads,
  ],
  AttackCost: [Stat.attackCost, Stat.doubleEnergy],
  TrainerLock: [Stat.cannotPlayTrainers, Stat.cannotPlayItems, Stat.cannotPlaySupporters, Stat.cannotPlayStadiums],
}

/** Indexed by hook: its `StatGroup`, or `NONE`. */
export const STAT_GROUPS_BY_HOOK = new Int8Array(HOOK_COUNT).fill(NONE)
for (const [name, group] of Object.entries(StatGroup)) {
  for (const stat of STATS_BY_GROUP[name as keyof typeof StatGroup]) STAT_GROUPS_BY_HOOK[stat] = group
}

const nameIds = new Map<string, number>()

/** Returns an integer that is equal for equal card or attack names. */
export function internName(name: string | null | undefined): number {
  if (!name) return NONE
  if (!nameIds.has(name)) nameIds.set(name, nameIds.size)
  return nameIds.get(name)!
}
