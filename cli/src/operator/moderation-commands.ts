import { emailSchema } from '@deck/contract/accounts'
import { createAccountDataStore } from '@deck/server/adapters/accounts/account-data-store'
import { createUserStore } from '@deck/server/adapters/accounts/user-store'
import type { Database } from '@deck/server/adapters/database/schema'
import {
  banUser,
  listOpenReports,
  resolveReports,
  unbanUser,
  type OpenReport,
} from '@deck/server/adapters/moderation/moderation-store'
import { Command } from 'commander'
import { z } from 'zod'
import { runWithDatabase } from './run-with-database.ts'

/** Replaces control characters, so that a player's text cannot send escape sequences to the terminal. */
function quoteText(text: string | null): string {
  return `"${(text ?? '').replace(/[\p{Cc}\p{Cf}]/gu, ' ')}"`
}

function formatReports(reports: OpenReport[]): string {
  const linesByPlayer = new Map<string, string[]>()
  for (const { reportedId, currentName, createdAt, reason, reportedName, reporterId, comment } of reports) {
    const lines = linesByPlayer.get(reportedId) ?? [`${reportedId} ${quoteText(currentName)}`]
    const reporter = reporterId ?? 'a deleted account'
    lines.push(
      `  ${createdAt.toISOString()} ${reason} as ${quoteText(reportedName)}, by ${reporter}: ${quoteText(comment)}`,
    )
    linesByPlayer.set(reportedId, lines)
  }
  const groups = [...linesByPlayer.values()].sort((a, b) => b.length - a.length)
  return groups.map((lines) => lines.join('\n')).join('\n\n') || 'No open reports'
}

async function findUserId(db: Database, idOrEmail: string): Promise<string> {
  const users = createUserStore(db)
  const user = z.uuid().safeParse(idOrEmail).success
    ? await users.findUser(idOrEmail)
    : await users.findUserByEmail(emailSchema.safeParse(idOrEmail).data ?? idOrEmail)
  if (!user) throw new Error(`No player has the id or e-mail address "${idOrEmail}"`)
  return user.id
}

/** Creates a command that applies `action` to one player and prints its result. */
function createPlayerCommand(
  name: string,
  description: string,
  action: (db: Database, userId: string) => Promise<string>,
) {
  return new Command(name)
    .description(description)
    .argument('<player>', 'user id or e-mail address')
    .action(async (idOrEmail: string) => {
      console.log(await runWithDatabase(async (db) => action(db, await findUserId(db, idOrEmail))))
    })
}

export const moderationCommands = [
  new Command('reports')
    .description('List the open reports, the most reported player first')
    .option('--json', 'print JSON')
    .action(async ({ json }: { json?: boolean }) => {
      const reports = await runWithDatabase(listOpenReports)
      console.log(json ? JSON.stringify(reports) : formatReports(reports))
    }),

  createPlayerCommand('dismiss-reports', 'Close the reports against a player without a ban', async (db, userId) => {
    return `Reports dismissed: ${await resolveReports(db, userId, new Date())}`
  }),

  createPlayerCommand(
    'ban',
    'Ban a player, cancel their open trades and close the reports against them',
    async (db, userId) => {
      await banUser(db, userId, new Date())
      return `Banned ${userId}`
    },
  ),

  createPlayerCommand('unban', 'Lift a ban', async (db, userId) => {
    await unbanUser(db, userId)
    return `Unbanned ${userId}`
  }),

  createPlayerCommand('delete-account', "Delete an account at its owner's request", async (db, userId) => {
    await createAccountDataStore(db).deleteAccount(userId)
    return `Deleted ${userId}`
  }).requiredOption('--yes', 'confirm that the deletion cannot be undone'),
]
