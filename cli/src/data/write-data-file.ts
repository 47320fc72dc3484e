import { writeFile } from 'node:fs/promises'
import { computeContentVersion } from '@deck/server/features/content/content-version'

const DATA_DIRECTORY = new URL('../../../data/', import.meta.url)

/** One array element per line keeps the file compact and its diffs readable. */
function serializeValue(value: unknown): string {
  if (!Array.isArray(value)) return JSON.stringify(value)
  return `[\n${value.map((element) => JSON.stringify(element)).join(',\n')}\n]`
}

/** Writes `content` to data/`fileName`, with a `version` key derived from the content. */
export async function writeDataFile(fileName: string, content: object): Promise<void> {
  const version = computeContentVersion(content)
  const members = Object.entries({ version, ...content }).map(([key, value]) => `"${key}":${serializeValue(value)}`)
  await writeFile(new URL(fileName, DATA_DIRECTORY), `{\n${members.join(',\n')}\n}\n`)
}
