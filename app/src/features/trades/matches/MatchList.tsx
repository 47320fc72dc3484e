import type { Match } from '@deck/contract/trades'
import { countCopies } from '@deck/domain/decks'
import Equal from 'lucide-react-native/icons/equal'
import Languages from 'lucide-react-native/icons/languages'
import Layers from 'lucide-react-native/icons/layers'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useIsOnline } from '../../../services/connectivity.ts'
import {
  Button,
  Column,
  createStyles,
  Panel,
  radii,
  RarityMark,
  Row,
  spacing,
  SplitRow,
  useIsLargeText,
} from '../../../ui/index.ts'
import { useCatalogue } from '../../catalogue/use-catalogue.ts'
import { useDecks } from '../../decks/use-decks.ts'
import { CardSwap } from '../CardSwap.tsx'
import { IconLabel } from '../IconLabel.tsx'
import { TraderRow } from '../players/TraderRow.tsx'
import { QueryList } from '../QueryList.tsx'
import { openPropose } from '../routes.ts'
import { ShinedustCost } from '../ShinedustCost.tsx'
import type { useMatches } from '../trade-queries.ts'

function MatchFacts({ cardId, language }: Match['get']) {
  const { t } = useTranslation(['trades', 'cards'])
  const styles = useStyles()
  const catalogue = useCatalogue()
  const isLargeText = useIsLargeText()
  const rarity = catalogue.findPrinting(cardId)?.rarity
  const isInDeck = useDecks().some((deck) => countCopies(deck.cards, cardId, catalogue) > 0)
  return (
    <Column gap={spacing.xs} justify="center" style={[styles.facts, isLargeText && styles.fullWidthFacts]}>
      <IconLabel icon={Languages} label={t(`cards:languages.${language}`)} />
      {rarity && (
        <IconLabel icon={Equal} label={t('matches.both')}>
          <RarityMark rarity={rarity} />
        </IconLabel>
      )}
      <ShinedustCost printingId={cardId} />
      {isInDeck && <IconLabel icon={Layers} color="accent" label={t('matches.forYourDeck')} />}
    </Column>
  )
}

function MatchPanel({ match, isPrimary }: { match: Match; isPrimary: boolean }) {
  const { t } = useTranslation('trades')
  const isOnline = useIsOnline()
  return (
    <Panel testID="match">
      <Column gap={spacing.sm}>
        <SplitRow
          trailing={
            <Button
              variant={isPrimary ? 'primary' : 'tonal'}
              label={t('matches.propose')}
              disabled={!isOnline}
              onPress={() => openPropose(match)}
            />
          }
        >
          <TraderRow trader={match.trader} />
        </SplitRow>
        <Row align="flex-end" wrap>
          <CardSwap give={match.give} get={match.get} size="small" />
          <MatchFacts {...match.get} />
        </Row>
      </Column>
    </Panel>
  )
}

export function MatchList({ query, emptyState }: { query: ReturnType<typeof useMatches>; emptyState: ReactElement }) {
  return (
    <QueryList
      query={query}
      getKey={(match) => match.get.listingId}
      renderItem={renderMatch}
      estimatedItemHeight={195}
      emptyState={emptyState}
    />
  )
}

function renderMatch(match: Match, index: number) {
  return <MatchPanel match={match} isPrimary={index === 0} />
}

const useStyles = createStyles(({ colors }) => ({
  facts: {
    flex: 1,
    minWidth: 104,
    minHeight: 91,
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.bg,
  },
  fullWidthFacts: { minWidth: '100%' },
}))
