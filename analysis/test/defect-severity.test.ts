import { expect, test } from '@jest/globals'
import { getDefectSeverity } from '../src/estimator/defect-severity.ts'
import { catalogue } from './support/fixtures.ts'

const RARE_CANDY = 'A3-144'
const CROBAT_LINE = ['A1-172', 'A2a-050', RARE_CANDY]
const CARNIVINE = 'A2a-009'
const ARCEUS_EX = 'A2a-071'
const DRAGONITE_EX_LINE = ['A3b-051', 'A3b-053', RARE_CANDY]
const PICHU = 'A4-066'
const DARKRAI_EX = 'A2-110'

function getSeverity(cardIds, energyType) {
  const cards = cardIds.map((cardId) => ({ cardId, count: 2 }))
  return getDefectSeverity({ cards, energyTypes: [energyType] }, catalogue)
}

test('a Pokémon that is played for its Ability alone is no defect', () => {
  expect(getSeverity([...CROBAT_LINE, CARNIVINE, ARCEUS_EX], 'grass')).toBe(0)
})

test('an attacker that gets its second type from another Pokémon is no defect', () => {
  expect(getSeverity([...DRAGONITE_EX_LINE, PICHU], 'water')).toBe(0)
})

test('an attacker with no source of its second type is a defect', () => {
  expect(getSeverity(DRAGONITE_EX_LINE, 'water')).toBe(1)
})

test('an energy type that no attack uses is a defect, even when the attackers have Abilities', () => {
  expect(getSeverity([...CROBAT_LINE, DARKRAI_EX], 'water')).toBe(1)
})
