export const analysisKeys = {
  storedOverview: ['analyses', 'storedOverview'],
  storedAnalyses: ['analyses', 'storedAnalyses'],
  /** The prefix of the queries that change when an analysis starts or ends. */
  lists: ['analyses', 'lists'],
  overview: ['analyses', 'lists', 'overview'],
  getHistoryKey: (deckId: string) => ['analyses', 'lists', 'history', deckId],
  /** Includes `isPro`, because an upgrade adds the matchups to an existing result. */
  getDetailKey: (id: string, isPro: boolean) => ['analyses', 'detail', id, isPro],
}
