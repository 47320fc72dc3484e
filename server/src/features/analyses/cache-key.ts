import { createHash } from 'node:crypto'
import { ENGINE_VERSION, getDataVersion, type AnalysisData } from '@deck/analysis'
import { getDeckKey } from '@deck/domain/decks'
import { stringify } from 'safe-stable-stringify'
import type { AnalysisInput } from './stores.ts'

export function getCacheKey({ deck, allowedCopies }: AnalysisInput, data: AnalysisData): string {
  const allowedCopiesKey = allowedCopies
    ? createHash('sha256').update(stringify(allowedCopies)).digest('base64url')
    : 'any'
  return [ENGINE_VERSION, getDataVersion(data), getDeckKey(deck, data.catalogue), allowedCopiesKey].join('|')
}
