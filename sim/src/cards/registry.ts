import { COST_TYPES, POKEMON_TYPES, type Card, type CardEffect } from '@deck/domain/cards'
import type { CardEffects, Effect, EffectKind, Script } from '../language/index.ts'
import * as scripts from './scripts/index.ts'

/** Every script by its export name, which catalogues store. */
export const SCRIPTS: ReadonlyMap<string, Script> = new Map(Object.entries(scripts))

const MAX_COUNT = 10
const MAX_AMOUNT = 990

const isOneOf = (allowed: readonly string[], value: unknown) => allowed.some((element) => element === value)
const isListOf = (value: unknown, isValid: (element: unknown) => boolean) =>
  Array.isArray(value) && value.length > 0 && value.every(isValid)

/** The end of a parameter's `name` gives its range. */
export function isValidParameter(name: string, value: unknown): boolean {
  const types = /energyTypes?$/i.test(name) ? COST_TYPES : POKEMON_TYPES
  if (/type$/i.test(name)) return isOneOf(types, value)
  if (/types$/i.test(name)) return isListOf(value, (element) => isOneOf(types, element))
  if (/names$/i.test(name)) return isListOf(value, (element) => typeof element === 'string')
  const maximum = /count$/i.test(name) ? MAX_COUNT : MAX_AMOUNT
  return typeof value === 'number' && Number.isInteger(value) && value >= 1 && value <= maximum
}

/** Returns null unless `effect` names a script of `kind` and gives it valid parameters. Operators can edit both. */
export function resolveEffect(effect: CardEffect, kind: EffectKind): Effect | null {
  const script = SCRIPTS.get(effect.script ?? '')
  if (script?.kind !== kind) return null
  const isValid = script.parameters.every(
    (name) => typeof name === 'number' || isValidParameter(name, effect.parameters[name]),
  )
  return isValid ? script.createEffect(effect.parameters) : null
}

/** The kind of the Ability or Trainer text of `card`. */
export function getEffectKind({ trainerKind }: Pick<Card, 'trainerKind'>): Exclude<EffectKind, 'attack'> {
  if (trainerKind === null) return 'ability'
  return trainerKind === 'item' || trainerKind === 'supporter' ? 'trainer' : trainerKind
}

export function resolveCardEffects(card: Card): CardEffects {
  const mainEffect = card.ability?.effect ?? card.effect
  return {
    main: mainEffect && resolveEffect(mainEffect, getEffectKind(card)),
    attacks: card.attacks.map(({ effect }) => effect && resolveEffect(effect, 'attack')),
  }
}

/** A card is simulated only if all of its text is. */
export function isCardSimulated(card: Card): boolean {
  const { main, attacks } = resolveCardEffects(card)
  const needsMainEffect = card.type === 'trainer' || card.ability !== null
  return (main !== null || !needsMainEffect) && card.attacks.every(({ effect }, index) => !effect || attacks[index])
}
