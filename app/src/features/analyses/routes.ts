import { router } from 'expo-router'

export function getAnalysisPath(id: string): string {
  return `/analyses/${id}`
}

export function startAnalysis(deckId: string): void {
  router.navigate({ pathname: '/analyses/new', params: { deckId } })
}

export function startOwnedOnlyAnalysis(deckId: string): void {
  router.navigate({ pathname: '/analyses/new', params: { deckId, ownedOnly: 'true' } })
}

export function openAnalysisHistory(deckId: string): void {
  router.navigate({ pathname: '/analyses', params: { deckId } })
}
