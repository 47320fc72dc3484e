import { afterDamage, attack, flip, moveCards, revealOpponentHand } from '../../language/index.ts'

export const discardOwnTopCard = attack('B3a-036', [], () =>
  afterDamage(moveCards({ from: 'deck', top: 1, to: 'discard', count: 'all' })),
)

export const shuffleAwayRandomCardOnHeads = attack('A2a-031', [], () =>
  flip({ heads: afterDamage(moveCards({ side: 'opponent', from: 'hand', to: 'deck', count: 1 })) }),
)

export const discardChosenSupporter = attack('B1-151', [], () =>
  afterDamage(
    revealOpponentHand,
    moveCards({
      side: 'opponent',
      from: 'hand',
      to: 'discard',
      cards: { kind: 'supporter' },
      count: 1,
      by: 'controller',
    }),
  ),
)
