import { findDeckProblems } from '@deck/domain/decks'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useSession } from '../../../services/session.ts'
import { BackHeader, Button, EmptyState, Screen } from '../../../ui/index.ts'
import { SignInPrompt } from '../../accounts/SignInPrompt.tsx'
import { useCatalogue } from '../../catalogue/use-catalogue.ts'
import { useDeck } from '../../decks/use-decks.ts'
import { AnalysisSkeleton } from '../AnalysisSkeleton.tsx'
import { useAnalysisOverview } from '../use-analysis-overview.ts'
import { AnalysisLauncher } from './AnalysisLauncher.tsx'
import { NotStartedScreen } from './NotStartedScreen.tsx'

/** Checks that an analysis has an account, a legal deck and a known quota. */
export function NewAnalysisScreen({ deckId, isOwnedOnly }: { deckId: string; isOwnedOnly: boolean }) {
  const { t } = useTranslation('analyses')
  const { status } = useSession()
  const catalogue = useCatalogue()
  const deck = useDeck(deckId)
  const { overview, isFromServer, error, refetch } = useAnalysisOverview({ refetchOnMount: false })
  const header = <BackHeader title={deck?.name ?? t('title')} />

  if (status !== 'signedIn') {
    return (
      <Screen header={header}>
        <SignInPrompt title={t('home.introTitle')} message={t('start.signInMessage')} />
      </Screen>
    )
  }
  if (!deck || findDeckProblems(deck, catalogue).length > 0) {
    return (
      <Screen header={header}>
        <EmptyState title={t('start.notReadyTitle')} message={t('start.notReadyMessage')}>
          <Button label={t('start.openDecks')} onPress={() => router.dismissTo('/decks')} />
        </EmptyState>
      </Screen>
    )
  }
  if (!overview || !isFromServer) {
    if (error) return <NotStartedScreen deckName={deck.name} error={error} onRetry={refetch} />
    return (
      <Screen header={header}>
        <AnalysisSkeleton />
      </Screen>
    )
  }
  return <AnalysisLauncher key={deck.id} deck={deck} overview={overview} isOwnedOnly={isOwnedOnly} />
}
