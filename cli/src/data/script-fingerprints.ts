import { writeFile } from 'node:fs/promises'
import {
  bindParameters,
  createTemplateParser,
  SCRIPTS,
  type FingerprintTable,
  type PrintedEffect,
} from '@deck/sim/cards'

const FINGERPRINTS_FILE = new URL('../../../sim/src/cards/fingerprints.json', import.meta.url)

export interface PrintedCard {
  id: string
  name: string
  effects: PrintedEffect[]
}

/** Fingerprints the text of each script's example cards. */
export function deriveFingerprints(cards: readonly PrintedCard[]): FingerprintTable {
  const parseTemplate = createTemplateParser(cards.map(({ name }) => name))
  const cardsById = new Map(cards.map((card) => [card.id, card]))
  const fingerprints: FingerprintTable = {}
  const problems: string[] = []
  for (const [name, script] of SCRIPTS) {
    for (const example of script.examples) {
      const [cardId = '', ordinal = '1'] = example.split('#')
      const effect = cardsById.get(cardId)?.effects.filter(({ kind }) => kind === script.kind)[Number(ordinal) - 1]
      if (!effect) {
        problems.push(`${name}: example ${example} has no ${script.kind} text`)
        continue
      }
      const { fingerprint, values } = parseTemplate(effect)
      if (fingerprint in fingerprints)
        problems.push(`${name}: example ${example} already matches ${fingerprints[fingerprint]}`)
      if (!bindParameters(name, values)) problems.push(`${name}: parameters do not fit ${JSON.stringify(values)}`)
      fingerprints[fingerprint] = name
    }
  }
  if (problems.length > 0) throw new Error(problems.join('; '))
  return fingerprints
}

export async function writeFingerprints(fingerprints: FingerprintTable): Promise<void> {
  await writeFile(FINGERPRINTS_FILE, `${JSON.stringify(fingerprints, null, 2)}\n`)
}
