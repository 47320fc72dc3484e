import { findCardsByName, type Catalogue } from '../cards/index.ts'
import { findSetCode, parseCardReference } from './card-reference.ts'

/** Spreadsheets can export 2 as `2.0`. */
const INTEGER_CELL = /^\d{1,4}(?:\.0+)?$/

function isBareId(cell: string, catalogue: Catalogue): boolean {
  return parseCardReference(cell, catalogue).id?.text === cell
}

/**
 * Rewrites a spreadsheet row, whose columns can be in any order, as `COUNT NAME SET NUMBER`. `otherCells` are the
 * cells that it did not use. Returns null if no cell is a number or the cells do not identify exactly one card.
 */
export function parseTableRow(cells: string[], catalogue: Catalogue): { text: string; otherCells: string[] } | null {
  const findIndexes = (isMatch: (cell: string) => boolean) =>
    cells.flatMap((cell, index) => (isMatch(cell) ? index : []))
  const integerIndexes = findIndexes((cell) => INTEGER_CELL.test(cell))
  if (integerIndexes.length === 0) return null

  const nameIndexes = findIndexes((cell) => findCardsByName(cell, catalogue).length > 0)
  const setIndex = cells.findIndex((cell) => findSetCode(cell, catalogue))
  const numberIndex = [setIndex + 1, setIndex - 1].find((index) => integerIndexes.includes(index))
  const hasSetAndNumber = setIndex >= 0 && numberIndex !== undefined
  const idIndexes = hasSetAndNumber ? [setIndex, numberIndex] : findIndexes((cell) => isBareId(cell, catalogue))
  if (nameIndexes.length > 1 || nameIndexes.length + idIndexes.length === 0) return null

  // With several counts, or one such as `about 2`, the text matches no card and the row is reported.
  const cardIndexes = [...nameIndexes, ...idIndexes]
  const numericIndexes = findIndexes((cell) => /\d/.test(cell)).filter((index) => !cardIndexes.includes(index))
  const countIndexes = numericIndexes.filter((index) => integerIndexes.includes(index))
  const usedIndexes = [...(countIndexes.length > 0 ? countIndexes : numericIndexes), ...cardIndexes]
  return {
    text: usedIndexes.map((index) => cells[index]?.replace(/\.0+$/, '')).join(' '),
    otherCells: cells.filter((_cell, index) => !usedIndexes.includes(index)),
  }
}
