import { expect, test } from '@jest/globals'
import { getActionTarget } from '../../src/engine/actions.ts'
import { applyAction } from '../../src/engine/apply-action.ts'
import { NONE } from '../../src/engine/indices.ts'
import { listTableProfiles } from '../../src/players/profiles/deck-profile.ts'
import { findDefaultAction, findDefaultAnswer } from '../../src/players/search/default-actions.ts'
import { active, pokemon, scenario } from '../support/scenario.ts'

test.each([
  [50, 'Bulbasaur'],
  [40, 'Snorlax'],
])('with %i damage on a Benched Bulbasaur, the default target of Water Shuriken is %s', (damage, expectedName) => {
  const foe = { ...active('Snorlax A1-211'), bench: [pokemon('Bulbasaur A1-001', { damage })] }
  const { state } = scenario({ me: active('Greninja A1-089'), foe }).attach('Greninja')
  const profiles = listTableProfiles(state.table)
  const ability = findDefaultAction(state, profiles, NONE)
  applyAction(state, ability)

  const target = getActionTarget(findDefaultAnswer(state, profiles, ability))
  expect(state.getTopCard(target).definition.name).toBe(expectedName)
})
