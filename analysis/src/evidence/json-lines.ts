import { z } from 'zod'

/** Parses one row from each line that is not blank. An error names the line. */
export function parseJsonLines<Row>(text: string, schema: z.ZodType<Row>): Row[] {
  return text.split('\n').flatMap((line, index) => {
    if (line.trim() === '') return []
    try {
      return [schema.parse(JSON.parse(line))]
    } catch (error) {
      const reason = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message
      throw new Error(`Line ${index + 1}: ${reason}`, { cause: error })
    }
  })
}
