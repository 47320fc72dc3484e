import type { PokemonType } from '../cards/index.ts'
import templates from './finding-templates.json' with { type: 'json' }

/** The English wording of findings as an i18next namespace, shared by the app, the API and the command line. */
export const FINDING_TEMPLATES = templates

export type FindingCode = keyof typeof templates.codes

/** Cards and types are stored by id so that their names can be translated. A repeated card id means several copies. */
export type FindingParameter = number | string | { cardIds: string[] } | { types: PokemonType[] }

export interface Finding {
  /** A `FindingCode`. The type is wider because a newer server may send a code that this release lacks. */
  code: string
  parameters: Record<string, FindingParameter>
}

export function createFinding(code: FindingCode, parameters: Record<string, FindingParameter>): Finding {
  return { code, parameters }
}

export function referToCards(...cardIds: string[]): FindingParameter {
  return { cardIds }
}

export function isKnownFinding(finding: Finding): boolean {
  return finding.code in templates.codes
}

/** Returns the distinct cards that `finding` names, in parameter order. */
export function listFindingCardIds(finding: Finding): string[] {
  const cardIds = Object.values(finding.parameters).flatMap((parameter) =>
    typeof parameter === 'object' && 'cardIds' in parameter ? parameter.cardIds : [],
  )
  return [...new Set(cardIds)]
}

export function listFindingTypes(finding: Finding): PokemonType[] {
  return Object.values(finding.parameters).flatMap((parameter) =>
    typeof parameter === 'object' && 'types' in parameter ? parameter.types : [],
  )
}
