import { readFile } from 'node:fs/promises'
import path from 'node:path'
import type { Attack, Card, CardEffect, Expansion, Printing } from '@deck/domain/cards'
import { Command } from 'commander'
import { writeDataFile } from './write-data-file.ts'

interface SourcePrinting extends Printing, Omit<Card, 'attacks' | 'ability' | 'effect'> {
  attacks: (Omit<Attack, 'effect'> & { text: string | null })[]
  ability: { name: string; text: string } | null
  text: string | null
}

const UNSCRIPTED_EFFECT: CardEffect = { script: null, parameters: {}, description: null }

async function readJsonFile<Content>(filePath: string): Promise<Content> {
  return JSON.parse(await readFile(filePath, 'utf8')) as Content
}

function convertCard(source: SourcePrinting, allPrintings: SourcePrinting[]): Card {
  const { setCode, number, rarity, packs, baseId, text, attacks, ability, ...facts } = source
  const reprints = allPrintings.filter((printing) => printing.baseId === source.id)
  return {
    ...facts,
    names: Object.assign({}, ...reprints.map((printing) => printing.names), source.names),
    attacks: attacks.map(({ text, ...attack }) => ({ ...attack, effect: text ? UNSCRIPTED_EFFECT : null })),
    ability: ability && { name: ability.name, effect: UNSCRIPTED_EFFECT },
    effect: text ? UNSCRIPTED_EFFECT : null,
  }
}

export const catalogueCommand = new Command('catalogue')
  .description('Write data/catalogue.json')
  .argument('<directory>', 'directory that contains expansions.json and sets/')
  .action(async (directory: string) => {
    const expansions = await readJsonFile<Expansion[]>(path.join(directory, 'expansions.json'))
    const sets = await Promise.all(
      expansions.map(({ code }) => readJsonFile<SourcePrinting[]>(path.join(directory, 'sets', `${code}.json`))),
    )
    const sources = sets.flat()
    await writeDataFile('catalogue.json', {
      expansions: expansions.map(({ code, name, releasedAt, isPromo, packs }) => ({
        code,
        name,
        releasedAt,
        isPromo,
        packs,
      })),
      cards: sources.filter(({ id, baseId }) => id === baseId).map((source) => convertCard(source, sources)),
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
