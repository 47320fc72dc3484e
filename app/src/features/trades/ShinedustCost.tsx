import { findShinedustCost } from '@deck/domain/trades'
import Sparkle from 'lucide-react-native/icons/sparkle'
import { useTranslation } from 'react-i18next'
import { IconLabel } from './IconLabel.tsx'
import { useTradeData } from './trade-queries.ts'

export function ShinedustCost({ printingId }: { printingId: string }) {
  const { t } = useTranslation('trades')
  const { data } = useTradeData()
  const cost = data && findShinedustCost(printingId, data)
  if (cost === undefined) return null
  return <IconLabel icon={Sparkle} label={cost === 0 ? t('swap.noShinedust') : t('swap.shinedust', { cost })} />
}
