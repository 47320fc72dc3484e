import { getLowestBit } from '../../engine/bits.ts'
import type { CompiledDeck } from '../../engine/compiled-card.ts'
import { createContext } from '../../engine/context.ts'
import { getCardBit, NONE, Stat, toCardIndex } from '../../engine/indices.ts'
import type { CardIndex, PokemonIndex } from '../../engine/observer.ts'
import { sumStat } from '../../engine/rules/passives.ts'
import { getRetreatCost } from '../../engine/rules/pokemon-stats.ts'
import { BURN_DAMAGE, getPoisonDamage } from '../../engine/rules/special-conditions.ts'
import { getDiscardHolder } from '../../engine/state/board-state.ts'
import { PokemonFlag } from '../../engine/state/flags.ts'
import type { Game } from '../../engine/state/game.ts'
import { Role } from '../profiles/card-profile.ts'
import { getDeckProfile, type DeckCardProfile, type DeckProfile } from '../profiles/deck-profile.ts'
import { createEnergySupply, type EnergySupply } from './energy-supply.ts'
import { HandOdds } from './hand-odds.ts'
import { getOutlook, NO_OUTLOOK } from './outlook-cache.ts'

/** The outlooks of one player's Pokémon, and what their Abilities and Tools add. Reused between evaluations. */
export class SideOutlook {
  readonly player: number
  readonly odds: HandOdds
  readonly profiles: readonly DeckCardProfile[]
  readonly deck: DeckProfile
  /** The first of the linked list of its Pokémon. */
  active = NO_OUTLOOK
  /** The Benched Pokémon with the highest potential, or `NO_OUTLOOK`. */
  reserve = NO_OUTLOOK
  points = 0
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
  /** The same, with the cards that lead to them. */
  lineSlots = 0
  private chargerMask = 0

  constructor(player: number, deck: CompiledDeck, profiles: readonly DeckCardProfile[]) {
    this.player = player
    this.profiles = profiles
    this.deck = getDeckProfile(deck)
    this.odds = new HandOdds(this.deck.groupSlots)
  }

  update(game: Game): void {
    const { player } = this
    const active = game.getActive(player)
    this.odds.update(game, player)
    this.updateSupport(game, active)
    this.points = game.getPoints(player)
    this.retreatCost = getRetreatCost(game, active)
    this.conditionDamage =
      (game.hasAnyFlag(active, PokemonFlag.Poisoned) ? getPoisonDamage(game, active) : 0) +
      (game.hasAnyFlag(active, PokemonFlag.Burned) ? BURN_DAMAGE : 0)
    this.updateOutlooks(game, active)
  }

  private updateOutlooks(game: Game, active: PokemonIndex): void {
    const { player } = this
    const hasZoneEnergy = player === game.turnPlayer && game.zoneEnergy !== NONE
    const zoneType = hasZoneEnergy ? game.zoneEnergy : game.getNextEnergy(player)
    let bench = NO_OUTLOOK
    let reserve = NO_OUTLOOK
    for (let rest = game.getPokemonMask(player); rest !== 0; rest &= rest - 1) {
      const pokemon = getLowestBit(rest)
      const profile = this.profiles[game.getTopCardIndex(pokemon)]!
      const supply =
        this.deck.chargerSlots === 0 && this.chargerMask === 0
          ? createEnergySupply(zoneType, 0, 0, 0)
          : this.findSupply(game, pokemon, profile, zoneType)
      const outlook = getOutlook(game, pokemon, profile, this.odds, supply)
      outlook.maxHp = outlook.printedHp + sumStat(game, pokemon, Stat.hp)
      outlook.hp = outlook.maxHp - game.getDamage(pokemon)
      if (pokemon === active) this.active = outlook
      else {
        outlook.next = bench
        bench = outlook
        if (outlook.reserveRank > reserve.reserveRank) reserve = outlook
      }
    }
    this.active.next = bench
    this.reserve = reserve
  }

  private updateSupport(game: Game, active: PokemonIndex): void {
    this.supportDamage = this.supportBenchDamage = this.supportHealing = this.supportCharge = this.supportDraw = 0
    this.supportSwitches = this.counterDamage = this.activeSupport = this.benchSupport = this.idleSupport = 0
    this.servedMask = this.chargerMask = this.evolutionSlots = this.lineSlots = 0
    this.blocker = NONE
    for (let rest = game.getPokemonMask(this.player); rest !== 0; rest &= rest - 1) {
      const pokemon = getLowestBit(rest)
      const card = game.getTopCardIndex(pokemon)
      const profile = this.profiles[card]!
      const { support } = profile.card
      this.evolutionSlots |= profile.evolutionSlots
      this.lineSlots |= profile.lineSlots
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

  private findSupply(
    game: Game,
    pokemon: PokemonIndex,
    { chargerSlots }: DeckCardProfile,
    zoneType: number,
  ): EnergySupply {
    const { odds } = this
    const trainerGroups = odds.groupSlots[Role.EnergyMove]! | (odds.groupSlots[Role.Charge]! & ~odds.knownSlots)
    // Such a card often has a further condition.
    const extraChance = (3 * odds.getChance(chargerSlots & (trainerGroups | this.evolutionSlots), 0)) >> 2
    const trainerSlots = odds.knownSlots & odds.groupSlots[Role.Charge]!
    if ((this.chargerMask | trainerSlots) === 0) return createEnergySupply(zoneType, 0, 0, extraChance)
    let perTurnCount = 0
    let nextTurnCount = 0
    const slotBit = getCardBit(game.getTopCardIndex(pokemon))
    const canRecycle = game.getEnergyTotal(getDiscardHolder(this.player)) > 0
    for (let rest = this.chargerMask; rest !== 0; rest &= rest - 1) {
      const charger = getLowestBit(rest)
      const { card, chargedSlots } = this.profiles[game.getTopCardIndex(charger)]!
      if ((chargedSlots & slotBit) === 0 || (card.chargesOnlySelf && charger !== pokemon)) continue
      if (card.recyclesEnergy && !canRecycle) continue
      perTurnCount += card.support!.charge
      if (!card.endsTurn) nextTurnCount += card.support!.charge
    }
    for (let rest = trainerSlots; rest !== 0; rest &= rest - 1) {
      const { card, chargedSlots } = this.profiles[toCardIndex(this.player, getLowestBit(rest))]!
      if ((chargedSlots & slotBit) === 0 || card.endsTurn || (card.recyclesEnergy && !canRecycle)) continue
      nextTurnCount++
      break
    }
    return createEnergySupply(zoneType, perTurnCount, nextTurnCount, extraChance)
  }
}
