import catalogueData from '@deck/data/catalogue.json'
import { createCatalogue } from '@deck/domain/cards'
import { afterEach, expect, jest, test } from '@jest/globals'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { activateLanguage } from '../../src/i18n/index.ts'
import { getCardArtwork } from '../../src/ui/art/card-artwork.ts'
import { drawPips } from '../../src/ui/art/pips.ts'
import { CardFace } from '../../src/ui/cards/CardFace.tsx'
import { getPrintedName } from '../../src/ui/cards/face-content.ts'
import { renderComponent } from '../support/render-component.tsx'

const catalogue = createCatalogue(catalogueData)
const megaCharizard = catalogue.findCard('B1a-014')

afterEach(() => act(() => activateLanguage('en')))

test('the accessible name has the full name, type, HP, id and copies', () => {
  renderComponent(<CardFace card={megaCharizard} size="small" copies={2} />)
  expect(screen.getByRole('img', { name: 'Mega Charizard Y ex, Fire, 220 HP, B1a-014, 2 copies' })).toBeTruthy()
})

test('a mounted face follows a change of language', () => {
  renderComponent(<CardFace card={megaCharizard} size="medium" />)
  act(() => activateLanguage('de'))
  expect(screen.getByRole('img')).toHaveTextContent(/KP 220.*Glurak Y.*Phase 2/)
})

test('pips of one type share a ground path and a glyph path', () => {
  const layers = drawPips(['fire', 'fire', 'fire'], { size: 13 })
  expect(layers).toHaveLength(2)
  expect(layers[0].path.match(/M/g)).toHaveLength(3)
})

test('onPress receives the id of the printing', () => {
  const onPress = jest.fn()
  const reprint = catalogue.listPrintings(megaCharizard.id).at(-1)
  renderComponent(<CardFace card={megaCharizard} printing={reprint} size="medium" onPress={onPress} />)
  fireEvent.press(screen.getByRole('button'))
  expect(onPress).toHaveBeenCalledWith(reprint.id)
})

test('a large face shows the effect description', () => {
  const effect = { script: 'heal', parameters: {}, description: 'Heal 20.' }
  renderComponent(<CardFace card={{ ...catalogue.findCard('P-A-001'), effect }} size="large" />)
  expect(screen.getByText('Heal 20.')).toBeTruthy()
})

test('a card outside the catalogue is shown by its id', () => {
  renderComponent(<CardFace card={undefined} cardId="Z9-001" size="medium" />)
  expect(screen.getByRole('img', { name: 'Unknown card, Z9-001' })).toBeTruthy()
})

test.each([
  ['Mega Charizard Y ex', 'Charizard Y'],
  ['Méga-Dracaufeu Y-ex', 'Dracaufeu Y'],
  ['メガリザードンYex', 'リザードンY'],
])('the printed name of %s is %s', (localizedName, expected) => {
  expect(getPrintedName(megaCharizard, localizedName)).toBe(expected)
})

test.each(['Meganium', 'Toxapex'])('the printed name of %s is unchanged', (name) => {
  const card = catalogue.cards.find((candidate) => candidate.name === name)
  expect(getPrintedName(card, name)).toBe(name)
})

test('the artwork of every card is four well-formed paths', () => {
  const isWellFormed = ({ layers }) =>
    layers.length === 4 && layers.every(({ path }) => /^M[-\d., MLQCZlhv]+$/.test(path))
  expect(catalogue.cards.filter((card) => !isWellFormed(getCardArtwork(card)))).toEqual([])
})

test('the artwork of a card is stable across releases', () => {
  const { groundStyle, layers } = getCardArtwork(megaCharizard)
  expect({ ground: groundStyle.backgroundColor, accent: layers[1].color }).toEqual({
    ground: '#B81F3E',
    accent: '#FF9A62',
  })
})
