import type { ActionList } from './actions.ts'
import { ActionKind } from './actions.ts'
import { countBits, getLowestBit } from './bits.ts'
import { CardKind, type CompiledCard } from './compiled-card.ts'
import { createContext } from './context.ts'
import { getCardBit, getSideMask, NONE, Stat, StatGroup, toCardIndex } from './indices.ts'
import type { CardIndex, PokemonIndex } from './observer.ts'
import { canPayForAttack } from './rules/attacks.ts'
import { findFreeBenchSpot } from './rules/board.ts'
import { findZoneEnergyTargets } from './rules/energy.ts'
import { hasStat, sumStat } from './rules/passives.ts'
import { removeCopies } from './rules/questions.ts'
import { canRetreat } from './rules/retreat.ts'
import { isFirstTurn } from './rules/turns.ts'
import type { KindSlots } from './state/card-table.ts'
import { IMMOBILE_CONDITIONS, Phase, PokemonFlag, TurnFlag } from './state/flags.ts'
import type { Game } from './state/game.ts'

/** Stands in for the turn timer: two Abilities that undo each other could otherwise prolong a turn forever. */
const MAX_REPEATED_USES = 40

function addForEachTarget(actions: ActionList, kind: number, targets: number): void {
  for (let rest = targets; rest !== 0; rest &= rest - 1) actions.add(kind, 0, getLowestBit(rest))
}

function listPlacements(game: Game, actions: ActionList): void {
  const player = game.turnPlayer
  const hasActive = game.isInPlay(game.getActive(player))
  const spot = hasActive ? findFreeBenchSpot(game, player) : game.getActive(player)
  if (hasActive) actions.add(ActionKind.EndTurn, 0, 0)
  if (spot === NONE) return
  const basics = removeCopies(game, player, game.getHand(player) & game.table.basicMasks[player]!)
  for (let rest = basics; rest !== 0; rest &= rest - 1) {
    actions.add(ActionKind.PlayCard, toCardIndex(player, getLowestBit(rest)), spot)
  }
}

function canEvolveFromHand(game: Game, pokemon: PokemonIndex, { evolvesFromId }: CompiledCard): boolean {
  const isNextStage =
    game.getTopCard(pokemon).nameId === evolvesFromId || hasStat(game, pokemon, Stat.evolvesAs, pokemon, evolvesFromId)
  if (!isNextStage || game.hasAnyFlag(pokemon, PokemonFlag.EvolvedThisTurn)) return false
  const isTooEarly = isFirstTurn(game) || game.hasAnyFlag(pokemon, PokemonFlag.EnteredPlayThisTurn)
  return (!isTooEarly || hasStat(game, pokemon, Stat.earlyEvolution)) && !hasStat(game, pokemon, Stat.cannotEvolve)
}

function canHoldAnotherTool(game: Game, pokemon: PokemonIndex): boolean {
  const tools = game.getTools(pokemon)
  return tools === 0 || countBits(tools) <= sumStat(game, pokemon, Stat.extraTools)
}

/** The slots of the Trainers that effects keep the owner of `active` from playing. */
function findLockedTrainers(game: Game, active: PokemonIndex, slots: KindSlots): number {
  if (hasStat(game, active, Stat.cannotPlayTrainers)) return slots.trainers
  return (
    (hasStat(game, active, Stat.cannotPlayItems) ? slots.items : 0) |
    (hasStat(game, active, Stat.cannotPlaySupporters) ? slots.supporters : 0) |
    (hasStat(game, active, Stat.cannotPlayStadiums) ? slots.stadiums : 0)
  )
}

/** Returns those of the slots `evolutions` whose earlier Stage the turn's player does not have in play. */
function findUnmatchedEvolutions(game: Game, evolutions: number): number {
  let unmatched = game.getReach(Stat.evolvesAs) === 0 ? evolutions : 0
  for (let rest = game.getPokemonMask(game.turnPlayer); rest !== 0; rest &= rest - 1) {
    unmatched &= ~game.table.evolutionMasks[game.getTopCardIndex(getLowestBit(rest))]!
  }
  return unmatched
}

/** The slots in the hand, without those that their kind of card rules out. */
function findCandidateCards(game: Game, active: PokemonIndex): number {
  const player = game.turnPlayer
  const slots = game.table.slotsByKind[player]!
  let candidates = game.getHand(player)
  if (game.hasTurnFlag(TurnFlag.PlayedSupporter)) candidates &= ~slots.supporters
  if (game.hasTurnFlag(TurnFlag.PlayedStadium)) candidates &= ~slots.stadiums
  if (game.mayHaveStatIn(active, StatGroup.TrainerLock)) candidates &= ~findLockedTrainers(game, active, slots)
  if (game.getPokemonMask(player) === getSideMask(player)) candidates &= ~slots.benchable
  const evolutions = candidates & slots.evolutions
  return evolutions === 0 ? candidates : candidates & ~findUnmatchedEvolutions(game, evolutions)
}

