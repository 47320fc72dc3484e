import type { ProposalState } from '@deck/domain/trades'
import { useTranslation } from 'react-i18next'
import { Tag, type Tone } from '../../../ui/index.ts'

const STATE_TONES: Record<ProposalState, Tone> = {
  pending: 'warn',
  accepted: 'good',
  completed: 'good',
  declined: 'bad',
  cancelled: 'neutral',
  expired: 'neutral',
}

export function ProposalStateTag({ state }: { state: ProposalState }) {
  const { t } = useTranslation('trades')
  return <Tag tone={STATE_TONES[state]} label={t(`proposals.states.${state}`)} />
}
