import { expect, test } from '@jest/globals'
import { attackWith, DRAGONITE, flipCoins, SQUIRTLE } from '../support/card-scenarios.ts'
import { active, pokemon, scenario } from '../support/scenario.ts'

const mewSide = active('Mew ex A1a-032', { psychic: 3 })

test('a bonus for Heat-Up Crunch does not apply to the next copy of it', () => {
  const game = scenario({ me: mewSide, foe: { active: 'Mega Mawile ex B2-113' } })
  expect(game.attack('Genome Hacking').endTurn().attack('Genome Hacking').foe.active.damage).toBe(60 + 60)
})

test('Drayden adds no hit to a copied Draco Meteor', () => {
  const game = scenario({ me: { ...mewSide, hand: ['Drayden'] }, foe: { active: DRAGONITE } }).play('Drayden')
  const amounts = []
  game.state.observer = { onDamage: (_target, amount) => amounts.push(amount) }
  game.attack('Genome Hacking')
  expect(amounts).toEqual([4 * 50])
})

test('extra coins for Rabbit Jumping do not apply to a copy of it', () => {
  const game = scenario({ me: { ...mewSide, bench: ['Raboot C1-023'] }, foe: { active: 'Lopunny C1-116' } })
  expect(game.attack('Genome Hacking', flipCoins('HT')).foe.active.damage).toBe(40)
})

test("protection from effects does not prevent Galarian Stunfisk's damage on a retreat", () => {
  const foe = { ...active(SQUIRTLE, { water: 1 }), bench: [pokemon(DRAGONITE, { tools: ['Clear Veil'] })] }
  expect(attackWith('Galarian Stunfisk B2-117', { foe }).retreat('Dragonite').foe.active.damage).toBe(40)
})

test("protection from effects does not prevent Mega Sableye ex's return damage", () => {
  const foe = active('Snorlax A1-211', { water: 4, tools: ['Clear Veil'] })
  expect(attackWith('Mega Sableye ex B3b-041', { foe }).attack('Rollout').foe.active.damage).toBe(80 + 40)
})

/** Attaches `tools` to Revavroom in their order, and has the opponent's `attacker` use its attack on it. */
function attackRevavroom(attacker, tools) {
  const game = scenario({
    me: { ...active('Revavroom B4-115', { under: ['Varoom B4-114'] }), hand: ['Giant Cape', 'Leaf Cape'] },
    foe: active(attacker, { grass: 2 }),
  })
  for (const tool of tools) game.play(tool)
  game.endTurn()
  return game.attack(game.attacks[0])
}

test.each([
  ['Budew B3-013', 'Giant Cape', 'Leaf Cape'],
  ['Budew B3-013', 'Leaf Cape', 'Giant Cape'],
  ['Celebi A4a-006', 'Giant Cape', 'Leaf Cape'],
])('when %s takes its Ability, Revavroom keeps %s and discards the later %s', (attacker, firstTool, secondTool) => {
  expect(attackRevavroom(attacker, [firstTool, secondTool]).me).toMatchObject({
    active: { tools: [firstTool] },
    discard: [secondTool],
  })
})

test('Revavroom keeps both Tools under an effect that leaves its Ability', () => {
  expect(attackRevavroom('Bonsly B3-078', ['Giant Cape', 'Leaf Cape']).me.active.tools).toHaveLength(2)
})
