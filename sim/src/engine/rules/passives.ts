import { getLowestBit, hasBit } from '../bits.ts'
import { Group, type CompiledPassive } from '../compiled-card.ts'
import { createContext, type Context } from '../context.ts'
import { ALL_POKEMON, getPokemonOwner, getSideMask, NONE, Stat, toCardIndex } from '../indices.ts'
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
import {
  createPassiveEntry,
  createResolvedEntry,
  getAmountAgainst,
  getEntryCard,
  getEntryHolder,
  getEntryHook,
  getEntryIndex,
  getEntryReach,
  getEntrySource,
  isResolved,
  PassiveSource,
  type PassiveEntry,
} from '../state/passive-entry.ts'
import { selectPokemon } from './selection.ts'

export function getLastingPassive(game: Game, effect: LastingEffect): CompiledPassive {
  return game.cards[getLastingCard(effect)]!.lastingPassives[getLastingPassiveIndex(effect)]!
}

function matchesDetail(passive: CompiledPassive, detail: number): boolean {
  return passive.detail === NONE || passive.detail === detail
}

function applyInScope(game: Game, passive: CompiledPassive, context: Context, subjects: number): number {
  return selectPokemon(game, context, passive.scope, subjects) === 0 ? 0 : passive.takeEffect(game, context)
}

function applyCardPassive(
  game: Game,
  entry: PassiveEntry,
  subjects: number,
  counterpart: PokemonIndex,
  detail: number,
): number {
  const source = getEntrySource(entry)
  const holder =
    source === PassiveSource.Stadium ? game.getActive(getPokemonOwner(getLowestBit(subjects))) : getEntryHolder(entry)
  if (source === PassiveSource.Ability && hasBit(game.withoutAbilityMask, holder)) return 0
  const card = getEntryCard(entry)
  const passive = game.cards[card]!.passives[getEntryIndex(entry)]!
  return matchesDetail(passive, detail)
    ? applyInScope(game, passive, createContext(card, holder, counterpart), subjects)
    : 0
}

function applyLastingEffect(
  game: Game,
  effect: LastingEffect,
  subjects: number,
  counterpart: PokemonIndex,
  detail: number,
): number {
  const passive = getLastingPassive(game, effect)
  if (!matchesDetail(passive, detail) || game.turn < getFirstTurn(effect)) return 0
  const holder = getLastingHolder(effect)
  if (getLastingAnchor(effect) === Anchor.Spot && hasStat(game, holder, Stat.attackEffectsPrevented)) return 0
  const self = getLastingAnchor(effect) === Anchor.Player ? game.getActive(getPokemonOwner(holder)) : holder
  return (
    getCopyCount(effect) *
    applyInScope(game, passive, createContext(getLastingCard(effect), self, counterpart), subjects)
  )
}

/** Applies every passive on `hook` to `subjects`, which are Pokémon of one player, and sums the amounts. */
function applyPassives(
  game: Game,
  hook: number,
  subjects: number,
  counterpart: PokemonIndex = getLowestBit(subjects),
  detail = NONE,
): number {
  let total = 0
  for (let index = 0; index < game.passiveCount; index++) {
    const entry = game.getPassive(index)
    if (getEntryHook(entry) !== hook || (getEntryReach(entry) & subjects) === 0) continue
    if (isResolved(entry)) total += getAmountAgainst(entry, counterpart)
    else if (getEntrySource(entry) !== PassiveSource.LastingEffect)
      total += applyCardPassive(game, entry, subjects, counterpart, detail)
    else total += applyLastingEffect(game, game.getLasting(getEntryIndex(entry)), subjects, counterpart, detail)
  }
  return total
}

/** Sums the modifiers of `stat` on `pokemon`. For damage, `counterpart` is the other Pokémon in the attack. */
export function sumStat(
  game: Game,
  pokemon: PokemonIndex,
  stat: number,
  counterpart?: PokemonIndex,
  detail?: number,
): number {
  return game.mayHaveStat(pokemon, stat) ? applyPassives(game, stat, 1 << pokemon, counterpart, detail) : 0
}

export function hasStat(
  game: Game,
  pokemon: PokemonIndex,
  stat: number,
  counterpart?: PokemonIndex,
  detail?: number,
): boolean {
  return game.mayHaveStat(pokemon, stat) && applyPassives(game, stat, 1 << pokemon, counterpart, detail) > 0
}

