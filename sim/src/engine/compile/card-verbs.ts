import type { CardMove, CardStep } from '../../language/index.ts'
import { countBits, getLowestBit } from '../bits.ts'
import { NEXT, WAIT, type Instruction, type Predicate, type Query } from '../compiled-card.ts'
import { getController, getSelf, getSourceCard, type Context } from '../context.ts'
import { getCardBit, getCardOwner, NONE, toCardIndex } from '../indices.ts'
import { findFreeBenchSpot, putIntoPlay, removeTools, replaceStadium } from '../rules/board.ts'
import { pickRandomBit, pickRandomIndex } from '../rules/luck.ts'
import { findRentalSlot, findSlotForStolenCard } from '../rules/outside-cards.ts'
import { askForCard } from '../rules/questions.ts'
import {
  concealHand,
  drawCards,
  isHandFull,
  moveCards,
  putCards,
  shuffleSearchedDeck,
  takeCard,
} from '../rules/zones.ts'
import { Register } from '../state/flags.ts'
import type { Game } from '../state/game.ts'
import { compileAmount, compileCount, compileMayBePositive, compileZoneQuery } from './amounts.ts'
import { compileCardFilter, matchesCard } from './card-filters.ts'
import { requireBoth } from './conditions.ts'
import {
  compileSimpleStep,
  getPlayer,
  toPlayerOffset,
  type CompiledStep,
  type CompileScope,
  type VerbCompilers,
} from './scope.ts'

function compileCardMove({ side, from, top, to, cards, count, by }: CardMove, scope: CompileScope): CompiledStep {
  const ownerOffset = toPlayerOffset(side)
  const pickerOffset = toPlayerOffset(by)
  const getMatches = compileZoneQuery(side, from, cards, top)
  const getCount = compileCount(count, scope.attack?.cost)
  const isSearch = from === 'deck' && !top
  const isUnseen = side === 'own' && from === 'hand' && to === 'deck'

  function hasRoom(game: Game, owner: number): boolean {
    if (to === 'bench') return findFreeBenchSpot(game, owner) !== NONE
    return to !== 'hand' || !isHandFull(game, owner)
  }

  function moveSlot(game: Game, owner: number, slot: number, context: Context): void {
    if (to !== 'bench') return moveCards(game, owner, 1 << slot, from, to, getSourceCard(context))
    const card = toCardIndex(owner, slot)
    const spot = findFreeBenchSpot(game, owner)
    game.observer?.onCardPutIntoPlay?.(card, spot, getSourceCard(context))
    takeCard(game, card, from)
    putIntoPlay(game, card, spot)
  }

  const findCandidates: Instruction = (game, context) => {
    if (isSearch) shuffleSearchedDeck(game, getPlayer(context, ownerOffset))
    game.setRegister(Register.Candidates, getMatches(game, context))
    game.setRegister(Register.RemainingCount, getCount(game, context))
    game.setRegister(Register.Result, 0)
    return NEXT
  }

  const moveCandidates: Instruction = (game, context) => {
    const owner = getPlayer(context, ownerOffset)
    for (;;) {
      const candidates = game.getRegister(Register.Candidates)
      const remainingCount = game.getRegister(Register.RemainingCount)
      if (candidates === 0 || remainingCount === 0 || !hasRoom(game, owner)) return NEXT
      if (isUnseen) concealHand(game, owner)
      if ((to === 'deck' || to === 'discard') && countBits(candidates) <= remainingCount) {
        moveCards(game, owner, candidates, from, to, getSourceCard(context))
        game.addToRegister(Register.Result, countBits(candidates))
        return NEXT
      }
      const slot =
        by === 'random'
          ? pickRandomBit(game, owner, candidates)
          : askForCard(game, getPlayer(context, pickerOffset), owner, candidates)
      if (slot === NONE) return WAIT
      moveSlot(game, owner, slot, context)
      game.setRegister(Register.Candidates, candidates & ~(1 << slot))
      game.addToRegister(Register.RemainingCount, -1)
      game.addToRegister(Register.Result, 1)
    }
  }

  const isUseful: Predicate = (game, context) => {
    const owner = getPlayer(context, ownerOffset)
    // An Item or Supporter makes room in a full hand by being played.
    const makesRoom = to === 'hand' && scope.effectKind === 'trainer'
    if (!makesRoom && !hasRoom(game, owner)) return false
    if (from === 'deck') return game.getDeck(owner) !== 0
    const hasHiddenCards = from === 'hand' && side === 'opponent' && game.getHand(owner) !== game.getRevealedHand(owner)
    return hasHiddenCards || getMatches(game, context) !== 0
  }
  return {
    instructions: [findCandidates, moveCandidates],
    isUseful: requireBoth(isUseful, compileMayBePositive(count, scope.attack?.cost)),
  }
}

