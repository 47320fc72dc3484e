import { expect, test } from '@jest/globals'
import { active, pokemon, scenario } from '../support/scenario.ts'

test('each Greninja uses its Ability once a turn', () => {
  const game = scenario({ me: { ...active('Greninja A1-089'), bench: ['Greninja A1-089'] } })
  game.useAbility('Greninja').useAbility('Greninja')
  expect([game.foe.active.damage, game.usableAbilities]).toEqual([40, []])
})

test('Vaporeon moves Water Energy for as long as there is some', () => {
  const game = scenario({ me: { ...active('Squirtle A1-053'), bench: [pokemon('Vaporeon A1a-019', { water: 2 })] } })
  game.useAbility('Vaporeon').useAbility('Vaporeon')
  expect([game.me.active.energy, game.usableAbilities]).toEqual([{ water: 2 }, []])
})

test.each([
  ['darkness', 20],
  ['water', 0],
])('attaching %s Energy to Darkrai ex does %i', (type, expected) => {
  const game = scenario({ me: { bench: ['Darkrai ex A2-110'], energyTypes: [type] } })
  expect(game.attach('Darkrai ex').foe.active.damage).toBe(expected)
})

test('Entei ex draws at the end of its own turn from the Active Spot only', () => {
  const game = scenario({
    me: { ...active('Entei ex A4a-010'), bench: ['Entei ex A4a-010'] },
    foe: active('Entei ex A4a-010'),
  }).endTurn()
  expect([game.me.hand.length, game.foe.hand.length]).toEqual([1, 1])
})

test('Meloetta searches when its turn starts', () => {
  const game = scenario({ foe: { ...active('Meloetta B2-070'), deck: Array(3).fill('Ralts B2-063') } })
  expect(game.endTurn().foe.hand).toEqual(['Ralts', 'Ralts'])
})

test('Miraidon ex switches in and gathers all Energy', () => {
  const game = scenario({
    me: {
      ...active('Snorlax A1-211', { water: 1 }),
      bench: [pokemon('Squirtle A1-053', { lightning: 2 })],
      hand: ['Miraidon ex B3a-019'],
    },
  })
  expect(game.play('Miraidon ex').accept().me.active).toMatchObject({
    name: 'Miraidon ex',
    energy: { water: 1, lightning: 2 },
  })
})

test("Charmeleon's Energy leaves the turn's attachment unused", () => {
  const game = scenario({ me: { ...active('Charmander B2b-007'), hand: ['Charmeleon B2b-008'] } })
    .play('Charmeleon')
    .accept()
  expect([game.me.active.energy, game.canAttach]).toEqual([{ fire: 1 }, true])
})

test('Raboot adds three coins to Rabbit Jumping', () => {
  const game = scenario({ me: { ...active('Buneary C1-115', { water: 1 }), bench: ['Raboot C1-023'] } })
  expect(game.attack('Rabbit Jumping', { coins: Array(5).fill('heads') }).foe.active.damage).toBe(100)
})

test('an Active Eevee evolves on the first turn', () => {
  const game = scenario({ me: { ...active('Eevee B1-184'), hand: ['Vaporeon A1a-019'] }, turn: 1 })
  expect(game.play('Vaporeon').me.active.name).toBe('Vaporeon')
})

test('Eevee ex evolves as Eevee does', () => {
  const game = scenario({ me: { ...active('Eevee ex A3b-056'), hand: ['Vaporeon A1a-019', 'Ivysaur A1-002'] } })
  expect(game.playableCards).toEqual(['Vaporeon'])
})
