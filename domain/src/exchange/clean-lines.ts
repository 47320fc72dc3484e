import { splitIntoWords } from '../cards/index.ts'

const INVISIBLE_CHARACTERS = /\p{Cf}/gu
const MARKDOWN_EMPHASIS = /```\w*|`|\*\*|__/g
/** Gender signs are part of card names, and U+FFFD marks a decoding error. */
const PICTOGRAPHS = /(?![♀♂\ufffd])\p{So}|\p{Me}|\ufe0f/gu
const LIST_MARKER = /^(?:[\s>*•·\-–—]+|\d{1,2}[.)] )/
const CARD_LINK = /https?:\/\/[^\s/]{1,80}\/cards\/([\w-]{1,12})\/(\d{1,4})[^\s,;]*/gi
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

/** Splits `text` into non-empty lines without chat formatting. Card links and image captions become `SET NUMBER`. */
export function splitIntoCleanLines(text: string): string[] {
  return removeInvisibleCharacters(text)
    .normalize('NFKC')
    .replace(MARKDOWN_EMPHASIS, '')
    .replace(CARD_LINK, '$1 $2')
    .replace(IMAGE_ALT_TEXT, '$1')
    .replace(/[×✕✖]/g, 'x')
    .replace(PICTOGRAPHS, '')
    .replace(/ +/g, ' ')
    .split(/[\r\n\u2028\u2029]+/)
    .map((line) => line.replace(LIST_MARKER, '').trim())
    .filter((line) => /[\p{L}\p{N}]/u.test(line))
}
