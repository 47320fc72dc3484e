const LATIN_ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f]|['’‘ʼ`]/g
const WORD_SEPARATORS = /[^\p{L}\p{M}\p{N}♀♂]+/u
const ASCII_TEXT = /^[ -~]*$/
const ASCII_WORDS = /[a-z\d]+/g

/** Splits `text` into lower-case words without accents, apostrophes or punctuation. Gender signs are kept. */
export function splitIntoWords(text: string): string[] {
  // Normalisation and Unicode classes cost several times more than this.
  if (ASCII_TEXT.test(text))
    return text.toLowerCase().replace(LATIN_ACCENTS_AND_APOSTROPHES, '').match(ASCII_WORDS) ?? []
  const folded = text.normalize('NFKD').toLowerCase().replace(LATIN_ACCENTS_AND_APOSTROPHES, '')
  return folded.split(WORD_SEPARATORS).filter((word) => word !== '')
}

/** Returns a key that is equal for texts that differ only in case, accents, spacing or punctuation. */
export function getTextKey(text: string): string {
  return splitIntoWords(text).join('')
}

/** Converts typographic quotes, dashes and spaces to ASCII, as the catalogue writes them. */
export function normalizeTypography(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[−–]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
}
