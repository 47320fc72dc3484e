import { memoizeByCard } from '@deck/domain/cards'
import { resolveCardEffects } from '@deck/sim'
import type { Modifier, Step } from '@deck/sim/language'

/** Returns every object nested in `value`, except those under `skippedKeys`. A card's effects are plain data. */
export function listNodes(value: unknown, skippedKeys: readonly string[] = []): object[] {
  if (typeof value !== 'object' || value === null) return []
  const children = Object.entries(value).flatMap(([key, child]) =>
    skippedKeys.includes(key) ? [] : listNodes(child, skippedKeys),
  )
  return Array.isArray(value) ? children : [value, ...children]
}

export function listSteps(effects: unknown): Step[] {
  return listNodes(effects).filter((node): node is Step => 'verb' in node)
}

export function listModifiers(effects: unknown): Modifier[] {
  return listNodes(effects).filter((node): node is Modifier => 'kind' in node && node.kind === 'modifier')
}

export const listCardSteps = memoizeByCard((card) => listSteps(resolveCardEffects(card)))
