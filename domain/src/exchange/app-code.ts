import { decode, encode } from 'js-base64'
import { z } from 'zod'
import { ENERGY_TYPES, getSetCode, type Catalogue } from '../cards/index.ts'
import { cleanDeckName, type DeckContent } from '../decks/index.ts'
import { decodeBase64 } from './base64.ts'
import { parseCardReference } from './card-reference.ts'
import { addCardsToReading, createEmptyReading, type DeckReading } from './deck-reading.ts'

const VERSION_PREFIX = 'v1:'
const MAX_CARD_ID_LENGTH = 20

const payloadSchema = z.object({
  name: z.string().nullish(),
  cards: z.array(z.tuple([z.string().min(1).max(MAX_CARD_ID_LENGTH), z.int().min(1)])).min(1),
  energy: z.array(z.string().toLowerCase()).nullish(),
})

/** Returns `v1:` and Base64 of the deck as UTF-8 JSON. Unlike a game code, it keeps the name and the printings. */
export function encodeAppCode({ name, cards, energyTypes }: DeckContent): string {
  const payload = { name, cards: cards.map(({ cardId, count }) => [cardId, count]), energy: energyTypes }
  return VERSION_PREFIX + encode(JSON.stringify(payload))
}

function parsePayload(base64: string): z.infer<typeof payloadSchema> | null {
  if (!decodeBase64(base64)) return null
  try {
    return payloadSchema.parse(JSON.parse(decode(base64)))
  } catch {
    return null
  }
}

/** Returns null if `text` is not a well-formed `v1:` payload. */
export function readAppCode(text: string, catalogue: Catalogue): DeckReading | null {
  if (!text.toLowerCase().startsWith(VERSION_PREFIX)) return null
  const payload = parsePayload(text.slice(VERSION_PREFIX.length))
  if (!payload) return null

  const energyNames = [...new Set(payload.energy)]
  const findEnergyType = (name: string) => ENERGY_TYPES.find((type) => type === name)
  const energyTypes = energyNames.flatMap((name) => findEnergyType(name) ?? [])
  const reading: DeckReading = {
    ...createEmptyReading('app_code'),
    name: cleanDeckName(payload.name ?? '') || null,
    energyTypes: energyTypes.length > 0 ? energyTypes : null,
    invalidEnergyNames: energyNames.filter((name) => !findEnergyType(name)),
  }
  for (const [writtenId, count] of payload.cards) {
    const printingId = parseCardReference(writtenId, catalogue).id?.printingId ?? writtenId
    const setCode = getSetCode(printingId)
    const reason = catalogue.findExpansion(setCode) ? 'unknown_number' : 'unknown_set'
    if (catalogue.findPrinting(printingId)) addCardsToReading(reading, printingId, count)
    else reading.unresolved.push({ text: writtenId, count, reason, setCode })
  }
  return reading
}
