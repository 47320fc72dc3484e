import { isDeepStrictEqual } from 'node:util'
import type { CardEffect } from '@deck/domain/cards'
import { describeEffect } from '../wording/index.ts'
import bundledFingerprints from './fingerprints.json' with { type: 'json' }
import { isValidParameter, SCRIPTS } from './registry.ts'
import { createTemplateParser, type PrintedEffect, type TextTemplate } from './text-template.ts'

/** Script names by the fingerprint of their text. */
export type FingerprintTable = Record<string, string>

/** Returns the parameters of `scriptName` for `values`, or null if the script does not support them. */
export function bindParameters(scriptName: string, values: TextTemplate['values']): CardEffect['parameters'] | null {
  const names = SCRIPTS.get(scriptName)?.parameters
  if (names?.length !== values.length) return null
  const parameters: CardEffect['parameters'] = {}
  for (const [index, name] of names.entries()) {
    const value = values[index]!
    if (typeof name === 'number' ? name !== value : !isValidParameter(name, value)) return null
    if (typeof name === 'number') continue
    if (name in parameters && !isDeepStrictEqual(parameters[name], value)) return null
    parameters[name] = value
  }
  return parameters
}

/**
 * Returns a function that finds and words the script for a printed text. `script` is null when no known text matches it
 * apart from numbers, types and card names. `cardNames` are the names of all cards, those being imported included.
 */
export function createEffectMatcher(
  cardNames: Iterable<string>,
  fingerprints: FingerprintTable = bundledFingerprints,
): (effect: PrintedEffect) => CardEffect {
  const parseTemplate = createTemplateParser(cardNames)
  return (effect) => {
    const { fingerprint, values } = parseTemplate(effect)
    const script = fingerprints[fingerprint]
    const parameters = script ? bindParameters(script, values) : null
    if (!script || !parameters) return { script: null, parameters: {}, description: null }
    return { script, parameters, description: describeEffect(SCRIPTS.get(script)!.createEffect(parameters)) }
  }
}
