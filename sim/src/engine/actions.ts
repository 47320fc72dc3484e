import type { CardIndex } from './observer.ts'

/** A decision, packed into an integer: a kind, a card and a target. */
export type Action = number

export const ActionKind = {
  /** Passes, or finishes placing Pokémon during set-up. */
  EndTurn: 0,
  /** The card has the attack, and the target is the attack's index. */
  Attack: 1,
  /** The target is the Pokémon that the card becomes, evolves or is attached to, or else the Active Pokémon. */
  PlayCard: 2,
  AttachEnergy: 3,
  /** The target is the new Active Pokémon. */
  Retreat: 4,
  UseAbility: 5,
  UseStadium: 6,
  /** The target is one bit of the open question's options. */
  Answer: 7,
} as const

/** No state has more legal actions. */
export const MAX_ACTION_COUNT = 64

export const createAction = (kind: number, card: CardIndex, target: number): Action =>
  kind | (card << 3) | (target << 9)
export const getActionKind = (action: Action): number => action & 7
export const getActionCard = (action: Action): CardIndex => (action >> 3) & 63
export const getActionTarget = (action: Action): number => action >> 9
export const removeTarget = (action: Action): Action => action & 511

/** A reusable buffer that `listActions` fills. */
export class ActionList {
  count = 0
  private readonly actions = new Int32Array(MAX_ACTION_COUNT)

  add(kind: number, card: CardIndex, target: number): void {
    this.actions[this.count++] = createAction(kind, card, target)
  }

  get(index: number): Action {
    return this.actions[index]!
  }
}
