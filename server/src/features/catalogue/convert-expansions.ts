import type { Card, CardEffect } from '@deck/domain/cards'
import { getEffectKind, type PrintedEffect } from '@deck/sim/cards'
import type { CatalogueRows } from './catalogue-diff.ts'
import type { ExpansionSource, SourcePrinting } from './expansion-file.ts'

export type EffectMatcher = (effect: PrintedEffect) => CardEffect

export function isBasePrinting({ id, baseId }: SourcePrinting): boolean {
  return id === baseId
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

/** Converts set files to catalogue rows, for the bundled catalogue and for an operator's import. */
export function convertExpansions(
  { expansions, printings }: ExpansionSource,
  matchEffect: EffectMatcher,
): CatalogueRows {
  return {
    expansions: expansions.map(({ cardCount, ...expansion }) => expansion),
    cards: printings.filter(isBasePrinting).map((source) => convertCard(source, printings, matchEffect)),
    printings: printings.map(({ id, baseId, setCode, number, rarity, packs }) => ({
      id,
      baseId,
      setCode,
      number,
      rarity,
      packs,
    })),
  }
}
