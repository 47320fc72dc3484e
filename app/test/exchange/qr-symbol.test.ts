import { encodeGameCode } from '@deck/domain/exchange'
import { getArchetypeDeck } from '@deck/domain/meta'
import { expect, test } from '@jest/globals'
import { bundledCatalogue } from '../../src/features/catalogue/use-catalogue.ts'
import { createQrSymbol } from '../../src/features/exchange/share/qr-symbol.ts'
import { bundledMeta } from '../../src/features/meta/use-meta.ts'

const gameCode = encodeGameCode(getArchetypeDeck(bundledMeta.archetypes[0]), bundledCatalogue)
const symbol = createQrSymbol(gameCode, 'game_code')

test('a game code is a version 9 symbol of 53 modules inside a quiet zone of 4', () => {
  expect(symbol.moduleCount).toBe(61)
})

test('a game code has error correction level H', () => {
  // The first two modules of row 8 encode the level. Both are light only for H.
  expect(symbol.path).not.toMatch(/M[45] 12h/)
})
