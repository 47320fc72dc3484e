import { emailSchema } from '@deck/contract/accounts'
import { z } from 'zod'

export const idTokenClaimsSchema = z.object({
  sub: z.string().min(1).max(255),
  // jose checks the expiry only of a token that has one.
  exp: z.number(),
  email: z.string().optional(),
  // Apple sends either type.
  email_verified: z.union([z.boolean(), z.stringbool()]).optional(),
})

export function getVerifiedEmail(claims: z.infer<typeof idTokenClaimsSchema>): string | null {
  return claims.email_verified ? (emailSchema.safeParse(claims.email).data ?? null) : null
}
