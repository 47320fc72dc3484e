import type { CardZone } from '../../language/index.ts'
import { countBits, getLowestBit } from '../bits.ts'
import { getCardBit, getCardOwner, getPokemonOwner, getSideMask, NONE, Stat, toCardIndex } from '../indices.ts'
import type { CardIndex, PokemonIndex } from '../observer.ts'
import { getDiscardHolder } from '../state/board-state.ts'
import { ALL_CONDITIONS, PokemonFlag } from '../state/flags.ts'
import type { Game } from '../state/game.ts'
import { endLastingEffectsOn, swapSpotEffects } from './lasting-effects.ts'
import { hasStat, refreshPassives } from './passives.ts'
import { cureConditions } from './special-conditions.ts'
import { putCards } from './zones.ts'

const FLAGS_RESET_BY_EVOLUTION =
  PokemonFlag.BecameActiveThisTurn |
  PokemonFlag.UsedAbilityThisTurn |
  PokemonFlag.AttackedBefore |
  PokemonFlag.UsedFirstDamagePrevention

/** Returns the index that the next Benched Pokémon of `player` gets, or `NONE` when the Bench is full. */
export function findFreeBenchSpot(game: Game, player: number): PokemonIndex {
  return getLowestBit(getSideMask(player) & ~game.inPlayMask & ~(1 << game.getActive(player)))
}

/** Call it when a top card has changed, which can also change what the other passives in play reach. */
function refreshAnyPassives(game: Game): void {
  if (game.passiveCount > 0 || game.passiveHolderMask !== 0) refreshPassives(game)
}

export function putIntoPlay(game: Game, card: CardIndex, pokemon: PokemonIndex): void {
  game.inPlayMask |= 1 << pokemon
  game.setPokemonCards(pokemon, card, getCardBit(card))
  game.addFlags(pokemon, PokemonFlag.EnteredPlayThisTurn)
  refreshAnyPassives(game)
}

function replaceTopCard(game: Game, pokemon: PokemonIndex, card: CardIndex, evolutionStack: number): void {
  game.setPokemonCards(pokemon, card, evolutionStack)
  cureConditions(game, pokemon, ALL_CONDITIONS)
  game.clearFlags(pokemon, FLAGS_RESET_BY_EVOLUTION)
  endLastingEffectsOn(game, pokemon)
  refreshAnyPassives(game)
}

export function evolvePokemon(game: Game, pokemon: PokemonIndex, card: CardIndex): void {
  game.addFlags(pokemon, PokemonFlag.EvolvedThisTurn)
  replaceTopCard(game, pokemon, card, game.getEvolutionStack(pokemon) | getCardBit(card))
}

/** `pokemon` must have a card under its top card. */
export function devolvePokemon(game: Game, pokemon: PokemonIndex, source: CardIndex): void {
  const owner = getPokemonOwner(pokemon)
  const topBit = getCardBit(game.getTopCardIndex(pokemon))
  const stack = game.getEvolutionStack(pokemon) & ~topBit
  let newTop = toCardIndex(owner, getLowestBit(stack))
  for (let rest = stack; rest !== 0; rest &= rest - 1) {
    const card = toCardIndex(owner, getLowestBit(rest))
    if (game.cards[card]!.stage > game.cards[newTop]!.stage) newTop = card
  }
  putCards(game, owner, topBit, 'hand', source)
  replaceTopCard(game, pokemon, newTop, stack)
  discardSurplusTool(game, pokemon, source)
}

export function switchActive(game: Game, newActive: PokemonIndex, reason: 'retreat' | 'effect' | 'promotion'): void {
  const player = getPokemonOwner(newActive)
  const oldActive = game.getActive(player)
  game.setActive(player, newActive)
  game.addFlags(newActive, PokemonFlag.BecameActiveThisTurn)
  game.observer?.onSwitch?.(newActive, reason)
  cureConditions(game, oldActive, ALL_CONDITIONS)
  endLastingEffectsOn(game, oldActive)
  swapSpotEffects(game, oldActive, newActive)
}

/** Discards the Energy of `pokemon` and frees its index. The caller puts its cards into a zone. */
export function vacateSpot(game: Game, pokemon: PokemonIndex): void {
  for (let types = game.getEnergyTypeMask(pokemon); types !== 0; types &= types - 1) {
    const type = getLowestBit(types)
    const count = game.getEnergy(pokemon, type)
    game.addEnergy(pokemon, type, -count)
    game.addEnergy(getDiscardHolder(getPokemonOwner(pokemon)), type, count)
  }
  game.clearPokemon(pokemon)
  endLastingEffectsOn(game, pokemon)
  refreshPassives(game)
}

/** Tools follow the Pokémon into the deck, and are otherwise discarded. */
export function removeFromPlay(game: Game, pokemon: PokemonIndex, zone: CardZone, source: CardIndex): void {
  const player = getPokemonOwner(pokemon)
  putCards(game, player, game.getEvolutionStack(pokemon), zone, source)
  putCards(game, player, game.getTools(pokemon), zone === 'deck' ? 'deck' : 'discard', source)
  vacateSpot(game, pokemon)
}

export function attachTool(game: Game, pokemon: PokemonIndex, card: CardIndex): void {
  const tools = game.getTools(pokemon)
  if (getCardBit(card) < tools) game.addFlags(pokemon, PokemonFlag.NewerToolHasLowerSlot)
  else game.clearFlags(pokemon, PokemonFlag.NewerToolHasLowerSlot)
  game.setTools(pokemon, tools | getCardBit(card))
  refreshPassives(game)
}

export function removeTools(game: Game, pokemon: PokemonIndex, slots: number, zone: CardZone, source: CardIndex): void {
  game.setTools(pokemon, game.getTools(pokemon) & ~slots)
  putCards(game, getPokemonOwner(pokemon), slots, zone, source)
  refreshPassives(game)
}

/** Discards the newer of two Tools if `pokemon` has lost the Ability that allows a second one. */
export function discardSurplusTool(game: Game, pokemon: PokemonIndex, source: CardIndex): void {
  const tools = game.getTools(pokemon)
  if (countBits(tools) < 2 || hasStat(game, pokemon, Stat.extraTools)) return
  const lowerTool = 1 << getLowestBit(tools)
  const newerTool = game.hasAnyFlag(pokemon, PokemonFlag.NewerToolHasLowerSlot) ? lowerTool : tools & ~lowerTool
  removeTools(game, pokemon, newerTool, 'discard', source)
}

/** Discards the Stadium in play, if any, and puts `stadium`, which may be `NONE`, in its place. */
export function replaceStadium(game: Game, stadium: CardIndex, source: CardIndex): void {
  if (game.stadium !== NONE) putCards(game, getCardOwner(game.stadium), getCardBit(game.stadium), 'discard', source)
  game.stadium = stadium
  refreshPassives(game)
}
