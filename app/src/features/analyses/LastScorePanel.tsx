import type { AnalysisSummary } from '@deck/contract/analyses'
import { DAILY_ANALYSIS_LIMIT } from '@deck/domain/analyses'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useSession } from '../../services/session.ts'
import {
  Button,
  Column,
  Divider,
  HeroPanel,
  ListRow,
  PressableScale,
  Row,
  Skeleton,
  spacing,
  Spinner,
  SplitRow,
  Text,
} from '../../ui/index.ts'
import { useOpenSignIn } from '../accounts/use-open-sign-in.ts'
import { useCatalogue } from '../catalogue/use-catalogue.ts'
import { useDecks } from '../decks/use-decks.ts'
import { useMeta } from '../meta/use-meta.ts'
import { AnalyseButton } from './home/AnalyseButton.tsx'
import { FeaturedCards, LastScore } from './home/LastScore.tsx'
import { QuotaMeter } from './home/QuotaMeter.tsx'
import { getAnalysisPath } from './routes.ts'
import { useAnalysisOverview } from './use-analysis-overview.ts'
import { isSameDeck } from './use-last-analysis.ts'

function Introduction() {
  const { t } = useTranslation('analyses')
  const [topArchetype] = useMeta().archetypes
  return (
    <Row gap={spacing.md}>
      <Column grow gap={spacing.sm}>
        <Text variant="figure24">{t('home.introTitle')}</Text>
        <Text color="text2">{t('home.introMessage')}</Text>
      </Column>
      <FeaturedCards cardIds={topArchetype?.keyCardIds ?? []} />
    </Row>
  )
}

/** The newest of `analyses` whose deck still exists. */
function NewestScore({ analyses }: { analyses: AnalysisSummary[] }) {
  const catalogue = useCatalogue()
  const decksById = new Map(useDecks().map((deck) => [deck.id, deck]))
  const analysis = analyses.find(({ deckId }) => decksById.has(deckId))
  const deck = analysis && decksById.get(analysis.deckId)
  if (!analysis?.headline || !deck) return <Introduction />
  return (
    <PressableScale onPress={() => router.push(getAnalysisPath(analysis.id))}>
      <LastScore
        deckName={deck.name}
        headline={analysis.headline}
        isOutOfDate={!isSameDeck(deck, analysis.deck, catalogue)}
      />
    </PressableScale>
  )
}

function PlayerContent() {
  const { t } = useTranslation('analyses')
  const { overview, error } = useAnalysisOverview()
  return (
    <>
      {overview || error ? <NewestScore analyses={overview?.latest ?? []} /> : <Skeleton height={136} color="line" />}
      {overview?.pending.map(({ id, deckName }) => (
        <ListRow
          key={id}
          leading={<Spinner />}
          title={t('home.analysing', { deckName })}
          chevron
          onPress={() => router.push(getAnalysisPath(id))}
        />
      ))}
      <Divider />
      <SplitRow trailing={<AnalyseButton />}>
        {overview && <QuotaMeter quota={overview.quota} />}
        {!overview && error && <Text color="text2">{t('home.unreachable')}</Text>}
      </SplitRow>
    </>
  )
}

function GuestContent() {
  const { t } = useTranslation('analyses')
  const openSignIn = useOpenSignIn()
  return (
    <>
      <Introduction />
      <Divider />
      <SplitRow trailing={<Button label={t('home.signIn')} onPress={openSignIn} />}>
        <Text variant="row">{t('home.freeAnalyses', { count: DAILY_ANALYSIS_LIMIT.free })}</Text>
      </SplitRow>
    </>
  )
}

export function LastScorePanel() {
  const { status } = useSession()
  return (
    <HeroPanel>
      <Column gap={spacing.md}>{status === 'signedIn' ? <PlayerContent /> : <GuestContent />}</Column>
    </HeroPanel>
  )
}
