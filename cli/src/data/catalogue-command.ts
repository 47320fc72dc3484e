import path from 'node:path'
import { addMissingTranslations } from '@deck/server/features/catalogue/add-missing-translations'
import {
  convertExpansions,
  isBasePrinting,
  type EffectMatcher,
} from '@deck/server/features/catalogue/convert-expansions'
import type { SourcePrinting } from '@deck/server/features/catalogue/expansion-file'
import { createEffectMatcher, createTemplateParser, getEffectKind, type PrintedEffect } from '@deck/sim/cards'
import { Command } from 'commander'
import { readExpansionList, readSetFiles } from '../read-expansion-files.ts'
import japaneseNames from './japanese-names.json' with { type: 'json' }
import { deriveFingerprints, writeFingerprints, type PrintedCard } from './script-fingerprints.ts'
import { writeDataFile } from './write-data-file.ts'

/** Model-written, for the cards whose set files have no Japanese name. */
const FALLBACK_TRANSLATIONS = Object.entries(japaneseNames).map(([name, ja]) => ({ name, names: { ja } }))

function convertToPrintedCard(source: SourcePrinting): PrintedCard {
  const effects: PrintedEffect[] = source.attacks.flatMap(({ name, text }) =>
    text ? { kind: 'attack', text, attackName: name } : [],
  )
  const mainText = source.ability?.text ?? source.text
  if (mainText) effects.push({ kind: getEffectKind(source), text: mainText })
  return { id: source.id, name: source.name, effects }
}

/** Prints one example of each wording that has no script, with the values that a script would receive. */
function printUnscriptedEffects(cards: readonly PrintedCard[], matchEffect: EffectMatcher): void {
  const parseTemplate = createTemplateParser(cards.map(({ name }) => name))
  const seenFingerprints = new Set<string>()
  for (const { id, name, effects } of cards) {
    for (const [index, effect] of effects.entries()) {
      const { fingerprint, values } = parseTemplate(effect)
      if (matchEffect(effect).script || seenFingerprints.has(fingerprint)) continue
      seenFingerprints.add(fingerprint)
      const example = effect.kind === 'attack' && index > 0 ? `${id}#${index + 1}` : id
      console.log([effect.kind, example, name, JSON.stringify(values), effect.text].join('\t'))
    }
  }
}

export const catalogueCommand = new Command('catalogue')
  .description('Write data/catalogue.json and the fingerprints of the card scripts')
  .argument('<directory>', 'directory that contains expansions.json and sets/')
  .option('--list-unscripted', 'print the texts that have no script')
  .action(async (directory: string, options: { listUnscripted?: boolean }) => {
    const expansions = await readExpansionList(path.join(directory, 'expansions.json'))
    const printings = await readSetFiles(expansions.map(({ code }) => path.join(directory, 'sets', `${code}.json`)))
    const printedCards = printings.filter(isBasePrinting).map(convertToPrintedCard)
    const fingerprints = deriveFingerprints(printedCards)
    const matchEffect = createEffectMatcher(
      printedCards.map(({ name }) => name),
      fingerprints,
    )
    if (options.listUnscripted) printUnscriptedEffects(printedCards, matchEffect)
    await writeFingerprints(fingerprints)
    const rows = convertExpansions({ expansions, printings }, matchEffect)
    await writeDataFile('catalogue.json', { ...rows, cards: addMissingTranslations(rows.cards, FALLBACK_TRANSLATIONS) })
  })
