import { expect, test } from '@jest/globals'
import { attackWith, BULBASAUR, collectOutcomes, DRAGONITE, listDamage, SQUIRTLE } from '../support/card-scenarios.ts'
import { active, pokemon, scenario } from '../support/scenario.ts'

const createFoe = (state) => ({ foe: active(DRAGONITE, state) })

test.each([
  [
    'Pikachu ex A1-096',
    'two Lightning Pokémon on a full Bench',
    60,
    { me: { bench: ['Zapdos A1-103', 'Electabuzz A1-101', SQUIRTLE] } },
  ],
  ['Nidoqueen A1-168', 'Nidoking on the Bench', 130, { me: { bench: ['Nidoking A1-171', SQUIRTLE] } }],
  ['Sylveon A3b-033', 'one Benched Evolution', 70, { me: { bench: [DRAGONITE, SQUIRTLE] } }],
  ['Illumise B2b-004', 'a Confused defender', 60, createFoe({ conditions: ['confused'] })],
  ["Team Rocket's Magmar B4a-006", 'one Special Condition', 60, createFoe({ conditions: ['confused'] })],
  [
    'Tangrowth A4-005',
    'a Retreat Cost of 3 that Ariados raises',
    170,
    { me: { bench: ['Ariados B1a-006'] }, ...createFoe({ tools: ['Giant Cape'] }) },
  ],
  ['Regigigas A2-143', '40 damage on it', 90, { state: { damage: 40 } }],
  ['Xerneas B1a-037', '50 damage on it', 70, { state: { damage: 50 } }],
  ['Regidrago B4a-057', 'damage on it', 40, { state: { damage: 10 } }],
  [
    'Teal Mask Ogerpon B4-019',
    '90 HP, a Giant Cape and 30 damage',
    80,
    { state: { damage: 30, tools: ['Giant Cape'] } },
  ],
  ['Pachirisu ex A2-061', 'a Tool', 80, { state: { tools: ['Giant Cape'] } }],
  [
    'Dedenne ex B3b-024',
    'two Tools in play',
    80,
    { state: { tools: ['Giant Cape'] }, me: { bench: [pokemon(SQUIRTLE, { tools: ['Giant Cape'] })] } },
  ],
  ['Lycanroc A3-101', 'less HP than the defender', 100, {}],
  ['Swalot B4-099', 'less HP than the defender', 30, {}],
  ['Ludicolo B1-055', 'one card in hand', 120, { me: { hand: ['Potion'] } }],
  ['Ludicolo B1-055', 'two cards in hand', 60, { me: { hand: ['Potion', 'Potion'] } }],
  ['Grafaiai B2a-070', 'three Energy types in play', 90, { me: { bench: [pokemon(SQUIRTLE, { water: 1, fire: 1 })] } }],
  ['Enamorus B3b-033', 'an Energy type in common', 120, createFoe({ psychic: 1 })],
  ['Enamorus B3b-033', 'no Energy type in common', 60, createFoe({ water: 1 })],
  [
    'Rotom ex B4-055',
    'an Item, a Fossil and a Tool discarded',
    50,
    { me: { discard: ['Potion', 'Helix Fossil', 'Giant Cape'] } },
  ],
  ['Porygon-Z B1a-058', "two Trainers in the opponent's deck", 60, { foe: { deck: ['Potion', 'Sabrina', SQUIRTLE] } }],
  ['Luxray B4-053', 'an opponent on 1 point', 130, { foe: { points: 1 } }],
  ['Honchkrow B1-149', 'one opposing Ability', 80, { foe: { bench: ['Greninja A1-089'] } }],
  ['Lillipup B3-137', 'a second Lillipup in hand', 40, { me: { hand: ['Lillipup B3-137', SQUIRTLE] } }],
  ['Vespiquen C1-008', 'two Sweet Honey in hand', 100, { me: { hand: ['Sweet Honey', 'Sweet Honey', 'Potion'] } }],
  ['Golurk B1-136', 'two heavy Pokémon on top of the deck', 120, { me: { deck: [DRAGONITE, DRAGONITE, SQUIRTLE] } }],
  [
    'Golurk B1-136',
    'four heavy Pokémon in the deck',
    180,
    { me: { deck: Array(4).fill(DRAGONITE) }, foe: { active: 'Mega Venusaur ex B1a-004' } },
  ],
  ['Skiddo A1-031', 'tails', 0, { coins: 'T' }],
  ['Kingler A1-069', 'one heads of two', 80, { coins: 'HT' }],
  ['Lickitung A1-201', 'two heads before tails', 120, { coins: 'HHT' }],
  ['Iron Moth B3a-005', 'one heads', 30, { coins: 'THT' }],
  ['Iron Moth B3a-005', 'three heads', 130, { coins: 'HHH' }],
  ['Ambipom B1-186', 'Lucky Mittens', 90, { state: { tools: ['Lucky Mittens'] }, coins: 'HHHT' }],
  [
    'Celebi ex A1a-003',
    'two Serperior, which double its one Grass Energy once',
    150,
    { me: { bench: ['Serperior A1a-006', 'Serperior A1a-006'] }, coins: 'HHH' },
  ],
  ['Hitmonchan ex B1-124', 'a defender that is weak to it', 50, { foe: { active: 'Snorlax A1-211' } }],
  ['Morgrem B1-164', 'a defender that takes 20 less', 50, { foe: { active: 'Melmetal A1-182' } }],
  ['Sableye B1-101', 'no card to discard', 0, {}],
  ['Sableye B1-101', 'a card to discard', 70, { me: { hand: ['Potion'] } }],
])('%s with %s does %i', (card, _situation, expected, setup) => {
  expect(attackWith(card, setup).foe.active.damage).toBe(expected)
})

