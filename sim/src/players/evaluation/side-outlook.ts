import { getLowestBit } from '../../engine/bits.ts'
import type { CompiledDeck } from '../../engine/compiled-card.ts'
import { createContext } from '../../engine/context.ts'
import { getCardBit, NONE, toCardIndex } from '../../engine/indices.ts'
import type { CardIndex, PokemonIndex } from '../../engine/observer.ts'
import { getRetreatCost } from '../../engine/rules/pokemon-stats.ts'
import { BURN_DAMAGE, getPoisonDamage } from '../../engine/rules/special-conditions.ts'
import { getDiscardHolder } from '../../engine/state/board-state.ts'
import { PokemonFlag } from '../../engine/state/flags.ts'
import type { Game } from '../../engine/state/game.ts'
import { Role } from '../profiles/card-profile.ts'
import { getDeckProfile, type DeckCardProfile, type DeckProfile } from '../profiles/deck-profile.ts'
import { HandOdds } from './hand-odds.ts'
import { PokemonOutlook, type EnergySupply } from './pokemon-outlook.ts'

/** The outlooks of one player's Pokémon, and what their Abilities and Tools add. Reused between evaluations. */
export class SideOutlook {
  readonly player: number
  readonly odds: HandOdds
  readonly profiles: readonly DeckCardProfile[]
  readonly deck: DeckProfile
  active: PokemonOutlook
  /** The Benched Pokémon with the highest potential. */
  reserve: PokemonOutlook | null = null
  retreatCost = 0
  /** What the Active Pokémon takes at each Checkup. */
  conditionDamage = 0
  /** Totals over the Abilities and Tools whose conditions hold. */
  supportDamage = 0
  supportBenchDamage = 0
  supportHealing = 0
  supportCharge = 0
  supportDraw = 0
  supportSwitches = 0
  counterDamage = 0
  /** The worth of Abilities: of the Active Pokémon, on the Bench, and of those whose conditions do not hold. */
  activeSupport = 0
  benchSupport = 0
  idleSupport = 0
  /** The Pokémon that hold a Tool that does something for them. */
  servedMask = 0
  /** A Pokémon whose Ability prevents the damage of some attackers, or `NONE`. */
  blocker: PokemonIndex = NONE
  /** The cards that its Pokémon in play can evolve into. */
  evolutionSlots = 0
  private chargerMask = 0
  private readonly outlooks: readonly PokemonOutlook[]
  private readonly supply: EnergySupply = { zoneType: 0, perTurn: 0, nextTurn: 0, extraChance: 0 }

  constructor(player: number, deck: CompiledDeck, profiles: readonly DeckCardProfile[]) {
    this.player = player
    this.profiles = profiles
    this.deck = getDeckProfile(deck)
    this.odds = new HandOdds(this.deck.groupSlots)
    this.outlooks = [0, 1, 2, 3].map((offset) => new PokemonOutlook(4 * player + offset, deck.cards[0]!))
    this.active = this.outlooks[0]!
  }

  getOutlook(pokemon: PokemonIndex): PokemonOutlook {
    return this.outlooks[pokemon & 3]!
  }

  update(game: Game): void {
    const { player } = this
    const active = game.getActive(player)
    this.odds.update(game, player)
    this.updateSupport(game, active)
    this.active = this.getOutlook(active)
    this.retreatCost = getRetreatCost(game, active)
    this.conditionDamage =
      (game.hasAnyFlag(active, PokemonFlag.Poisoned) ? getPoisonDamage(game, active) : 0) +
      (game.hasAnyFlag(active, PokemonFlag.Burned) ? BURN_DAMAGE : 0)

    const hasZoneEnergy = player === game.turnPlayer && game.zoneEnergy !== NONE
    this.supply.zoneType = hasZoneEnergy ? game.zoneEnergy : game.getNextEnergy(player)
    let reserve: PokemonOutlook | null = null
    for (let rest = game.getPokemonMask(player); rest !== 0; rest &= rest - 1) {
      const pokemon = getLowestBit(rest)
      const outlook = this.getOutlook(pokemon)
      this.updateSupply(game, pokemon)
      outlook.update(game, this.profiles[game.getTopCardIndex(pokemon)]!, this.odds, this.supply)
      if (pokemon !== active && (reserve === null || outlook.potential > reserve.potential)) reserve = outlook
    }
    this.reserve = reserve
  }

