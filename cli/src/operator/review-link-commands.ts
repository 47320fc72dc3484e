import { DAY_MS } from '@deck/domain/time'
import { createReviewLinkStore } from '@deck/server/adapters/accounts/review-link-store'
import { formatMagicLink } from '@deck/server/features/accounts/email-sign-in'
import { Command, Option } from 'commander'
import { createIntegerParser } from '../options.ts'
import { runWithDatabase } from './run-with-database.ts'

const DEFAULT_LIFETIME_DAYS = 30
const MAX_LIFETIME_DAYS = 365

export const reviewLinkCommands = [
  new Command('create-review-link')
    .description("Print a reusable sign-in link to a new account, for a store's reviewers")
    .addOption(new Option('--public-url <url>', "the server's public URL").env('PUBLIC_URL').makeOptionMandatory())
    .option('--days <count>', 'lifetime of the link', createIntegerParser(1, MAX_LIFETIME_DAYS), DEFAULT_LIFETIME_DAYS)
    .action(async ({ publicUrl, days }: { publicUrl: string; days: number }) => {
      const expiresAt = new Date(Date.now() + days * DAY_MS)
      const linkToken = await runWithDatabase((db) => createReviewLinkStore(db).createLinkToken(expiresAt))
      console.log(formatMagicLink(publicUrl.replace(/\/+$/, ''), linkToken))
    }),

  new Command('revoke-review-links')
    .description('Invalidate every review link and end its sessions')
    .action(async () => {
      console.log(`Links revoked: ${await runWithDatabase((db) => createReviewLinkStore(db).revokeLinks())}`)
    }),
]
