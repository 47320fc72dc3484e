import { getLowestBit, hasBit } from '../bits.ts'
import type { CompiledPassive } from '../compiled-card.ts'
import { createContext } from '../context.ts'
import { GameEvent, getPokemonOwner, NONE, POKEMON_COUNT, Stat, toCardIndex } from '../indices.ts'
import type { CardIndex, PokemonIndex } from '../observer.ts'
import type { Game } from '../state/game.ts'
import {
  Anchor,
  getCopyCount,
  getFirstTurn,
  getLastingAnchor,
  getLastingCard,
  getLastingHolder,
  getLastingPassiveIndex,
  type LastingEffect,
} from '../state/lasting-effect.ts'

export function getLastingPassive(game: Game, effect: LastingEffect): CompiledPassive {
  return game.cards[getLastingCard(effect)]!.lastingPassives[getLastingPassiveIndex(effect)]!
}

function matchesHook(passive: CompiledPassive, hook: number, detail: number): boolean {
  return passive.hook === hook && (passive.detail === NONE || passive.detail === detail)
}

function applyCardPassives(
  game: Game,
  card: CardIndex,
  holder: PokemonIndex,
  hook: number,
  subjects: number,
  counterpart: PokemonIndex,
  detail: number,
): number {
  const { passives } = game.cards[card]!
  let total = 0
  for (let index = 0; index < passives.length; index++) {
    const passive = passives[index]!
    if (matchesHook(passive, hook, detail))
      total += passive.apply(game, createContext(card, holder, counterpart), subjects)
  }
  return total
}

/** Applies every passive on `hook` to `subjects`, which are Pokémon of one player, and sums the amounts. */
function applyPassives(game: Game, hook: number, subjects: number, counterpart: PokemonIndex, detail: number): number {
  let total = 0
  for (let holders = game.passiveHolderMask; holders !== 0; holders &= holders - 1) {
    const holder = getLowestBit(holders)
    if (!hasBit(game.withoutAbilityMask, holder)) {
      total += applyCardPassives(game, game.getTopCardIndex(holder), holder, hook, subjects, counterpart, detail)
    }
    for (let tools = game.getTools(holder); tools !== 0; tools &= tools - 1) {
      const tool = toCardIndex(getPokemonOwner(holder), getLowestBit(tools))
      total += applyCardPassives(game, tool, holder, hook, subjects, counterpart, detail)
    }
  }
  for (let index = 0; index < game.lastingCount; index++) {
    const effect = game.getLasting(index)
    const passive = getLastingPassive(game, effect)
    if (!matchesHook(passive, hook, detail) || game.turn < getFirstTurn(effect)) continue
    const holder = getLastingHolder(effect)
    if (getLastingAnchor(effect) === Anchor.Spot && hasStat(game, holder, Stat.attackEffectsPrevented)) continue
    const self = getLastingAnchor(effect) === Anchor.Player ? game.getActive(getPokemonOwner(holder)) : holder
    total +=
      getCopyCount(effect) * passive.apply(game, createContext(getLastingCard(effect), self, counterpart), subjects)
  }
  if (game.stadium !== NONE) {
    const holder = game.getActive(getPokemonOwner(getLowestBit(subjects)))
    total += applyCardPassives(game, game.stadium, holder, hook, subjects, counterpart, detail)
  }
  return total
}

/** Sums the modifiers of `stat` on `pokemon`. For damage, `counterpart` is the other Pokémon in the attack. */
export function sumStat(game: Game, pokemon: PokemonIndex, stat: number, counterpart = pokemon, detail = NONE): number {
  return game.mayHaveStat(pokemon, stat) ? applyPassives(game, stat, 1 << pokemon, counterpart, detail) : 0
}

export function hasStat(
  game: Game,
  pokemon: PokemonIndex,
  stat: number,
  counterpart = pokemon,
  detail = NONE,
): boolean {
  return game.mayHaveStat(pokemon, stat) && applyPassives(game, stat, 1 << pokemon, counterpart, detail) > 0
}

/** Queues the triggers of an `event` that happened to `subjects`, a non-empty mask of one player's Pokémon. */
export function raiseEvent(
  game: Game,
  event: number,
  subjects: number,
  counterpart: PokemonIndex,
  detail = NONE,
): void {
  if (game.mayHaveTrigger(event)) applyPassives(game, event, subjects, counterpart, detail)
}

function indexPassive(game: Game, passive: CompiledPassive, holder: PokemonIndex): void {
  if (passive.hook >= GameEvent.ownTurnStart) game.markTrigger(passive.hook)
  else if (passive.affectsOnlySelf && holder !== NONE) game.markStat(holder, passive.hook)
  else for (let pokemon = 0; pokemon < POKEMON_COUNT; pokemon++) game.markStat(pokemon, passive.hook)
}

function indexCard(game: Game, card: CardIndex, holder: PokemonIndex): void {
  const { passives } = game.cards[card]!
  for (let index = 0; index < passives.length; index++) indexPassive(game, passives[index]!, holder)
  if (passives.length > 0 && holder !== NONE) game.passiveHolderMask |= 1 << holder
}

function findPokemonWithoutAbility(game: Game): number {
  let withoutAbility = 0
  for (let rest = game.inPlayMask; rest !== 0; rest &= rest - 1) {
    const pokemon = getLowestBit(rest)
    if (hasStat(game, pokemon, Stat.noAbilities) && game.getTopCard(pokemon).hasAbility) withoutAbility |= 1 << pokemon
  }
  return withoutAbility
}

/** Rebuilds the masks that let most look-ups return at once. Call it when a source of passives enters or leaves play. */
export function refreshPassives(game: Game): void {
  game.clearPassiveIndex()
  for (let rest = game.inPlayMask; rest !== 0; rest &= rest - 1) {
    const pokemon = getLowestBit(rest)
    indexCard(game, game.getTopCardIndex(pokemon), pokemon)
    for (let tools = game.getTools(pokemon); tools !== 0; tools &= tools - 1) {
      indexCard(game, toCardIndex(getPokemonOwner(pokemon), getLowestBit(tools)), pokemon)
    }
  }
  for (let index = 0; index < game.lastingCount; index++) {
    const effect = game.getLasting(index)
    const holder = getLastingAnchor(effect) === Anchor.Pokemon ? getLastingHolder(effect) : NONE
    indexPassive(game, getLastingPassive(game, effect), holder)
  }
  if (game.stadium !== NONE) indexCard(game, game.stadium, NONE)

  game.withoutAbilityMask = findPokemonWithoutAbility(game)
  // An Ability that removes Abilities may have been removed itself.
  if (game.withoutAbilityMask !== 0) game.withoutAbilityMask = findPokemonWithoutAbility(game)
}
