import type { MetaResults } from '@deck/domain/meta'

/** Describes the imported results, whose files contain only per-archetype totals. */
export const BUNDLED_RESULTS: MetaResults = {
  formatName: 'Dual Fusion',
  firstResultDate: '2026-10-31',
  lastResultDate: '2026-11-26',
  eventCount: 68,
  entryCount: 7835,
  isEarly: false,
  sourceName: 'Limitless',
  sourceUrl: 'https://play.limitlesstcg.com',
}

export interface ArchetypeGuide {
  /** Replaces a source label that has the Pokémon of another label in reverse order. */
  name?: string
  /** Names of cards in the list. The cards in the archetype's name come first. */
  keyCards: string[]
  strategy: string
}

/** By the source's archetype id. */
export const ARCHETYPE_GUIDES: Record<string, ArchetypeGuide> = {
  'mega-charizard-y-ex-b1a-entei-ex-a4a': {
    keyCards: ['Mega Charizard Y ex', 'Entei ex', 'Charmeleon', 'Flame Patch', 'Wally'],
    strategy:
      'Open with Entei ex, which draws a card every turn it stays Active, and evolve Charmander behind it. Charmeleon gives your Active Fire Pokémon an extra Energy as it arrives. Retreating Entei ex or using Rainbow Cave fills the discard pile for Flame Patch, and Wally pays the Colorless part of Crimson Dive. Its 250 damage knocks out almost anything, but each use costs 50 HP and losing the Mega gives up 3 points, so bring it in to finish.',
  },
  'hoopa-ex-b4-mega-absol-ex-b1': {
    keyCards: ['Hoopa ex', 'Mega Absol ex', 'Darkrai ex', 'Cyrus', 'Deceptive Needle'],
    strategy:
      'Open with Hoopa ex and attack from your first Energy. Shadow Bullet hits for 30 and marks a Benched Pokémon with 20, which lets Cyrus pull it in for Dynamite Punch. Deceptive Needle and Darkrai ex add 10 and 20 without attacking. Use Mega Absol ex to strip Supporters from an opponent who is still setting up. All four Pokémon are ex and weak to Grass.',
  },
  'suicune-ex-a4a-baxcalibur-b2a': {
    keyCards: ['Suicune ex', 'Baxcalibur', 'Chien-Pao ex', 'Rare Candy', 'Eviolite'],
    strategy:
      'Lead with Suicune ex holding Eviolite and let its extra card a turn find Rare Candy and Baxcalibur. Fill your Bench: Crystal Waltz reaches 120 when both Benches are full. Baxcalibur then adds a second Water Energy to your Active Pokémon each turn, so Chien-Pao ex can finish any target for 130. There is no Arctibax, so an Item lock keeps Baxcalibur out of play.',
  },
  'mega-altaria-ex-b1-greninja-a1': {
    keyCards: ['Mega Altaria ex', 'Greninja', 'Chingling', 'Rare Candy', 'Lucky Egg'],
    strategy:
      'Chingling buys time: its free attack locks the opponent out of Items while your Energy goes to Swablu, and Lucky Egg refills your hand when an attack knocks it out. Use Rare Candy to reach Greninja, which stays on the Bench and places 20 damage a turn. With a full Bench, Mega Harmony hits for 130 on two Energy. Cyrus pulls in whatever Greninja has softened.',
  },
  'umbreon-c1-hydreigon-b1': {
    keyCards: ['Umbreon', 'Hydreigon', 'Eevee', 'Mega Sableye ex', 'Deceptive Needle'],
    strategy:
      'An Active Eevee evolves at once, and Umbreon hits Basic Pokémon for 80 on one Energy, or 90 with Deceptive Needle. While it applies pressure, take Deino to Hydreigon with Rare Candy. Hydreigon handles the evolved Pokémon that Umbreon hits for only 30: its Ability and your Energy for the turn pay for a 130-damage Hyper Ray every turn, at 30 HP a time.',
  },
  'mega-altaria-ex-b1-espeon-b3a': {
    keyCards: ['Mega Altaria ex', 'Espeon', 'Darkrai', 'Igglybuff', 'Swablu'],
    strategy:
      'Keep the opposing Active Pokémon Asleep. Igglybuff does it for free, Swablu and Espeon for one Energy, and an Active Eevee can become Espeon on your first turn. Each Darkrai on your Bench adds 20 damage whenever a turn ends with that Pokémon Asleep. Meanwhile put two Energy on Swablu and fill the Bench, so that Mega Altaria ex can finish with 130 a turn. Avoid opening with Darkrai, which costs two Energy to retreat.',
  },
  'magnezone-b1a-miraidon-ex-b3a': {
    keyCards: ['Magnezone', 'Miraidon ex', 'Oricorio', 'Magneton', 'Magnemite'],
    strategy:
      'Put Oricorio in front, where attacks from Pokémon ex cannot damage it, while Magneton charges itself on the Bench. Use Volt Charge before you evolve, because Magnezone does not have it. Mirror Shot deals 90 and makes the reply depend on a coin flip. Keep Miraidon ex in hand as the finisher: it takes all your Energy as it enters and deals 20 more for each. Professor Turo returns it to the deck if you had to open with it.',
  },
  'mega-greninja-ex-c1-greninja-ex-b1': {
    name: 'Mega Greninja ex / Greninja',
    keyCards: ['Mega Greninja ex', 'Greninja', 'Greninja ex', 'Frogadier', 'Suicune ex'],
    strategy:
      'Open with Suicune ex, which draws cards and takes about half of your points. Leave a Bench space open: evolving into Frogadier fetches the second one from your deck. Make one a Greninja for 20 damage a turn anywhere, and the other your attacker. Mega Greninja ex deals 100 for two Energy and stops its target from retreating, which pairs well with Cyrus. Greninja ex swaps out a damaged Active Pokémon for free. Every Pokémon here is weak to Lightning.',
  },
  'giratina-ex-c1-dragonair-b4': {
    keyCards: ['Giratina ex', 'Dragonair', 'Rainbow Cave', 'Drampa', 'Dratini'],
    strategy:
      'Use the discard pile as an Energy store. Rainbow Cave discards the Energy in your Energy Zone and gives you the next one, and each Benched Dragonair returns one a turn to your Active Dragon. That finds both Grass and Psychic for Dragon Impact, and replaces the two Energy it discards so that Giratina ex can deal 140 again. Until then, attack with Slash or with Drampa. Keep Dratini out of the Active Spot: Dragonair has only 80 HP.',
  },
  'greninja-ex-b1-mega-greninja-ex-c1': {
    keyCards: ['Greninja ex', 'Mega Greninja ex', 'Frogadier', 'Suicune ex', 'Soothing Shore'],
    strategy:
      'Suicune ex draws and takes the early points while one Frogadier fetches the other, so keep a Bench space free. Then rotate attackers: Greninja ex and Mega Greninja ex both deal 100 for two Energy, and Shifting Stream moves the damaged one to the Bench without discarding Energy. Soothing Shore heals it 20 a turn there. The list has one copy of each Stage 2, so use May to look for the one you need. Every Pokémon here is weak to Lightning.',
  },
  'mega-lucario-ex-b3-lucario-a2': {
    keyCards: ['Mega Lucario ex', 'Lucario', 'Riolu', 'Korrina', 'Arena of Antiquity'],
    strategy:
      'Stack damage bonuses for one-hit knockouts. Mega Lucario ex deals 90 on two Energy and 140 on three, and a Benched Lucario adds 20. Against a Pokémon ex, Arena of Antiquity and Korrina raise that to 210. Bonsly buys time without using Energy, and Hitmonlee damages the Bench to give Cyrus a target. Losing the Mega gives up 3 points, so be careful against Psychic attackers.',
  },
  'vespiquen-ex-b4-shuckle-ex-a4': {
    keyCards: ['Vespiquen ex', 'Shuckle ex', 'Teal Mask Ogerpon ex', 'Fragrant Forest', 'Leaf Cape'],
    strategy:
      'Shuckle ex absorbs the early attacks while Combee collects two Energy. Retreat it with X Speed, then discard it with Chase Order: Vespiquen ex deals 140, and the opponent gets no points for the damage they spent. Fragrant Forest finds another Basic Pokémon to discard each turn. Keep Teal Mask Ogerpon ex in play against Sleep and Poison. Every Pokémon here is weak to Fire.',
  },
  'mega-manectric-ex-b2b-heliolisk-b4': {
    keyCards: ['Mega Manectric ex', 'Heliolisk', 'Clemont', "Clemont's Backpack", 'Training Area'],
    strategy:
      "Open with Helioptile and take the first point with Heliolisk, which deals 40 for one Energy and 10 to every Benched Pokémon. Clemont finds it along with Clemont's Backpack, which adds 20 to each of those hits. Mega Manectric ex then grows with your score: 80 damage at no points, 110 at one and 140 at two. It retreats for free, and the spread damage lets Cyrus choose its target.",
  },
  'mega-mewtwo-x-ex-mew-ex-c1': {
    keyCards: ['Mega Mewtwo X ex', 'Mew ex', 'Peculiar Plaza', 'Eviolite', 'Korrina'],
    strategy:
      'Open with Mew ex, whose coin flips put up to three Energy on a Benched Mega Mewtwo X ex. Peculiar Plaza lets both retreat for free, and any Stadium raises Dual Impact from 100 to 140. The Mega is also a Fighting Pokémon, so Korrina and Arena of Antiquity take it to 190 against a Pokémon ex. Hold a spare Stadium in case yours is removed. Both Pokémon ex are weak to Darkness.',
  },
  'hydreigon-mega-absol-ex-b1': {
    keyCards: ['Hydreigon', 'Mega Absol ex', 'Bombirdier', 'Rare Candy', 'Deceptive Needle'],
    strategy:
      'Mega Absol ex attacks early and discards Supporters while you look for Rare Candy and Hydreigon. Pull it back before it gives up 3 points; with Bombirdier on the Bench that costs nothing. Hydreigon needs no stored Energy: its Ability and your Energy for the turn pay for a 130-damage Hyper Ray, or 140 with Deceptive Needle. Each charge costs it 30 HP, but it gives up only 1 point.',
  },
  'mega-sceptile-ex-b3-greninja-a1': {
    keyCards: ['Mega Sceptile ex', 'Greninja', 'Pheromosa', 'Rare Candy', 'Furfrou'],
    strategy:
      'Lead with Pheromosa, or else Furfrou, while Treecko collects two Energy, and spend your first Rare Candy on Mega Sceptile ex. Terminating Tail deals 130 and Poisons, and your Energy for the turn replaces the one it discards. With Poison and 20 from Greninja, that is 160 before the opponent moves. Bench damage from Pheromosa, Grovyle and Greninja sets up Cyrus. Fire attackers are the main threat.',
  },
  'mega-mewtwo-x-ex-c1-mega-diancie-ex-b3b': {
    keyCards: ['Mega Mewtwo X ex', 'Mega Diancie ex', 'Carbink', 'Peculiar Plaza', 'Eviolite'],
    strategy:
      'Open with Carbink and bench two Pokémon, so that each Glittering Gift adds two Energy. Mega Diancie ex counts Psychic Energy across all your Pokémon and deals 160 with six in play. Mega Mewtwo X ex needs only its own three and a Stadium for 140. Peculiar Plaza makes every retreat free, so rotate a damaged Mega out before it gives up 3 points.',
  },
  'chien-pao-ex-baxcalibur-b2a': {
    keyCards: ['Chien-Pao ex', 'Baxcalibur', 'Rare Candy', 'Hiking Trail', 'Eviolite'],
    strategy:
      'Play out your hand and refill it with Hiking Trail and Copycat until Rare Candy gets Baxcalibur into play. Diving Icicles deals 130 to any Pokémon, so remove their main attacker while it is still on the Bench. The attack discards all your Water Energy on Chien-Pao ex: one Baxcalibur reloads it every other turn, two reload it every turn. Every Pokémon here is weak to Metal.',
  },
  'lopunny-raboot-c1': {
    keyCards: ['Lopunny', 'Raboot', 'Azumarill', 'Sightseer', 'Lisia'],
    strategy:
      'Each Raboot in play gives Rabbit Jumping three more coins. For one Energy, Lopunny averages 100 damage with one Raboot and 160 with two; Azumarill needs two Energy and averages 150 or 240. Lisia finds Buneary and Scorbunny, and Sightseer finds their evolutions. Every Pokémon gives up only 1 point, so you can afford to trade attackers, but open with Buneary or Marill and keep Scorbunny and Raboot on the Bench.',
  },
  'umbreon-c1-mega-absol-ex-b1': {
    keyCards: ['Umbreon', 'Mega Absol ex', 'Eevee', 'Deceptive Needle', 'Sabrina'],
    strategy:
      'Win before the opponent evolves. An Active Eevee becomes Umbreon at once and hits Basic Pokémon for 80 on one Energy, or 90 with Deceptive Needle. Sabrina and Repel push a wall aside to reach the small Pokémon behind it. Spare Energy goes to Mega Absol ex, which deals 80 to evolved Pokémon too and discards the Supporters they need to recover.',
  },
  'umbreon-c1-mega-sableye-ex-b3b': {
    keyCards: ['Umbreon', 'Mega Sableye ex', 'Eviolite', 'Lucky Ice Pop', 'Pokémon Center Lady'],
    strategy:
      'Umbreon takes early points by hitting Basic Pokémon for 80 on one Energy. Then settle in with Mega Sableye ex: Cursed Jewel deals 80, and an attacker that damages it next turn takes 40. Eviolite cuts each hit by 20, and five healing cards keep it standing. Hold it back against attackers that can knock it out in one hit, because it gives up 3 points.',
  },
  'mega-greninja-ex-c1-suicune-ex-a4a': {
    keyCards: ['Mega Greninja ex', 'Suicune ex', 'Greninja', 'Frogadier', 'Cyrus'],
    strategy:
      'Suicune ex is your first attacker and draws a card a turn. Frogadier fetches its twin onto the Bench, which also adds 20 to Crystal Waltz. Each Greninja places 20 damage a turn, so Cyrus always has a target. Finish with Mega Greninja ex, which deals 100 and stops that target from retreating. Every Pokémon here is weak to Lightning.',
  },
  'pikachu-ex-pawmot-c1': {
    keyCards: ['Pikachu ex', 'Pawmot', 'Light Ball', 'Rare Candy', 'Electric Generator'],
    strategy:
      'With Light Ball, Pikachu ex deals 60 for one Energy and 160 with Thundertail. Thundertail discards two Energy, which Pawmot and your Energy for the turn replace, so get Pawmot out early with Rare Candy. Pawmi retreats for free: open with it and try Electric Generator on a Benched Pikachu ex. No Pokémon here has more than 120 HP, so you need to strike first.',
  },
  'entei-ex-a4a-charizard-c1': {
    keyCards: ['Entei ex', 'Charizard', 'Charmeleon', "Blue's Provocation", 'Flame Patch'],
    strategy:
      "Entei ex draws a card a turn and deals 120 once it has four Fire Energy. Get there early with Charmeleon's extra Energy, or by discarding one with Rainbow Cave and recovering it with Flame Patch. After that, send your Energy to a Benched Charizard: each one deals 30 to the opposing Active Pokémon. Charizard also unlocks Blue's Provocation, which pulls in any Benched Pokémon.",
  },
  'hoopa-ex-b4-mega-sableye-ex-b3b': {
    keyCards: ['Hoopa ex', 'Mega Sableye ex', 'Darkrai ex', 'Cyrus', 'Deceptive Needle'],
    strategy:
      'Open with Hoopa ex. It attacks for one Energy and damages the Bench, which gives both copies of Cyrus a target. Deceptive Needle and Darkrai ex add damage outside your attack. When their main attacker arrives, answer with Mega Sableye ex: it deals 80, and hitting it back costs them 40. Play Mars when they are a point from winning to leave them one card. All four Pokémon are weak to Grass.',
  },
  'mega-skarmory-ex-c1-mantyke-a4a': {
    keyCards: ['Mega Skarmory ex', 'Mantyke', 'Will', 'Metal Core Barrier', 'Soothing Shore'],
    strategy:
      'Mantyke attacks for free to put a Water Energy on a Benched Mega Skarmory ex. That pays the Colorless part of Shredding Claw and lets Soothing Shore heal it every turn. Will guarantees the first heads, so the attack deals at least 140. The deck depends on its one Mega: time Metal Core Barrier for their biggest attack, and expect trouble from Fire.',
  },
  'dedenne-ex-b3b-indeedee-ex-b1': {
    keyCards: ['Dedenne ex', 'Indeedee ex', 'Oricorio', 'Eviolite', 'Small Balloon'],
    strategy:
      'Fill your Bench and give every Pokémon a Tool: Dede-Circuit deals 40 for each, so four Tools make 160 on two Energy. Put Eviolite or Giant Cape on your attacker and Small Balloon on the support. Each Indeedee ex heals your Active Pokémon 20 a turn. Against decks that attack only with Pokémon ex, lead with Oricorio, which their attacks cannot damage.',
  },
  'miraidon-ex-b3a-magnezone-b1a': {
    name: 'Miraidon ex / Zeraora',
    keyCards: ['Miraidon ex', 'Zeraora', 'Magnezone', 'Magneton', 'Professor Turo'],
    strategy:
      'Open with Zeraora, never Miraidon ex if you can help it. Zeraora gains an Energy after your first turn, and each Magneton gains one every turn. Keep Miraidon ex in hand and a Bench space free until it can take a knockout. It enters the Active Spot with all your Energy and deals 160 with seven. The second copy can take that Energy over, and Professor Turo then removes the damaged one. Every Pokémon here is weak to Fighting.',
  },
  'dragonair-mega-rayquaza-ex-b4': {
    keyCards: ['Dragonair', 'Mega Rayquaza ex', 'Rainbow Cave', 'Drampa', 'Dratini'],
    strategy:
      'Rainbow Cave and Drampa put Energy in the discard pile, and each Benched Dragonair returns one a turn to your Active Dragon. Let Drampa attack for 70 on that recycled Energy while you load Mega Rayquaza ex on the Bench. Mega Burst spends all its Energy for 50 damage each, and with two Dragonair it can repeat for 150 every turn. Protective Poncho shields a Dragonair from Bench damage.',
  },
  'milotic-ex-b3b-eevee-ex-a3b': {
    keyCards: ['Milotic ex', 'Eevee ex', 'Wallace', 'Vaporeon', 'Chien-Pao ex'],
    strategy:
      'Feebas has only 30 HP, so evolve it straight from the deck with Wallace. Milotic ex gives itself an extra Energy each turn, and Water Pulse deals 80 and leaves the target Asleep. Eevee ex becomes whichever partner you need: Vaporeon moves Energy from a Benched Milotic ex to Chien-Pao ex for 130 on any target, and Vaporeon ex forces their attacker out of the Active Spot.',
  },
}