export const CARD_VERBS: VerbCompilers<CardStep> = {
  draw({ side, count }, scope) {
    const playerOffset = toPlayerOffset(side)
    const getCount = compileAmount(count, scope.attack?.cost)
    const canDraw: Predicate = (game, context) => {
      const player = getPlayer(context, playerOffset)
      return game.getDeck(player) !== 0 && (scope.effectKind === 'trainer' || !isHandFull(game, player))
    }
    return compileSimpleStep(
      (game, context) =>
        drawCards(game, getPlayer(context, playerOffset), getCount(game, context), getSourceCard(context)),
      requireBoth(canDraw, compileMayBePositive(count, scope.attack?.cost)),
    )
  },

  redrawHand({ side, count }, scope) {
    const playerOffset = toPlayerOffset(side)
    const getCount = compileAmount(count, scope.attack?.cost)
    const getHand = compileZoneQuery(side, 'hand')
    return compileSimpleStep(
      (game, context) => {
        const player = getPlayer(context, playerOffset)
        game.setRegister(Register.Result, countBits(game.getHand(player)))
        moveCards(game, player, game.getHand(player), 'hand', 'deck', getSourceCard(context))
        drawCards(game, player, getCount(game, context), getSourceCard(context))
      },
      (game, context) => (getHand(game, context) | game.getDeck(getPlayer(context, playerOffset))) !== 0,
    )
  },

  moveCards: compileCardMove,

  exchangeWithDeck({ give, take }) {
    const getHandMatches = compileZoneQuery('own', 'hand', give)
    const getDeckMatches = compileZoneQuery('own', 'deck', take)
    const exchangeCards: Instruction = (game, context) => {
      const player = getController(context)
      const givenSlot = askForCard(game, player, player, getHandMatches(game, context))
      if (givenSlot === NONE) return WAIT
      shuffleSearchedDeck(game, player)
      const takenSlot = pickRandomBit(game, player, getDeckMatches(game, context))
      if (takenSlot === NONE) return NEXT
      concealHand(game, player)
      moveCards(game, player, 1 << givenSlot, 'hand', 'deck', getSourceCard(context))
      moveCards(game, player, 1 << takenSlot, 'deck', 'hand', getSourceCard(context))
      return NEXT
    }
    return {
      instructions: [exchangeCards],
      isUseful: (game, context) => getHandMatches(game, context) !== 0 && game.getDeck(getController(context)) !== 0,
    }
  },

  shuffleAwayFromEitherHand() {
    const getOwnHand = compileZoneQuery('own', 'hand')
    const countCards: Query = (game, context) =>
      countBits(getOwnHand(game, context)) + countBits(game.getHand(getController(context) ^ 1))
    return compileSimpleStep(
      (game, context) => {
        const player = getController(context)
        const cardCount = countCards(game, context)
        if (cardCount === 0) return
        const owner = pickRandomIndex(game, player, cardCount) < countBits(game.getHand(player)) ? player : player ^ 1
        moveCards(
          game,
          owner,
          1 << pickRandomBit(game, owner, game.getHand(owner)),
          'hand',
          'deck',
          getSourceCard(context),
        )
      },
      (game, context) => countCards(game, context) > 0,
    )
  },

  rentCard({ name }, scope) {
    scope.addRentalName(name)
    const getSlots = compileCardFilter({ names: [name] })
    const findSlot: Query = (game, context) => {
      const player = getController(context)
      return isHandFull(game, player) ? NONE : findRentalSlot(game, player, getSlots(game, player))
    }
    return compileSimpleStep(
      (game, context) => {
        const player = getController(context)
        const slot = findSlot(game, context)
        if (slot !== NONE) moveCards(game, player, 1 << slot, 'discard', 'hand', getSourceCard(context))
      },
      (game, context) => findSlot(game, context) !== NONE,
    )
  },

  stealCard({ cards }, scope) {
    scope.addStealTest((card) => matchesCard(card, cards))
    const getMatches = compileZoneQuery('opponent', 'discard', cards)
    const getCandidates: Query = (game, context) => {
      const player = getController(context)
      let candidates = 0
      for (let rest = getMatches(game, context); rest !== 0; rest &= rest - 1) {
        if (findSlotForStolenCard(game, player, toCardIndex(player ^ 1, getLowestBit(rest))) !== NONE)
          candidates |= rest & -rest
      }
      return candidates
    }
    return compileSimpleStep(
      (game, context) => {
        const player = getController(context)
        const slot = pickRandomBit(game, player, getCandidates(game, context))
        if (slot === NONE) return
        const card = toCardIndex(player ^ 1, slot)
        takeCard(game, card, 'discard')
        putCards(game, player, 1 << findSlotForStolenCard(game, player, card), 'hand', getSourceCard(context))
      },
      (game, context) => getCandidates(game, context) !== 0,
    )
  },

  returnThisCard: () =>
    compileSimpleStep((game, context) => {
      const card = getSourceCard(context)
      moveCards(game, getCardOwner(card), getCardBit(card), 'discard', 'hand', card)
    }),

  discardThisTool: () =>
    compileSimpleStep((game, context) => {
      const card = getSourceCard(context)
      const holder = getSelf(context)
      removeTools(game, holder, game.getTools(holder) & getCardBit(card), 'discard', card)
    }),

  discardStadium: () =>
    compileSimpleStep(
      (game, context) => replaceStadium(game, NONE, getSourceCard(context)),
      (game) => game.stadium !== NONE,
    ),
}
