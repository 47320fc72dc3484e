import { cardIdSchema, singleLineTextSchema } from '@deck/contract/common'
import {
  CARD_LANGUAGES,
  COST_TYPES,
  formatPrintingId,
  normalizeTypography,
  POKEMON_TYPES,
  RARITIES,
  STAGES,
  TRAINER_KINDS,
} from '@deck/domain/cards'
import { z } from 'zod'

/** Fan datasets repeat the region of some Japanese and Korean names, as in "ガラル ガラル ジグザグマ". */
const REPEATED_FIRST_WORD = /^(\S+) (?=\1 )/

/** The copy limit, evolution and effects compare names exactly, so `Farfetch’d` must become `Farfetch'd`. */
const nameSchema = singleLineTextSchema.overwrite(normalizeTypography).min(1).max(80)
const translatedNameSchema = nameSchema.overwrite((name) => name.replace(REPEATED_FIRST_WORD, ''))
const printedTextSchema = z.string().trim().min(1).max(1000)

/** A key that does not apply may be null or absent. */
function allowNull<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullable().default(null)
}

/** One element of expansions.json. */
export const sourceExpansionSchema = z.strictObject({
  code: z.string().regex(/^[A-Za-z0-9-]{1,12}$/),
  name: nameSchema,
  releasedAt: z.iso.date(),
  cardCount: z.int().positive().optional(),
  isPromo: z.boolean().default(false),
  packs: z.array(nameSchema).default([]),
})

/** One element of a set file. It is strict, so that a misspelled key cannot silently drop an effect. */
export const sourcePrintingSchema = z
  .strictObject({
    id: cardIdSchema,
    name: nameSchema,
    setCode: z.string(),
    number: z.int().positive(),
    rarity: z.enum(RARITIES),
    type: z.enum(['pokemon', 'trainer']),
    trainerKind: allowNull(z.enum(TRAINER_KINDS)),
    energyType: allowNull(z.enum(POKEMON_TYPES)),
    secondEnergyType: allowNull(z.enum(POKEMON_TYPES)),
    stage: allowNull(z.enum(STAGES)),
    evolvesFrom: allowNull(nameSchema),
    hp: allowNull(z.int().positive().multipleOf(10)),
    weakness: allowNull(z.enum(POKEMON_TYPES)),
    retreat: allowNull(z.int().nonnegative()),
    isEx: z.boolean().default(false),
    isMega: z.boolean().default(false),
    tags: z.array(nameSchema).default([]),
    attacks: z
      .array(
        z.strictObject({
          name: nameSchema,
          cost: z.array(z.enum(COST_TYPES)),
          damage: z.int().nonnegative().multipleOf(10),
          modifier: allowNull(z.enum(['+', 'x'])),
          text: allowNull(printedTextSchema),
        }),
      )
      .default([]),
    ability: allowNull(z.strictObject({ name: nameSchema, text: printedTextSchema })),
    text: allowNull(printedTextSchema),
    packs: z.array(nameSchema).default([]),
    deckBuilderNr: z.int().positive(),
    baseId: cardIdSchema,
    names: z.partialRecord(z.enum(CARD_LANGUAGES), translatedNameSchema).default({}),
  })
  .refine(({ id, setCode, number }) => id === formatPrintingId(setCode, number), {
    path: ['id'],
    error: 'Expected setCode, a hyphen and number padded to three digits',
  })
  .refine(({ name, isEx }) => isEx === name.endsWith(' ex'), {
    path: ['isEx'],
    error: 'Expected true exactly when name ends in " ex"',
  })

export type SourceExpansion = z.infer<typeof sourceExpansionSchema>
export type SourcePrinting = z.infer<typeof sourcePrintingSchema>

export interface ExpansionSource {
  expansions: SourceExpansion[]
  printings: SourcePrinting[]
}
