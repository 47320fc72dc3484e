import { NONE } from '../../engine/indices.ts'
import { Outcome } from '../../engine/observer.ts'
import type { CardTable } from '../../engine/state/card-table.ts'
import { Phase } from '../../engine/state/flags.ts'
import type { Game } from '../../engine/state/game.ts'
import { listTableProfiles, type DeckCardProfile } from '../profiles/deck-profile.ts'
import { SIDE_FEATURE_COUNT } from './feature-names.ts'
import {
  writeActiveFeatures,
  writeBenchFeatures,
  writeHandFeatures,
  writePlayerFeatures,
  writeRaceFeatures,
  writeReserveFeatures,
  writeTeamFeatures,
  writeThreatFeatures,
} from './features.ts'
import { FeatureInputs, Network, WEIGHT_SCALE, type CompiledWeights } from './network.ts'
import { Race } from './race.ts'
import { SideOutlook } from './side-outlook.ts'
import { Threat } from './threat.ts'

/** Values are expected scores, as integers from 0 for a loss to `WIN`, because V8 allocates a returned fraction. */
export const WIN = 1 << 27

const LAST_EARLY_TURN = 6
const FIRST_LATE_TURN = 16

/** Estimates a player's chance of winning at the moment when their turn has ended and the opponent's has begun. */
export class Evaluator {
  /** Indexed by `CardIndex`. */
  readonly profiles: readonly DeckCardProfile[]
  readonly network: Network
  private readonly ownInputs: FeatureInputs
  private readonly opponentInputs: FeatureInputs
  private readonly turnInputs: FeatureInputs
  private previousPlayer = NONE
  private readonly sides: readonly SideOutlook[]
  private readonly threats = [new Threat(), new Threat()]
  private readonly race: Race

  constructor(table: CardTable, weights: CompiledWeights) {
    this.profiles = listTableProfiles(table)
    this.network = new Network(weights)
    this.ownInputs = new FeatureInputs(this.network, 0)
    this.opponentInputs = new FeatureInputs(this.network, SIDE_FEATURE_COUNT)
    this.turnInputs = new FeatureInputs(this.network, 2 * SIDE_FEATURE_COUNT)
    this.sides = table.decks.map((deck, player) => new SideOutlook(player, deck, this.profiles))
    this.race = new Race(this.sides)
  }

  /**
   * Of either hand it reads only the size and the cards that `getRevealedHand` holds. `logitBonus` is in units of
   * `1 / WEIGHT_SCALE`.
   */
  evaluate(game: Game, player: number, logitBonus: number): number {
    if (game.phase === Phase.Over) {
      if (game.outcome === Outcome.Tie) return WIN >> 1
      return game.outcome === player ? WIN : 0
    }
    this.writeFeatures(game, player)
    const logit = (this.network.computeLogit() + logitBonus) / WEIGHT_SCALE
    return (1 + (WIN - 2) / (1 + Math.exp(-logit))) | 0
  }

  /** Like `evaluate`, for a game in which `player` knows their whole hand. */
  evaluateWithOwnHand(game: Game, player: number): number {
    const revealedHand = game.getRevealedHand(player)
    game.setRevealedHand(player, game.getHand(player))
    const value = this.evaluate(game, player, 0)
    game.setRevealedHand(player, revealedHand)
    return value
  }

  /** In the latest evaluated position: the chance that the Active Pokémon of `player` is Knocked Out next. */
  getKnockOutRisk(player: number): number {
    return this.threats[player ^ 1]!.knockOutChance
  }

  private writeFeatures(game: Game, player: number): void {
    const own = this.sides[player]!
    const opponent = this.sides[player ^ 1]!
    opponent.update(game)
    // The player attacks one turn later, when other lasting effects and evolution rules apply.
    game.turn++
    own.update(game)
    this.threats[player]!.update(game, own, opponent)
    game.turn--
    this.threats[player ^ 1]!.update(game, opponent, own)
    this.race.run(game, this.threats[player ^ 1]!)

    if (own.odds.hasChanged || player !== this.previousPlayer) writeHandFeatures(this.ownInputs, own)
    if (opponent.odds.hasChanged || player !== this.previousPlayer) writeHandFeatures(this.opponentInputs, opponent)
    this.previousPlayer = player
    this.writeSideFeatures(this.ownInputs, game, own, opponent)
    this.writeSideFeatures(this.opponentInputs, game, opponent, own)
    this.turnInputs.set(0, Math.max(0, LAST_EARLY_TURN - game.turn))
    this.turnInputs.set(1, Math.max(0, game.turn - FIRST_LATE_TURN))
  }

  private writeSideFeatures(features: FeatureInputs, game: Game, side: SideOutlook, other: SideOutlook): void {
    writePlayerFeatures(features, game, side)
    writeActiveFeatures(features, game, side)
    writeReserveFeatures(features, side)
    writeBenchFeatures(features, game, side)
    writeTeamFeatures(features, game, side, other)
    writeThreatFeatures(features, this.threats[side.player]!, this.threats[other.player]!, other.active)
    writeRaceFeatures(features, this.race, side.player)
  }
}