  private updateSupport(game: Game, active: PokemonIndex): void {
    this.supportDamage = this.supportBenchDamage = this.supportHealing = this.supportCharge = this.supportDraw = 0
    this.supportSwitches = this.counterDamage = this.activeSupport = this.benchSupport = this.idleSupport = 0
    this.servedMask = this.chargerMask = this.evolutionSlots = 0
    this.blocker = NONE
    for (let rest = game.getPokemonMask(this.player); rest !== 0; rest &= rest - 1) {
      const pokemon = getLowestBit(rest)
      const card = game.getTopCardIndex(pokemon)
      const { support } = this.profiles[card]!.card
      this.evolutionSlots |= this.profiles[card]!.evolutionSlots
      if (support !== null && (game.withoutAbilityMask & (1 << pokemon)) === 0) {
        if (support.preventsDamage) this.blocker = pokemon
        if (!this.addSupport(game, card, pokemon, active)) this.idleSupport += support.worth
        else if (pokemon === active) this.activeSupport += support.worth
        else this.benchSupport += support.worth
      }
      for (let tools = game.getTools(pokemon); tools !== 0; tools &= tools - 1) {
        const tool = toCardIndex(this.player, getLowestBit(tools))
        if (!this.profiles[tool]!.card.selectServedHolder?.(game, createContext(tool, pokemon, pokemon))) continue
        if (this.addSupport(game, tool, pokemon, active) || pokemon !== active) this.servedMask |= 1 << pokemon
      }
    }
  }

  /** Returns false if the Ability or Tool `card` does nothing at present. */
  private addSupport(game: Game, card: CardIndex, holder: PokemonIndex, active: PokemonIndex): boolean {
    const { support } = this.profiles[card]!.card
    if (support === null) return false
    if (support.isEnabled !== null && !support.isEnabled(game, createContext(card, holder, holder))) return false
    this.supportDamage += support.activeDamage + support.benchDamage
    this.supportBenchDamage += support.benchDamage
    this.supportHealing += support.healing
    this.supportCharge += support.charge
    this.supportDraw += support.draw
    this.supportSwitches += support.switchCount
    if (holder === active) this.counterDamage += support.counterDamage
    if (support.charge > 0 && card === game.getTopCardIndex(holder)) this.chargerMask |= 1 << holder
    return true
  }

  private updateSupply(game: Game, pokemon: PokemonIndex): void {
    const { supply, odds } = this
    supply.perTurn = supply.nextTurn = 0
    const { chargerSlots } = this.profiles[game.getTopCardIndex(pokemon)]!
    const trainerGroups = odds.groupSlots[Role.EnergyMove]! | (odds.groupSlots[Role.Charge]! & ~odds.knownSlots)
    // Such a card often has a further condition.
    supply.extraChance = (3 * odds.getChance(chargerSlots & (trainerGroups | this.evolutionSlots), 0)) >> 2
    const trainerSlots = odds.knownSlots & odds.groupSlots[Role.Charge]!
    if ((this.chargerMask | trainerSlots) === 0) return
    const slotBit = getCardBit(game.getTopCardIndex(pokemon))
    const canRecycle = game.getEnergyTotal(getDiscardHolder(this.player)) > 0
    for (let rest = this.chargerMask; rest !== 0; rest &= rest - 1) {
      const charger = getLowestBit(rest)
      const { card, chargedSlots } = this.profiles[game.getTopCardIndex(charger)]!
      if ((chargedSlots & slotBit) === 0 || (card.chargesOnlySelf && charger !== pokemon)) continue
      if (card.recyclesEnergy && !canRecycle) continue
      supply.perTurn += card.support!.charge
      if (!card.endsTurn) supply.nextTurn += card.support!.charge
    }
    for (let rest = trainerSlots; rest !== 0; rest &= rest - 1) {
      const { card, chargedSlots } = this.profiles[toCardIndex(this.player, getLowestBit(rest))]!
      if ((chargedSlots & slotBit) === 0 || card.endsTurn || (card.recyclesEnergy && !canRecycle)) continue
      supply.nextTurn++
      break
    }
  }
}
