import type { CardMove, CardStep } from '../../language/index.ts'
import { countBits } from '../bits.ts'
import { NEXT, WAIT, type Instruction, type Predicate } from '../compiled-card.ts'
import { getController, getSelf, getSourceCard, type Context } from '../context.ts'
import { getCardBit, getCardOwner, NONE, toCardIndex } from '../indices.ts'
import { findFreeBenchSpot, putIntoPlay, removeTools, replaceStadium } from '../rules/board.ts'
import { pickRandomBit } from '../rules/luck.ts'
import { askForCard } from '../rules/questions.ts'
import { drawCards, getZone, isHandFull, moveCards, peekDeck, shuffleDeck, takeCard } from '../rules/zones.ts'
import { Register } from '../state/flags.ts'
import type { Game } from '../state/game.ts'
import { compileAmount, compileCount, compileZoneQuery } from './amounts.ts'
import { ALWAYS, getPlayer, toPlayerOffset, type CompiledStep, type CompileScope, type VerbCompilers } from './scope.ts'

function compileCardMove({ side, from, top, to, cards, count, by }: CardMove, scope: CompileScope): CompiledStep {
  const ownerOffset = toPlayerOffset(side)
  const pickerOffset = toPlayerOffset(by)
  const getMatches = compileZoneQuery(side, from, cards)
  const getCount = compileCount(count, scope.attack?.cost)
  const isSourceHidden = from === 'deck' || (from === 'hand' && side === 'opponent')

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
    const matches = getMatches(game, context)
    game.setRegister(
      Register.Candidates,
      top ? matches & peekDeck(game, getPlayer(context, ownerOffset), top) : matches,
    )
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
    return (isSourceHidden ? getZone(game, owner, from) : getMatches(game, context)) !== 0
  }
  return { instructions: [findCandidates, moveCandidates], isUseful }
}

function compileSimpleStep(run: (game: Game, context: Context) => void, isUseful = ALWAYS): CompiledStep {
  const instruction: Instruction = (game, context) => {
    run(game, context)
    return NEXT
  }
  return { instructions: [instruction], isUseful }
}

export const CARD_VERBS: VerbCompilers<CardStep> = {
  draw({ side, count }, scope) {
    const playerOffset = toPlayerOffset(side)
    const getCount = compileAmount(count, scope.attack?.cost)
    return compileSimpleStep(
      (game, context) =>
        drawCards(game, getPlayer(context, playerOffset), getCount(game, context), getSourceCard(context)),
      (game, context) => game.getDeck(getPlayer(context, playerOffset)) !== 0,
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
      const takenSlot = pickRandomBit(game, player, getDeckMatches(game, context))
      if (takenSlot === NONE) return NEXT
      moveCards(game, player, 1 << givenSlot, 'hand', 'deck', getSourceCard(context))
      moveCards(game, player, 1 << takenSlot, 'deck', 'hand', getSourceCard(context))
      return NEXT
    }
    return {
      instructions: [exchangeCards],
      isUseful: (game, context) => getHandMatches(game, context) !== 0 && game.getDeck(getController(context)) !== 0,
    }
  },

  shuffleDeck: () => compileSimpleStep((game, context) => shuffleDeck(game, getController(context))),

  revealOpponentHand: () =>
    compileSimpleStep(
      (game, context) => game.setRevealedHand(getController(context) ^ 1, game.getHand(getController(context) ^ 1)),
      (game, context) => game.getHand(getController(context) ^ 1) !== 0,
    ),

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
