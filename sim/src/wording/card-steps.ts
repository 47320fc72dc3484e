import type { Amount, CardMove, CardStep, HiddenCardStep, Side } from '../language/index.ts'
import { describeUnit, splitAmount } from './amounts.ts'
import type { VerbWordings, WordingContext } from './context.ts'
import { describeCards } from './filters.ts'
import { addArticle, formatCount, joinWords } from './grammar.ts'
import { describeZone, PLAYER_NOUNS, ZONE_NOUNS } from './targets.ts'

/** `cards` names what moves, such as "2 random Items". */
function describeTransfer({ side, from, top, to, by }: CardMove, cards: string): string {
  if (from === 'deck' && top === undefined)
    return joinWords(`search your deck for ${cards}`, to === 'bench' && 'to put on your Bench')
  if (from === 'discard' && to === 'hand') return `recover ${cards} from your discard pile`
  if (side === 'opponent' && from === 'hand' && by === 'random') {
    return to === 'discard'
      ? `your opponent discards ${cards} from their hand`
      : `your opponent returns ${cards} from their hand to their ${ZONE_NOUNS[to]}`
  }
  const source = joinWords(
    by === 'controller' && 'of your choice',
    'from',
    top !== undefined && `the top ${top} of`,
    describeZone(side, from),
  )
  if (to === 'deck') return `send ${cards} ${source} back into ${side === 'own' ? 'your' : 'their'} deck`
  if (to === 'bench') return joinWords(`bench ${cards} ${source}`, side === 'opponent' && 'on their side')
  return `${to === 'hand' ? 'take' : 'discard'} ${cards} ${source}`
}

function describeCardMove(move: CardMove, context: WordingContext): string {
  const { side, from, top, to, cards, count, by } = move
  if (count === 'all') {
    if (cards || top === undefined) return describeTransfer(move, `every ${describeCards(cards)}`)
    const topCards = top === 1 ? 'top card' : `top ${top} cards`
    return to === 'discard'
      ? `discard ${formatCount(top, 'card')} off the top of ${describeZone(side, from)}`
      : `take the ${topCards}`
  }
  if (typeof count === 'object' && count.kind === 'difference') {
    return `${PLAYER_NOUNS[side]} must discard down to ${describeUnit(count.right, context)} cards in ${from}`
  }
  const { factor, scale } = splitAmount(count, context)
  const movedCards = joinWords(String(factor), by === 'random' && 'random', describeCards(cards, factor > 1))
  return joinWords(scale && `${scale},`, describeTransfer(move, movedCards))
}

function describeDraw(count: Amount, context: WordingContext): string {
  if (typeof count === 'object' && count.kind === 'difference') {
    if (typeof count.left === 'number') return `up to a hand of ${count.left}`
    return count.left.kind === 'cardCount'
      ? `up to the size of ${describeZone(count.left.side, count.left.zone)}`
      : `up to a hand of 1 card per ${describeUnit(count.left, context)}`
  }
  const { factor, scale } = splitAmount(count, context)
  return scale ? `${formatCount(factor, 'card')} ${scale}` : formatCount(factor, 'new card')
}

function describeTopCards({ side, count }: { side: Side; count: Amount }, context: WordingContext): string {
  const { factor, scale } = splitAmount(count, context)
  const player = side === 'own' ? 'your' : "your opponent's"
  if (scale) return `${player} next draws, ${formatCount(factor, 'card')} ${scale}`
  return `${player} next ${factor === 1 ? 'draw' : `${factor} draws`}`
}

export const CARD_WORDINGS: VerbWordings<CardStep | HiddenCardStep> = {
  draw: ({ side, count }, context) =>
    `${side === 'own' ? 'draw' : 'your opponent draws'} ${describeDraw(count, context)}`,
  redrawHand({ side, count }, context) {
    const newHand =
      typeof count === 'object' && count.kind === 'previousResult' ? 'as many again' : describeDraw(count, context)
    return side === 'own'
      ? `your hand goes back into the deck, and you draw ${newHand}`
      : `your opponent's hand goes back into the deck, and they draw ${newHand}`
  },
  moveCards: describeCardMove,
  exchangeWithDeck: ({ give, take }) =>
    `swap ${addArticle(describeCards(give))} in your hand for a random ${describeCards(take)} from your deck`,
  shuffleAwayFromEitherHand: () => "show 1 random card out of both hands and send it back into its owner's deck",
  rentCard: ({ name }) => `take ${addArticle(name)} from outside the game`,
  stealCard: ({ cards }) => `steal 1 random ${describeCards(cards)} from your opponent's discard pile`,
  returnThisCard: () => 'take this card back',
  discardThisTool: () => 'discard this Tool',
  discardStadium: () => 'discard the Stadium',

  lookAtDeck: (step, context) => `peek at ${describeTopCards(step, context)}`,
  reorderDeck: (step, context) => `see and reorder ${describeTopCards(step, context)}`,
  putTopCardOnBottom: () => 'see it and move it to the bottom',
  shuffleDeck: () => 'shuffle your deck',
  revealOpponentHand: () => "see your opponent's hand",
  revealRandomCard: () => "see 1 random card in your opponent's hand",
  revealOpponentDeck: ({ cards }) => `see every ${describeCards(cards)} in your opponent's deck`,
  revealFromHand: ({ cards }) => `show every ${describeCards(cards)} in your hand`,
}
