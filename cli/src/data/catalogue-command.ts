import { readFile } from 'node:fs/promises'
import path from 'node:path'
import type { Attack, Card, CardEffect, Expansion, Printing } from '@deck/domain/cards'
import { createEffectMatcher, createTemplateParser, getEffectKind, type PrintedEffect } from '@deck/sim/cards'
import { Command } from 'commander'
import { deriveFingerprints, writeFingerprints, type PrintedCard } from './script-fingerprints.ts'
import { writeDataFile } from './write-data-file.ts'

interface SourcePrinting extends Printing, Omit<Card, 'attacks' | 'ability' | 'effect'> {
  attacks: (Omit<Attack, 'effect'> & { text: string | null })[]
  ability: { name: string; text: string } | null
  text: string | null
}

type EffectMatcher = (effect: PrintedEffect) => CardEffect

async function readJsonFile<Content>(filePath: string): Promise<Content> {
  return JSON.parse(await readFile(filePath, 'utf8')) as Content
}

function toPrintedCard(source: SourcePrinting): PrintedCard {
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

function convertCard(source: SourcePrinting, allPrintings: SourcePrinting[], matchEffect: EffectMatcher): Card {
  const { setCode, number, rarity, packs, baseId, text, attacks, ability, ...facts } = source
  const reprints = allPrintings.filter((printing) => printing.baseId === source.id)
  return {
    ...facts,
    names: Object.assign({}, ...reprints.map((printing) => printing.names), source.names),
    attacks: attacks.map(({ text, ...attack }) => ({
      ...attack,
      effect: text ? matchEffect({ kind: 'attack', text, attackName: attack.name }) : null,
    })),
    ability: ability && { name: ability.name, effect: matchEffect({ kind: 'ability', text: ability.text }) },
    effect: text ? matchEffect({ kind: getEffectKind(source), text }) : null,
  }
}

export const catalogueCommand = new Command('catalogue')
  .description('Write data/catalogue.json and the fingerprints of the card scripts')
  .argument('<directory>', 'directory that contains expansions.json and sets/')
  .option('--list-unscripted', 'print the texts that have no script')
  .action(async (directory: string, options: { listUnscripted?: boolean }) => {
    const expansions = await readJsonFile<Expansion[]>(path.join(directory, 'expansions.json'))
    const sets = await Promise.all(
      expansions.map(({ code }) => readJsonFile<SourcePrinting[]>(path.join(directory, 'sets', `${code}.json`))),
    )
    const sources = sets.flat()
    const baseSources = sources.filter(({ id, baseId }) => id === baseId)
    const printedCards = baseSources.map(toPrintedCard)
    const fingerprints = deriveFingerprints(printedCards)
    const matchEffect = createEffectMatcher(
      printedCards.map(({ name }) => name),
      fingerprints,
    )
    if (options.listUnscripted) printUnscriptedEffects(printedCards, matchEffect)
    await writeFingerprints(fingerprints)
    await writeDataFile('catalogue.json', {
      expansions: expansions.map(({ code, name, releasedAt, isPromo, packs }) => ({
        code,
        name,
        releasedAt,
        isPromo,
        packs,
      })),
      cards: baseSources.map((source) => convertCard(source, sources, matchEffect)),
      printings: sources.map(({ id, baseId, setCode, number, rarity, packs }) => ({
        id,
        baseId,
        setCode,
        number,
        rarity,
        packs,
      })),
    })
  })
