import { expect, test } from '@jest/globals'
import { presentResult } from '../src/deck/present-result.ts'

const presentRecommendation = (recommendation) =>
  presentResult({ recommendations: [recommendation] }).recommendations[0]

test('an energy change gives its new types as energy', () => {
  const recommendation = { changes: [], energyTypes: ['fire'], gain: 12.5, gainRange: [10, 15] }
  expect(presentRecommendation(recommendation)).toMatchObject({ energy: ['fire'], gain: 12.5 })
})

test('a play tip has neither energy nor gain', () => {
  const recommendation = { changes: [], energyTypes: null, gain: null, gainRange: null }
  expect(JSON.stringify(presentRecommendation(recommendation))).toBe('{"changes":[]}')
})
