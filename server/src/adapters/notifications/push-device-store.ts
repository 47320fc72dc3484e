import type { PushDeviceStore } from '../../features/notifications/push.ts'
import type { Database } from '../database/schema.ts'

const MAX_DEVICES_PER_USER = 10

export function createPushDeviceStore(db: Database): PushDeviceStore {
  return {
    listDevices: (userId) =>
      db.selectFrom('pushDevices').select(['token', 'locale']).where('userId', '=', userId).execute(),

    async saveDevice(userId, { token, locale }, registeredAt) {
      await db
        .insertInto('pushDevices')
        .values({ token, userId, locale, registeredAt })
        .onConflict((conflict) => conflict.column('token').doUpdateSet({ userId, locale, registeredAt }))
        .execute()
      const surplusTokens = db
        .selectFrom('pushDevices')
        .select('token')
        .where('userId', '=', userId)
        .orderBy('registeredAt', 'desc')
        .offset(MAX_DEVICES_PER_USER)
      await db.deleteFrom('pushDevices').where('token', 'in', surplusTokens).execute()
    },

    async deleteDevice(token) {
      await db.deleteFrom('pushDevices').where('token', '=', token).execute()
    },

    async setReceiptId(token, receiptId) {
      await db.updateTable('pushDevices').set({ receiptId }).where('token', '=', token).execute()
    },

    listUncheckedReceipts: () =>
      db
        .selectFrom('pushDevices')
        .select(['token', 'receiptId'])
        .where('receiptId', 'is not', null)
        .$narrowType<{ receiptId: string }>()
        .execute(),
  }
}
