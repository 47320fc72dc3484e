import { countCards, DECK_SIZE, findDeckProblems } from '@deck/domain/decks'
import Trash from 'lucide-react-native/icons/trash'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useFormat } from '../../i18n/index.ts'
import { Column, EnergyPip, IconButton, Panel, PressableScale, Row, spacing, Text } from '../../ui/index.ts'
import { DeckGrade } from '../analyses/DeckGrade.tsx'
import { useCatalogue } from '../catalogue/use-catalogue.ts'
import { openBuilder } from './builder-route.ts'
import { DeckToken } from './DeckToken.tsx'
import type { Deck } from './use-decks.ts'

export const DeckRow = memo(function DeckRow({ deck, onDelete }: { deck: Deck; onDelete(deck: Deck): void }) {
  const { t } = useTranslation('decks')
  const { formatRelativeTime } = useFormat()
  const catalogue = useCatalogue()
  const isDraft = findDeckProblems(deck, catalogue).length > 0

  return (
    <Panel padded={false} style={styles.row}>
      <Column grow>
        <PressableScale onPress={() => openBuilder(deck.id)} style={styles.link}>
          <DeckToken entries={deck.cards} />
          <Column grow gap={spacing.xs}>
            <Text variant="row" numberOfLines={2}>
              {deck.name}
            </Text>
            <Row gap={spacing.xs} wrap>
              {deck.energyTypes.map((type) => (
                <EnergyPip key={type} type={type} size={16} />
              ))}
              <Text variant="caption" color={isDraft ? 'warn' : 'text3'}>
                {isDraft
                  ? t('arena.draft', { cardCount: countCards(deck.cards), deckSize: DECK_SIZE })
                  : formatRelativeTime(deck.updatedAt)}
              </Text>
            </Row>
          </Column>
          <DeckGrade deck={deck} />
        </PressableScale>
      </Column>
      <IconButton
        icon={Trash}
        color="text3"
        label={t('arena.delete', { name: deck.name })}
        onPress={() => onDelete(deck)}
      />
    </Panel>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.sm, paddingRight: spacing.xs },
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md, paddingRight: spacing.xs },
})
