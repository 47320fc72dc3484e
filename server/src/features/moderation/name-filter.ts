import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity'
import terms from './name-filter-terms.json' with { type: 'json' }

/** The app has no chat, and a name must not lead to one. */
const WEB_ADDRESS = /:\/\/|\bwww\.|\w\.(com|net|org|gg|tv|io|ly)\b|\.me\//
/** The matcher reads digits as letters, which is right only inside a word. */
const SEPARATE_NUMBER = /(?<=^|[\s_#-])\d+(?=$|[\s_-])/g

const { blacklistedTerms, whitelistedTerms = [] } = englishDataset.build()
const englishMatcher = new RegExpMatcher({
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...terms.allowedFragments],
  ...englishRecommendedTransformers,
})

/** Removes case, width variants, Latin accents and invisible characters. */
function foldName(displayName: string): string {
  return displayName
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|\p{Cf}/gu, '')
    .normalize('NFC')
    .toLowerCase()
}

function containsBlockedTerm(text: string): boolean {
  const remainingText = terms.allowedFragments.reduce((result, fragment) => result.replaceAll(fragment, ' '), text)
  return englishMatcher.hasMatch(text) || terms.blockedFragments.some((fragment) => remainingText.includes(fragment))
}

/** Returns false for a name that is offensive, claims to be the operator's or contains a web address. */
export function isDisplayNameAllowed(displayName: string): boolean {
  const foldedName = foldName(displayName)
  const words = foldedName.split(/\P{L}+/u)
  const isSpelledOut = words.every((word) => word.length <= 1)
  return !(
    WEB_ADDRESS.test(foldedName) ||
    containsBlockedTerm(foldedName.replace(SEPARATE_NUMBER, ' ')) ||
    (isSpelledOut && containsBlockedTerm(words.join(''))) ||
    terms.blockedWords.some((word) => words.includes(word))
  )
}
