import { formatPrintingId } from '@deck/domain/cards'
import type { Pairing, Standing, TournamentDetails } from './tournament-api.ts'
import type { EventResults } from './tournament-store.ts'

const TIE = 0

export interface TournamentEvent {
  details: TournamentDetails
  standings: Standing[]
  pairings: Pairing[]
}

export function hasHouseRules({ format, bannedCards, specialRules }: TournamentDetails): boolean {
  return Boolean(format || bannedCards?.length || specialRules?.length)
}

/** Whether the event has a leader and no match in progress. */
export function hasAllResults({ standings, pairings }: TournamentEvent): boolean {
  const hasResult = ({ winner }: Pairing) => winner !== null && winner !== undefined
  return standings.some(({ placing }) => placing === 1) && pairings.length > 0 && pairings.every(hasResult)
}

/** Whether every phase and every Swiss round has been paired. A whole bracket can share one round number. */
export function hasAllRounds({ details, pairings }: TournamentEvent): boolean {
  return details.phases.every(({ phase, type, rounds }) => {
    const pairedRounds = new Set(pairings.filter((pairing) => pairing.phase === phase).map(({ round }) => round))
    return pairedRounds.size >= (type === 'SWISS' ? rounds : 1)
  })
}

function convertDecklist({
  pokemon,
  trainer,
  energy,
}: NonNullable<Standing['decklist']>): EventResults['lists'][number] {
  return {
    cards: [...pokemon, ...trainer]
      .filter(({ count }) => count > 0)
      .map(({ set, number, count }) => ({ cardId: formatPrintingId(set, number), count })),
    energyTypes: energy.length > 0 ? [...new Set(energy)] : null,
  }
}

function getOutcome({ player1, player2, winner }: Pairing): 'a' | 'b' | 'tie' | undefined {
  if (winner === TIE) return 'tie'
  if (winner === player1) return 'a'
  return winner === player2 ? 'b' : undefined
}

/** Replaces handles with list indices. Omits byes, no-shows, double losses and matches against an unknown list. */
export function convertEvent({ details, standings, pairings }: TournamentEvent): EventResults {
  const entries = standings.flatMap(({ player, decklist }) => (decklist ? [{ player, decklist }] : []))
  const indicesByPlayer = new Map<Pairing['player1'], number>(entries.map(({ player }, index) => [player, index]))
  const bestOfByPhase = new Map(details.phases.map(({ phase, mode }) => [phase, Number(mode.replace('BO', ''))]))

  const matches = pairings.flatMap((pairing) => {
    const [a, b] = [indicesByPlayer.get(pairing.player1), indicesByPlayer.get(pairing.player2)]
    const winner = getOutcome(pairing)
    if (a === undefined || b === undefined || !winner) return []
    return [{ round: pairing.round, a, b, winner, bestOf: bestOfByPhase.get(pairing.phase) || 1 }]
  })
  return { lists: entries.map(({ decklist }) => convertDecklist(decklist)), matches }
}
