import {
  createReport,
  MAX_REPORT_COMMENT_LENGTH,
  REPORT_REASONS,
  type ReportReason,
} from '@deck/contract/player-safety'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, Column, OptionRow, TextField } from '../../../ui/index.ts'
import { useTradeMutation } from '../trade-mutations.ts'

export function ReportForm({ playerId, onSent }: { playerId: string; onSent(): void }) {
  const { t } = useTranslation('trades')
  const [reason, setReason] = useState<ReportReason | null>(null)
  const [comment, setComment] = useState('')
  const report = useTradeMutation(createReport, t('player.reported'))

  function sendReport() {
    if (!reason) return
    report.mutate({ body: { playerId, reason, comment: comment.replace(/\s+/g, ' ') } }, { onSuccess: onSent })
  }

  return (
    <>
      <Column role="radiogroup" aria-label={t('player.reason')}>
        {REPORT_REASONS.map((option) => (
          <OptionRow
            key={option}
            title={t(`player.reasons.${option}`)}
            checked={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </Column>
      <TextField
        label={t('player.comment')}
        value={comment}
        onChangeText={setComment}
        maxLength={MAX_REPORT_COMMENT_LENGTH}
      />
      <Button label={t('player.sendReport')} disabled={!reason} loading={report.isPending} onPress={sendReport} />
    </>
  )
}
