import { getList, NO_RESULTS, type EvidenceList, type EvidenceMatch, type FormatResults } from './evidence.ts'

/** Returns `matches` with only the lists of `results` that played them, in order of first appearance. */
export function selectMatches(results: FormatResults, matches: readonly EvidenceMatch[]): FormatResults {
  const lists: EvidenceList[] = []
  const newIndices = new Map<number, number>()
  const reindex = (listIndex: number) => {
    const newIndex = newIndices.get(listIndex) ?? lists.push(getList(results, listIndex)) - 1
    newIndices.set(listIndex, newIndex)
    return newIndex
  }
  const reindexedMatches = matches.map((match) => ({ ...match, a: reindex(match.a), b: reindex(match.b) }))
  return { ...NO_RESULTS, lists, matches: reindexedMatches }
}
