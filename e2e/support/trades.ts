import { randomInt } from 'node:crypto'
import { runQuery } from './database.ts'

/** ◊3 printings. */
export const VENUSAUR = 'A1-003'
export const CHARIZARD = 'A1-035'
/** ◊2 */
export const IVYSAUR = 'A1-002'

export function uploadListing(player, kind, cardId) {
  return player.callApi('POST', '/listings', { kind, cardId, language: 'en', quantity: 1 })
}

/** Tests share one server, so a player who appears in matches needs a name of their own. */
export function createUniqueName(prefix) {
  return `${prefix} ${randomInt(10_000, 100_000)}`
}

export function getMatch(page, player) {
  return page.getByTestId('match').filter({ hasText: player.profile.displayName, visible: true })
}

export async function backdateProposal(id, interval) {
  await runQuery(
    `UPDATE trade_proposals
     SET created_at = created_at - $2::interval, updated_at = updated_at - $2::interval, expires_at = expires_at - $2::interval
     WHERE id = $1`,
    [id, interval],
  )
}
