import type { PushTarget } from '@deck/contract/notifications'
import type { CardLanguage } from '@deck/domain/cards'
import type { ProposalState } from '@deck/domain/trades'
import type { Clock } from '../../clock.ts'
import { getTranslator } from '../../i18n/i18n.ts'
import type { CatalogueSource } from '../catalogue/catalogue-source.ts'
import type { PushDeviceStore, PushSender } from './push.ts'

export interface NotificationDependencies extends CatalogueSource {
  pushDevices: PushDeviceStore
  /** Without it, no notification is sent. */
  pushSender?: PushSender
  clock: Clock
}

interface Notification {
  kind: 'match' | ProposalState
  playerName: string | undefined
  cardId: string
  target: PushTarget
}

/** Sends `notification` to each device of the player, in that device's language. */
export async function sendNotification(
  { pushDevices, pushSender, getCatalogue }: NotificationDependencies,
  userId: string,
  { kind, playerName, cardId, target }: Notification,
): Promise<void> {
  if (!pushSender) return
  const card = (await getCatalogue()).findCard(cardId)
  for (const { token, locale } of await pushDevices.listDevices(userId)) {
    const t = getTranslator(locale, 'notifications')
    const cardName = card?.names[locale.split('-')[0] as CardLanguage] ?? card?.name ?? cardId
    const body = t(`${kind}.body`, { player: playerName ?? t('unknownPlayer'), card: cardName })
    const { receiptId, isUnregistered } = await pushSender.sendMessage({
      token,
      title: t(`${kind}.title`),
      body,
      target,
    })
    if (isUnregistered) await pushDevices.deleteDevice(token)
    else await pushDevices.setReceiptId(token, receiptId)
  }
}
