import { z } from 'zod'

/** Parses a string of JSON. Pipe it into the schema of the value. */
export const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text)
  } catch {
    context.addIssue('Expected JSON')
    return z.NEVER
  }
})