test.each([
  [BULBASAUR, 30],
  [DRAGONITE, 80],
])('Super Fang leaves %s with %i HP', (card, expected) => {
  expect(attackWith('Bidoof A2-135', { foe: { active: card } }).foe.active.remainingHp).toBe(expected)
})

test('Tapu Lele counts the Energy on the Pokémon that it picks', () => {
  const game = attackWith('Tapu Lele A3-084', { foe: { bench: [pokemon(BULBASAUR, { grass: 3 })] } })
  expect(listDamage(game.choose('Bulbasaur').foe)).toEqual([0, 60])
})

test('random hits on one Pokémon are summed before its reduction', () => {
  expect(attackWith('Wugtrio ex A2b-019', createFoe({ tools: ['Heavy Helmet'] })).foe.active.damage).toBe(130)
})

test("Magcargo's random hits reach both sides, and never Magcargo", () => {
  const outcomes = collectOutcomes((seed) =>
    listDamage(attackWith('Magcargo A4-031', { me: { bench: [DRAGONITE] }, seed }).me),
  )
  expect(outcomes).toEqual([
    [0, 0],
    [0, 100],
    [0, 150],
    [0, 50],
  ])
})

test('Drayden adds a fifth hit to Draco Meteor', () => {
  const game = scenario({
    me: { ...active('Rayquaza ex P-A-064', { water: 4 }), hand: ['Drayden'] },
    foe: { active: 'Mega Venusaur ex B1a-004' },
  })
  expect(game.play('Drayden').attack('Draco Meteor').foe.active.damage).toBe(200)
})

test("Mega Kangaskhan ex's two attacks are each reduced", () => {
  expect(attackWith('Mega Kangaskhan ex B2-127', createFoe({ tools: ['Heavy Helmet'] })).foe.active.damage).toBe(80)
})

test("Mega Kangaskhan ex's second attack hits the promoted Pokémon", () => {
  const game = attackWith('Mega Kangaskhan ex B2-127', { foe: { active: SQUIRTLE, bench: [BULBASAUR, DRAGONITE] } })
  expect(game.choose('Dragonite').foe.active).toMatchObject({ name: 'Dragonite', damage: 40 })
})

test('Mega Kangaskhan ex makes no second attack once it is Knocked Out', () => {
  const setup = { state: { damage: 160 }, me: { bench: [SQUIRTLE] }, ...createFoe({ tools: ['Rocky Helmet'] }) }
  expect(attackWith('Mega Kangaskhan ex B2-127', setup).foe.active.damage).toBe(80)
})

test.each([
  [0, []],
  [10, ['Defiant Spark']],
])('Boltund with one Energy and %i damage can use %j', (damage, expected) => {
  expect(scenario({ me: active('Boltund A4a-031', { lightning: 1, damage }) }).attacks).toEqual(expected)
})

test.each([
  [['Uxie A2-075'], false],
  [['Uxie A2-075', 'Azelf A2-077'], true],
])('with %j on the Bench, Supreme Blast is allowed: %s', (bench, expected) => {
  const game = scenario({ me: { ...active('Mesprit A2-076', { psychic: 3 }), bench } })
  expect(game.attacks.includes('Supreme Blast')).toBe(expected)
})

test.each([
  [SQUIRTLE, 50],
  [DRAGONITE, 0],
])('Head Smash against %s does %i to Rampardos', (card, expected) => {
  expect(attackWith('Rampardos A2-089', { foe: { active: card } }).me.active.damage).toBe(expected)
})

test('Leech Life heals the damage that it did, Weakness included', () => {
  expect(
    attackWith('Kabutops A1-159', { state: { damage: 100 }, foe: { active: 'Snorlax A1-211' } }).me.active.damage,
  ).toBe(30)
})
