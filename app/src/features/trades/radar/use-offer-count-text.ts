import { MAX_RADAR_PLAYER_COUNT } from '@deck/contract/trades'
import { useTranslation } from 'react-i18next'

export function useOfferCountText(): (playerCount: number) => string {
  const { t } = useTranslation('trades')
  return (playerCount) => {
    if (playerCount === 0) return t('radar.noOffers')
    if (playerCount >= MAX_RADAR_PLAYER_COUNT) return t('radar.manyPlayersOffer', { playerCount })
    return t('radar.playersOffer', { count: playerCount })
  }
}
