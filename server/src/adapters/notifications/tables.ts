export interface NotificationTables {
  pushDevices: { token: string; userId: string; locale: string; receiptId: string | null; registeredAt: Date }
}
