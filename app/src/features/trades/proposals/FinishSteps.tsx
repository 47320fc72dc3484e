import type { Proposal } from '@deck/contract/trades'
import { formatFriendId } from '@deck/domain/accounts'
import Copy from 'lucide-react-native/icons/copy'
import { useTranslation } from 'react-i18next'
import { Button, Column, MAX_COMPACT_FONT_SCALE, Panel, Row, Section, spacing, Tag, Text } from '../../../ui/index.ts'
import { usePrintingName } from '../../cards/use-printing-name.ts'
import { useCopyText } from '../../exchange/share/use-copy-text.ts'

const STEPS = ['addFriend', 'trade', 'markDone'] as const

export function PartnerFriendId({ friendId }: { friendId: string }) {
  const { t } = useTranslation(['trades', 'common'])
  const copyText = useCopyText()
  const copyFriendId = () => copyText(friendId, t('proposal.friendIdCopied'))

  return (
    <Row justify="space-between" wrap>
      <Column>
        <Text variant="overline" color="text3">
          {t('proposal.friendId')}
        </Text>
        <Text variant="figure18" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} selectable>
          {formatFriendId(friendId)}
        </Text>
      </Column>
      <Button variant="tonal" icon={Copy} label={t('common:actions.copy')} onPress={copyFriendId} />
    </Row>
  )
}

export function FinishSteps({ proposal: { give, get } }: { proposal: Proposal }) {
  const { t } = useTranslation('trades')
  const getPrintingName = usePrintingName()
  const cards = {
    give: getPrintingName(give.cardId),
    giveId: give.cardId,
    get: getPrintingName(get.cardId),
    getId: get.cardId,
  }
  return (
    <Section title={t('proposal.stepsTitle')}>
      <Panel>
        <Column gap={spacing.sm}>
          {STEPS.map((step, index) => (
            <Row key={step} gap={spacing.md}>
              <Tag tone="accent" label={String(index + 1)} style={{ minWidth: spacing.xl }} />
              <Column grow>
                <Text color="text2">{t(`proposal.steps.${step}`, cards)}</Text>
              </Column>
            </Row>
          ))}
        </Column>
      </Panel>
    </Section>
  )
}
