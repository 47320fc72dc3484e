import { Outcome } from '../../engine/observer.ts'
import type { CardTable } from '../../engine/state/card-table.ts'
import { Phase } from '../../engine/state/flags.ts'
import type { Game } from '../../engine/state/game.ts'
import { listTableProfiles, type DeckCardProfile } from '../profiles/deck-profile.ts'
import { SIDE_FEATURE_COUNT } from './feature-names.ts'
import {
  setHandFeatures,
  writeActiveFeatures,
  writeBenchFeatures,
  writePlayerFeatures,
  writeRaceFeatures,
  writeReserveFeatures,
  writeTeamFeatures,
  writeThreatFeatures,
} from './features.ts'
import { ALL_SLOTS } from './hand-odds.ts'
import { computeLogit, setBoardFeatures, setFeature, WEIGHT_SCALE, type CompiledWeights } from './network.ts'
import { RaceSide, runRace } from './race.ts'
import { SideOutlook } from './side-outlook.ts'
import { Threat } from './threat.ts'

/** Values are expected scores, as integers from 0 for a loss to `WIN`, because V8 allocates a returned fraction. */
export const WIN = 1 << 27

const LAST_EARLY_TURN = 6
const FIRST_LATE_TURN = 16

/** What an evaluation computes about one player. */
interface Side {
  outlook: SideOutlook
  threat: Threat
  race: RaceSide
}

function setSideFeatures(side: number, game: Game, { outlook, threat, race }: Side, other: Side): void {
  if (outlook.odds.changedSlots !== 0) setHandFeatures(side, outlook)
  writePlayerFeatures(game, outlook)
  writeActiveFeatures(outlook, other.outlook)
  writeReserveFeatures(outlook)
  writeBenchFeatures(outlook, other.outlook)
  writeTeamFeatures(game, outlook, other.outlook)
  writeThreatFeatures(threat, other.threat, other.outlook.active)
  writeRaceFeatures(race)
  setBoardFeatures(side)
}

/** The side whose hand the network holds as its own. */
let previousOwnSide: Side | undefined

/** Estimates a player's chance of winning at the moment when their turn has ended and the opponent's has begun. */
export class Evaluator {
  /** Indexed by `CardIndex`. */
  readonly profiles: readonly DeckCardProfile[]
  private readonly weights: CompiledWeights
  private readonly sides: readonly Side[]

  constructor(table: CardTable, weights: CompiledWeights) {
    this.profiles = listTableProfiles(table)
    this.weights = weights
    this.sides = table.decks.map((deck, player) => {
      const outlook = new SideOutlook(player, deck, this.profiles)
      return { outlook, threat: new Threat(), race: new RaceSide(outlook) }
    })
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
    const logit = (computeLogit(this.weights) + logitBonus) / WEIGHT_SCALE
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
    return this.sides[player ^ 1]!.threat.knockOutChance
  }

  private writeFeatures(game: Game, player: number): void {
    const own = this.sides[player]!
    const opponent = this.sides[player ^ 1]!
    opponent.outlook.update(game)
    // The player attacks one turn later, when other lasting effects and evolution rules apply.
    game.turn++
    own.outlook.update(game)
    own.threat.update(game, own.outlook, opponent.outlook)
    game.turn--
    opponent.threat.update(game, opponent.outlook, own.outlook)
    runRace(game, opponent.race, own.race, opponent.threat.bestDamage)

    if (own !== previousOwnSide) own.outlook.odds.changedSlots = opponent.outlook.odds.changedSlots = ALL_SLOTS
    previousOwnSide = own
    setSideFeatures(0, game, own, opponent)
    setSideFeatures(1, game, opponent, own)
    setFeature(2 * SIDE_FEATURE_COUNT, Math.max(0, LAST_EARLY_TURN - game.turn))
    setFeature(2 * SIDE_FEATURE_COUNT + 1, Math.max(0, game.turn - FIRST_LATE_TURN))
  }
}