function listCardPlays(game: Game, actions: ActionList, cardIndex: CardIndex, active: PokemonIndex): void {
  const card = game.cards[cardIndex]!
  switch (card.kind) {
    case CardKind.Basic:
    case CardKind.Fossil:
      return actions.add(ActionKind.PlayCard, cardIndex, findFreeBenchSpot(game, game.turnPlayer))
    case CardKind.Evolution:
    case CardKind.Tool:
      for (let rest = game.getPokemonMask(game.turnPlayer); rest !== 0; rest &= rest - 1) {
        const pokemon = getLowestBit(rest)
        const fits =
          card.kind === CardKind.Tool ? canHoldAnotherTool(game, pokemon) : canEvolveFromHand(game, pokemon, card)
        if (fits) actions.add(ActionKind.PlayCard, cardIndex, pokemon)
      }
      return
    case CardKind.Stadium:
      if (game.stadium !== NONE && game.cards[game.stadium]!.nameId === card.nameId) return
      return actions.add(ActionKind.PlayCard, cardIndex, active)
    default:
      if (card.activation?.isUsable(game, createContext(cardIndex, active, active))) {
        actions.add(ActionKind.PlayCard, cardIndex, active)
      }
  }
}

function listHandPlays(game: Game, actions: ActionList, active: PokemonIndex): void {
  for (let rest = findCandidateCards(game, active); rest !== 0;) {
    const card = toCardIndex(game.turnPlayer, getLowestBit(rest))
    listCardPlays(game, actions, card, active)
    rest &= ~game.table.copyMasks[card]!
  }
}

function listAbilityUses(game: Game, actions: ActionList, holders: number): void {
  for (let rest = holders; rest !== 0; rest &= rest - 1) {
    const pokemon = getLowestBit(rest)
    const card = game.getTopCardIndex(pokemon)
    const activation = game.cards[card]!.activation!
    if (game.hasAnyFlag(pokemon, PokemonFlag.UsedAbilityThisTurn)) continue
    if (!activation.isOncePerTurn && game.repeatedUseCount >= MAX_REPEATED_USES) continue
    if (activation.isUsable(game, createContext(card, pokemon, pokemon)))
      actions.add(ActionKind.UseAbility, card, pokemon)
  }
}

function listStadiumUse(game: Game, actions: ActionList, active: PokemonIndex): void {
  const { stadium } = game
  if (game.cards[stadium]!.activation?.isUsable(game, createContext(stadium, active, active))) {
    actions.add(ActionKind.UseStadium, stadium, active)
  }
}

function isAttackLocked(game: Game, active: PokemonIndex, card: CardIndex, attackIndex: number): boolean {
  if (hasStat(game, active, Stat.cannotAttack, active, game.cards[card]!.attacks[attackIndex]!.nameId)) return true
  return hasStat(game, active, Stat.attackDisabled, active, attackIndex) && card === game.getTopCardIndex(active)
}

/** Appends the legal attacks of the turn's player to `actions`. */
export function listAttacks(game: Game, actions: ActionList): void {
  const active = game.getActive(game.turnPlayer)
  if (game.hasAnyFlag(active, IMMOBILE_CONDITIONS)) return
  const slots = hasStat(game, active, Stat.earlierAttacks)
    ? game.getEvolutionStack(active)
    : getCardBit(game.getTopCardIndex(active))
  for (let rest = slots; rest !== 0; rest &= rest - 1) {
    const card = toCardIndex(game.turnPlayer, getLowestBit(rest))
    const { attacks } = game.cards[card]!
    for (let index = 0; index < attacks.length; index++) {
      const attack = attacks[index]!
      const context = createContext(card, active, active)
      if (!canPayForAttack(game, attack, context)) continue
      if (game.mayHaveStatIn(active, StatGroup.Offence) && isAttackLocked(game, active, card, index)) continue
      if (attack.isAllowed === null || attack.isAllowed(game, context)) actions.add(ActionKind.Attack, card, index)
    }
  }
}

/** Fills `actions` with the legal actions of the deciding player. Copies of a card in the hand count once. */
export function listActions(game: Game, actions: ActionList): void {
  actions.count = 0
  if (game.questionOptions !== 0) return addForEachTarget(actions, ActionKind.Answer, game.questionOptions)
  if (game.phase === Phase.SetUp) return listPlacements(game, actions)

  const player = game.turnPlayer
  const active = game.getActive(player)
  actions.add(ActionKind.EndTurn, 0, 0)
  listAttacks(game, actions)
  listHandPlays(game, actions, active)
  const ownPokemon = game.getPokemonMask(player)
  const abilityHolders = ownPokemon & game.activationHolderMask & ~game.withoutAbilityMask
  if (abilityHolders !== 0) listAbilityUses(game, actions, abilityHolders)
  if (game.stadium !== NONE && !game.hasTurnFlag(TurnFlag.UsedStadium)) listStadiumUse(game, actions, active)
  if (game.zoneEnergy !== NONE)
    addForEachTarget(actions, ActionKind.AttachEnergy, findZoneEnergyTargets(game, ownPokemon))
  const bench = game.getBenchMask(player)
  if (bench !== 0 && canRetreat(game, active)) addForEachTarget(actions, ActionKind.Retreat, bench)
}
