import { formatPrintingId } from '@deck/domain/cards'
import { sourceExpansionSchema, sourcePrintingSchema } from '../../src/features/catalogue/expansion-file.ts'

/** Invents a Basic Pokémon of expansion Z1, in the shape of a set file. */
export function createPrinting(number, overrides = {}) {
  const id = formatPrintingId('Z1', number)
  return sourcePrintingSchema.parse({
    id,
    baseId: id,
    setCode: 'Z1',
    number,
    name: `Testmon ${number}`,
    rarity: '◊1',
    type: 'pokemon',
    energyType: 'lightning',
    stage: 'basic',
    hp: 120,
    retreat: 1,
    attacks: [{ name: 'Test Bolt', cost: ['lightning'], damage: 60 }],
    deckBuilderNr: 90_000 + number,
    ...overrides,
  })
}

export function createExpansionSource(printings, expansionOverrides = {}) {
  const expansion = { code: 'Z1', name: 'Test expansion', releasedAt: '2027-01-04', ...expansionOverrides }
  return { expansions: [sourceExpansionSchema.parse(expansion)], printings }
}
