import { splitIntoWords } from '../cards/index.ts'
import { replaceEnergySymbols } from './energy-clause.ts'

const INVISIBLE_CHARACTERS = /\p{Cf}/gu
const MARKDOWN_EMPHASIS = /```\w*|`|\*\*|__/g
/** Gender signs are part of card names, and U+FFFD marks a decoding error. */
const PICTOGRAPHS = /(?![♀♂\ufffd])\p{So}|\p{Me}|\ufe0f/gu
const BULLET = /^[\s>*•·\-–—]+/
const ORDINAL = /^(\d{1,2})[.)] /
const MARKDOWN_TABLE_ROW = /^\|.*/gm
const LABELLED_LINE = /^[^:\r\n]{1,40}:.*/gm
const JSON_ENTRY = /\[\s*"([\w-]{1,16})",\s*(\d{1,2})\s*\]/g
const CARD_LINK = /https?:\/\/[^\s/]{1,80}\/cards\/([\w-]{1,12})\/(\d{1,4})[^\s,;]*/gi
/** Keyboards have no gender signs. */
const FEMALE_NIDORAN = /(nidoran)[ (-]*f(?:emale)?\b\)?/gi
const MALE_NIDORAN = /(nidoran)[ (-]*m(?:ale)?\b\)?/gi
const IMAGE_ALT_TEXT = /pok[eé]mon tcg pocket ?- ?([\w-]{1,12} \d{1,4}) card/gi

const SECTION_WORDS = new Set(
  splitIntoWords(`pokémon pokémons trainer trainers supporter supporters item items tool tools stadium stadiums
    card cards total deck list decklist dresseur dresseurs entrenador entrenadores allenatore allenatori
    treinador treinadores ポケモン トレーナーズ グッズ サポート`),
)

/** Recognises `Pokémon: 10`, `Trainers (13)` and `[pokemon]`. */
export function isSectionHeader(text: string): boolean {
  const words = splitIntoWords(text)
  const isSectionWord = (word: string) => SECTION_WORDS.has(word)
  return words.some(isSectionWord) && words.every((word) => isSectionWord(word) || /^\d+$/.test(word))
}

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '')
}

/** Returns whether the `2.` of `2. Sabrina` is a count. In a numbered list it occurs once, or precedes a `3.`. */
function hasOrdinalsAsCounts(lines: string[]): boolean {
  const ordinals = lines.map((line) => ORDINAL.exec(line)?.[1])
  return ordinals.filter((ordinal) => ordinal === '2').length > 1 && !ordinals.includes('3')
}

/** Splits `text` into non-empty lines without chat formatting. Card links and image captions become `SET NUMBER`. */
export function splitIntoCleanLines(text: string): string[] {
  const lines = removeInvisibleCharacters(text)
    .normalize('NFKC')
    .replace(MARKDOWN_EMPHASIS, '')
    .replace(MARKDOWN_TABLE_ROW, (row) => row.replaceAll('|', '\t'))
    .replace(CARD_LINK, '$1 $2')
    .replace(IMAGE_ALT_TEXT, '$1')
    .replace(JSON_ENTRY, '\n$2 $1\n')
    .replace(/[×✕✖]/g, 'x')
    .replace(FEMALE_NIDORAN, '$1♀')
    .replace(MALE_NIDORAN, '$1♂')
    .replace(LABELLED_LINE, replaceEnergySymbols)
    .replace(PICTOGRAPHS, '')
    .replace(/ +/g, ' ')
    .split(/[\r\n\u2028\u2029]+/)
    .map((line) => line.replace(BULLET, '').trim())
    .filter((line) => /[\p{L}\p{N}]/u.test(line))
  const ordinalReplacement = hasOrdinalsAsCounts(lines) ? '$1 ' : ''
  return lines.map((line) => line.replace(ORDINAL, ordinalReplacement))
}
