import { randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { headlineSchema } from '@deck/contract/analyses'
import { getGrade } from '@deck/domain/analyses'
import { fixedReport } from '../../server/test/analyses/fixed-report.ts'
import { runQuery } from './database.ts'
import { LEGAL_DECK } from './decks.ts'

/** Stores a finished analysis of `LEGAL_DECK` and returns its id. The engine cannot be asked for a given score. */
export async function insertAnalysis(player, score) {
  const id = randomUUID()
  const { name, ...deck } = LEGAL_DECK
  const report = { ...fixedReport, score, grade: getGrade(score), featuredCardIds: ['A1-096', 'A1-104', 'A1-095'] }
  await runQuery(
    `INSERT INTO analyses
       (user_id, id, deck_id, deck_name, deck, headline, report, tier_at_run, status, usage_date, heartbeat_at, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, 'free', 'done', now(), now(), now())`,
    [player.id, id, randomUUID(), name, deck, headlineSchema.parse(report), report],
  )
  return id
}

/** Presses `button` and returns the file that reaches the share sheet, which in a browser is a download. */
export async function receiveSharedFile(button) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()])
  return readFile(await download.path())
}

export function shareScoreCard(page) {
  return receiveSharedFile(page.getByRole('button', { name: 'Share score card' }).last())
}

/** Opens the Import screen and picks the image in `buffer`. */
export async function importPicture(page, buffer, mimeType = 'image/png') {
  await page.goto('/import')
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Choose picture' }).click(),
  ])
  await chooser.setFiles({ name: 'picture', mimeType, buffer })
}
