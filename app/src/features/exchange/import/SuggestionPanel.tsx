import { useTranslation } from 'react-i18next'
import { useCardName } from '../../../i18n/index.ts'
import { CardToken, Chip, Panel, Row, Text } from '../../../ui/index.ts'
import { useCatalogue } from '../../catalogue/use-catalogue.ts'
import type { UnresolvedLine } from './use-card-choices.ts'
import { useUnresolvedMessage } from './use-unresolved-message.ts'

const TOKEN_SIZE = 20

interface SuggestionPanelProps {
  line: UnresolvedLine
  onToggle(line: UnresolvedLine, candidates: string[]): void
}

/** Offers the cards that `line` may mean. None joins the deck until the player selects it. */
export function SuggestionPanel({ line, onToggle }: SuggestionPanelProps) {
  const { t } = useTranslation('exchange')
  const catalogue = useCatalogue()
  const getCardName = useCardName()
  const getMessage = useUnresolvedMessage()

  function renderSuggestion(candidates: string[]) {
    const card = catalogue.findCard(candidates[0] ?? '')
    if (!card) return null
    return (
      <Chip
        key={card.id}
        label={getCardName(card)}
        leading={<CardToken card={card} size={TOKEN_SIZE} />}
        selected={candidates === line.acceptedSuggestion}
        onPress={() => onToggle(line, candidates)}
      />
    )
  }

  return (
    <Panel>
      <Text variant="bodyMedium" color={line.acceptedSuggestion ? 'text2' : 'warn'}>
        {getMessage(line)}
      </Text>
      <Text color="text2">{t(line.acceptedSuggestion ? 'import.suggestionAdded' : 'import.pickSuggestion')}</Text>
      <Row wrap>{line.suggestions.map(renderSuggestion)}</Row>
    </Panel>
  )
}
