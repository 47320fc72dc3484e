import { COST_TYPES } from '@deck/domain/cards'
import { ActionKind, ActionList, getActionCard, getActionKind, getActionTarget } from '../../src/engine/actions.ts'
import { applyAction } from '../../src/engine/apply-action.ts'
import { NONE, toCardIndex } from '../../src/engine/indices.ts'
import { listActions } from '../../src/engine/list-actions.ts'
import { Phase, QuestionKind } from '../../src/engine/state/flags.ts'
import { createPlayer } from '../../src/players/index.ts'
import { buildGame, pokemon } from './build-game.ts'
import { describeSide } from './describe-side.ts'

export { pokemon }

/**
 * A side with only an Active Pokémon. Spread it to add `bench`, `hand`, `deck`, `discard`, `discardedEnergy`,
 * `stadium`, `points` or `energyTypes`. `state` holds Energy counts by type, `damage`, `tools`, `conditions` and `under`.
 */
export const active = (card, state) => ({ active: pokemon(card, state) })

/**
 * Each action is taken by whichever player decides, and throws if it is illegal. Its `coins` option must list exactly
 * the coins that it flips. A Pokémon is given by name, or as a value such as `game.foe.bench[0]`.
 */
class Scenario {
  constructor(setup) {
    this.state = buildGame(setup)
  }

  get me() {
    return describeSide(this.state, 0)
  }
  get foe() {
    return describeSide(this.state, 1)
  }
  get stadium() {
    return this.state.stadium === NONE ? null : this.#getName(this.state.stadium)
  }
  get decider() {
    return ['me', 'foe'][this.state.decidingPlayer]
  }
  get winner() {
    return this.state.phase === Phase.Over ? ['me', 'foe', 'tie'][this.state.outcome] : null
  }

  /** The answers to the open question: names, Energy types, or branch indices, where 0 accepts and 1 declines. */
  get options() {
    return this.#listActions(ActionKind.Answer).map((action) => this.#getLabel(action))
  }
  get attacks() {
    return this.#listLabels(ActionKind.Attack)
  }
  get playableCards() {
    return this.#listLabels(ActionKind.PlayCard)
  }
  get usableAbilities() {
    return this.#listLabels(ActionKind.UseAbility)
  }
  get canRetreat() {
    return this.#listActions(ActionKind.Retreat).length > 0
  }
  get canAttach() {
    return this.#listActions(ActionKind.AttachEnergy).length > 0
  }
  get canUseStadium() {
    return this.#listActions(ActionKind.UseStadium).length > 0
  }

  attack(name, options) {
    return this.#act(ActionKind.Attack, name, options)
  }
  /** The option `on` is the Pokémon to evolve or to attach a Tool to. */
  play(name, options) {
    return this.#act(ActionKind.PlayCard, name, options)
  }
  attach(target, options) {
    return this.#act(ActionKind.AttachEnergy, target, options)
  }
  retreat(newActive, options) {
    return this.#act(ActionKind.Retreat, newActive, options)
  }
  useAbility(holder, options) {
    return this.#act(ActionKind.UseAbility, holder, options)
  }
  useStadium(options) {
    return this.#act(ActionKind.UseStadium, undefined, options)
  }
  endTurn(options) {
    return this.#act(ActionKind.EndTurn, undefined, options)
  }
  choose(answer, options) {
    return this.#act(ActionKind.Answer, answer, options)
  }
  accept(options) {
    return this.choose(0, options)
  }
  decline(options) {
    return this.choose(1, options)
  }

  /** Lets the player `playerName` take every decision until the current turn is over. */
  playTurn(playerName) {
    const { state } = this
    const player = createPlayer(playerName, state.table)
    const actions = new ActionList()
    player.startGame(1)
    for (const { turn } = state; state.turn === turn && state.phase !== Phase.Over;) {
      listActions(state, actions)
      applyAction(state, actions.count > 1 ? player.chooseAction(state, actions) : actions.get(0))
    }
    return this
  }

  #getName(card) {
    return this.state.cards[card].definition.name
  }

  #listActions(kind) {
    const actions = new ActionList()
    listActions(this.state, actions)
    return Array.from({ length: actions.count }, (_, index) => actions.get(index)).filter(
      (action) => getActionKind(action) === kind,
    )
  }

  #listLabels(kind) {
    return [...new Set(this.#listActions(kind).map((action) => this.#getLabel(action)))]
  }

  #getLabel(action) {
    const { state } = this
    const kind = getActionKind(action)
    const target = getActionTarget(action)
    if (kind === ActionKind.Attack) return state.cards[getActionCard(action)].definition.attacks[target].name
    if (kind === ActionKind.PlayCard) return this.#getName(getActionCard(action))
    switch (kind === ActionKind.Answer ? state.questionKind : QuestionKind.Pokemon) {
      case QuestionKind.OwnCard:
        return this.#getName(toCardIndex(state.decidingPlayer, target))
      case QuestionKind.OpponentCard:
        return this.#getName(toCardIndex(state.decidingPlayer ^ 1, target))
      case QuestionKind.EnergyType:
        return COST_TYPES[target]
      case QuestionKind.Branch:
        return target
      default:
        return this.#getName(state.getTopCardIndex(target))
    }
  }

  #act(kind, subject, { on, coins = [] } = {}) {
    const isTarget = (action, target) =>
      getActionTarget(action) === target.index ||
      this.#getName(this.state.getTopCardIndex(getActionTarget(action))) === target
    const action = this.#listActions(kind).find(
      (candidate) =>
        (subject === undefined ||
          subject === this.#getLabel(candidate) ||
          subject.index === getActionTarget(candidate)) &&
        (on === undefined || isTarget(candidate, on)),
    )
    if (action === undefined) throw new Error(`${JSON.stringify(subject)} is not among [${this.#listLabels(kind)}]`)

    // One surplus tails follows the listed coins, so that a flip too many is detected.
    const surplusCoin = 0b10
    this.state.forcedCoins = coins.reduceRight((bits, coin) => (bits << 1) | (coin === 'heads' ? 1 : 0), surplusCoin)
    applyAction(this.state, action)
    if (this.state.forcedCoins !== surplusCoin) throw new Error(`the action did not flip exactly ${coins.length} coins`)
    this.state.forcedCoins = 0
    return this
  }
}

/** A side defaults to an Active Snorlax (150 HP, colorless, weak to Fighting), five Rattata in the deck, and Water Energy. */
export function scenario(setup = {}) {
  return new Scenario(setup)
}
