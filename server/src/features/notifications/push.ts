import type { PushTarget } from '@deck/contract/notifications'

export interface PushDevice {
  token: string
  locale: string
}

export interface PushDeviceStore {
  listDevices(userId: string): Promise<PushDevice[]>
  saveDevice(userId: string, device: PushDevice, now: Date): Promise<void>
  deleteDevice(token: string): Promise<void>
  setReceiptId(token: string, receiptId: string | null): Promise<void>
  listUncheckedReceipts(): Promise<{ token: string; receiptId: string }[]>
}

export interface PushMessage {
  token: string
  title: string
  body: string
  target: PushTarget
}

export interface PushSender {
  /** Rejects when the push service cannot be reached. */
  sendMessage(message: PushMessage): Promise<{ receiptId: string | null; isUnregistered: boolean }>
  /** Resolves to the `receiptIds` whose device no longer has the app. */
  listUnregistered(receiptIds: string[]): Promise<string[]>
}
