import { readFile } from 'node:fs/promises'
import {
  sourceExpansionSchema,
  sourcePrintingSchema,
  type SourceExpansion,
  type SourcePrinting,
} from '@deck/server/features/catalogue/expansion-file'
import { ImportError } from '@deck/server/features/catalogue/prepare-import'
import type { z } from 'zod'

async function readJsonArray(filePath: string): Promise<{ id?: string; code?: string }[]> {
  try {
    const content = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath)))
    if (!Array.isArray(content) || content.length === 0)
      throw new Error('Expected a JSON array with at least one element')
    return content
  } catch (error) {
    throw new ImportError([`${filePath}: ${(error as Error).message}`])
  }
}

async function readElements<Element>(filePath: string, schema: z.ZodType<Element>): Promise<Element[]> {
  const elements = await readJsonArray(filePath)
  const result = schema.array().safeParse(elements)
  if (result.success) return result.data
  throw new ImportError(
    result.error.issues.map(({ path: [index, ...keys], message }) => {
      const element = elements[Number(index)]
      const label = element?.id ?? element?.code ?? `element ${Number(index) + 1} of ${filePath}`
      return `${[label, keys.join('.')].join(' ').trim()}: ${message}`
    }),
  )
}

export function readExpansionList(filePath: string): Promise<SourceExpansion[]> {
  return readElements(filePath, sourceExpansionSchema)
}

export async function readSetFiles(filePaths: string[]): Promise<SourcePrinting[]> {
  const sets = await Promise.all(filePaths.map((filePath) => readElements(filePath, sourcePrintingSchema)))
  return sets.flat()
}
