const IMPORT_LINK_PREFIX = 'carddeckanalysis://import?deck='

/** Returns the deep link that opens the Import screen on `code`. Its URL-safe Base64 needs no percent-encoding. */
export function createImportLink(code: string): string {
  return IMPORT_LINK_PREFIX + code.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '')
}
