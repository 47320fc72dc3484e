import { createHash } from 'node:crypto'
import { normalizeTypography, type CardEffect, type PokemonType } from '@deck/domain/cards'
import type { EffectKind } from '../language/index.ts'

/** One rules text as it is printed in English, with symbols such as `[G]` for types. */
export interface PrintedEffect {
  kind: EffectKind
  text: string
  /** The name of the attack that has the text. */
  attackName?: string
}

export interface TextTemplate {
  /** A hash of the text without its values. The text cannot be recovered from it. */
  fingerprint: string
  /** The numbers, types, lists of types and lists of card names in the text, in order. */
  values: CardEffect['parameters'][string][]
}

const TYPES_BY_SYMBOL: Record<string, PokemonType> = {
  '[G]': 'grass',
  '[R]': 'fire',
  '[W]': 'water',
  '[L]': 'lightning',
  '[P]': 'psychic',
  '[F]': 'fighting',
  '[D]': 'darkness',
  '[M]': 'metal',
  '[N]': 'dragon',
  '[C]': 'colorless',
}

const SYMBOL = String.raw`\[[GRWLPFDMNC]\]`
const SEPARATOR = '(?:,? (?:and|or) (?:an? )?|, )'
/** The numbers in "Stage 2" and "1 of your" belong to the wording. */
const NUMBER = String.raw`(?<!Stage )\b(?!1 of\b)\d+`
/** An article that other cards print as a number: "Discard a [R] Energy" and "Discard 2 [R] Energy". */
const COUNTING_ARTICLE = /(?<=\b(?:discard|take|put|attach|move|draw) )an?(?= (?:\[.\] Energy|Energy|random|card\.))/gi

const createListPattern = (element: string) => `${element}(?:${SEPARATOR}${element})*`

function normalizeText({ text, attackName }: PrintedEffect): string {
  const countedText = normalizeTypography(text).replace(COUNTING_ARTICLE, '1')
  if (!attackName) return countedText
  // Only after these words is it a reference: an attack can also be named like a word of its text.
  return ["'s", 'use', 'used', 'have the'].reduce(
    (result, prefix) => result.replaceAll(`${prefix} ${attackName}`, `${prefix} {this}`),
    countedText,
  )
}

/** `cardNames` must include every card name that the texts mention. */
export function createTemplateParser(cardNames: Iterable<string>): (effect: PrintedEffect) => TextTemplate {
  const alternatives = [...new Set(cardNames)]
    .sort((left, right) => right.length - left.length)
    .map((name) => name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'))
  const name = String.raw`(?<!\p{L})(?:${alternatives.join('|')})(?!\p{L})`
  const namePattern = new RegExp(name, 'gu')
  const symbolPattern = new RegExp(SYMBOL, 'g')
  const valuePattern = new RegExp(`(${createListPattern(name)})|(${createListPattern(SYMBOL)})|${NUMBER}`, 'gu')

  return (effect) => {
    const values: TextTemplate['values'] = []
    const template = normalizeText(effect).replace(valuePattern, (match, names?: string, symbols?: string) => {
      const conjunction = / and /.test(match) ? ' and' : ''
      if (names) {
        values.push([...names.match(namePattern)!])
        return `{names${conjunction}}`
      }
      if (symbols) {
        const types = symbols.match(symbolPattern)!.map((symbol) => TYPES_BY_SYMBOL[symbol]!)
        values.push(types.length > 1 ? types : types[0]!)
        return types.length > 1 ? `{types${conjunction}}` : '{type}'
      }
      values.push(Number(match))
      return '{number}'
    })
    const singularTemplate = template.replace(/\b(card|coin|time|point)s\b/g, '$1').toLowerCase()
    return {
      fingerprint: createHash('sha256').update(`${effect.kind}:${singularTemplate}`).digest('hex').slice(0, 12),
      values,
    }
  }
}