/** Returns those of the Pokémon in the mask `candidates` that have `stat`. */
export function filterByStat(game: Game, candidates: number, stat: number): number {
  let matches = 0
  for (let rest = candidates & game.getReach(stat); rest !== 0; rest &= rest - 1) {
    if (applyPassives(game, stat, rest & -rest) > 0) matches |= rest & -rest
  }
  return matches
}

/** Queues the triggers of an `event` that happened to `subjects`, a non-empty mask of one player's Pokémon. */
export function raiseEvent(
  game: Game,
  event: number,
  subjects: number,
  counterpart: PokemonIndex,
  detail?: number,
): void {
  if ((game.getReach(event) & subjects) !== 0) applyPassives(game, event, subjects, counterpart, detail)
}

/** The Pokémon that a passive of `holder` may reach. `followsSwitches` means that its `self` can change. */
function findReach({ scope: { group } }: CompiledPassive, holder: PokemonIndex, followsSwitches: boolean): number {
  const ownSide = getSideMask(getPokemonOwner(holder))
  if (group === Group.self) return followsSwitches ? ownSide : 1 << holder
  if (group === Group.own) return ownSide
  return group === Group.opponent ? ALL_POKEMON ^ ownSide : ALL_POKEMON
}

function indexCard(game: Game, card: CardIndex, source: number, holder: PokemonIndex): void {
  const { passives } = game.cards[card]!
  for (let index = 0; index < passives.length; index++) {
    const passive = passives[index]!
    const { hook, scope, fixedModifier } = passive
    if (fixedModifier === null || game.table.changesTypesOrAbilities) {
      const reach = source === PassiveSource.Stadium ? ALL_POKEMON : findReach(passive, holder, false)
      game.appendPassive(createPassiveEntry(reach, hook, source, holder, card, index))
    } else {
      const { against, amount } = fixedModifier
      const context = createContext(card, holder, holder)
      const counterparts = against === null ? ALL_POKEMON : selectPokemon(game, context, against, ALL_POKEMON)
      game.appendPassive(
        createResolvedEntry(selectPokemon(game, context, scope, ALL_POKEMON), hook, counterparts, amount),
      )
    }
  }
}

function indexLastingEffect(game: Game, index: number): void {
  const effect = game.getLasting(index)
  const passive = getLastingPassive(game, effect)
  const reach = findReach(passive, getLastingHolder(effect), getLastingAnchor(effect) !== Anchor.Pokemon)
  game.appendPassive(createPassiveEntry(reach, passive.hook, PassiveSource.LastingEffect, 0, 0, index))
}

function findPokemonWithoutAbility(game: Game): number {
  let withoutAbility = 0
  for (let rest = filterByStat(game, game.inPlayMask, Stat.noAbilities); rest !== 0; rest &= rest - 1) {
    if (game.getTopCard(getLowestBit(rest)).hasAbility) withoutAbility |= rest & -rest
  }
  return withoutAbility
}

/** Rebuilds the index of passives. Call it when a card or a lasting effect enters or leaves play, or a top card changes. */
export function refreshPassives(game: Game): void {
  game.clearPassiveIndex()
  for (let rest = game.passiveHolderMask; rest !== 0; rest &= rest - 1) {
    const pokemon = getLowestBit(rest)
    indexCard(game, game.getTopCardIndex(pokemon), PassiveSource.Ability, pokemon)
    for (let tools = game.getTools(pokemon); tools !== 0; tools &= tools - 1) {
      indexCard(game, toCardIndex(getPokemonOwner(pokemon), getLowestBit(tools)), PassiveSource.Tool, pokemon)
    }
  }
  if (game.stadium !== NONE) indexCard(game, game.stadium, PassiveSource.Stadium, 0)
  // Triggers run in index order, and an opponent's delayed attack follows the player's own end-of-turn effects.
  for (let index = 0; index < game.lastingCount; index++) indexLastingEffect(game, index)

  if (game.getReach(Stat.noAbilities) === 0) return
  game.withoutAbilityMask = findPokemonWithoutAbility(game)
  // An Ability that removes Abilities may have been removed itself.
  if (game.withoutAbilityMask !== 0) game.withoutAbilityMask = findPokemonWithoutAbility(game)
}
