export function createMemoryStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems))
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  }
}

export function createTestServices(overrides = {}) {
  return {
    apiUrl: 'http://127.0.0.1/api',
    deviceStorage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    fileStorage: createMemoryStorage(),
    shareSheet: { shareFile: async () => {} },
    camera: {
      getPermission: async () => 'undetermined',
      requestPermission: async () => 'denied',
      ScannerView: () => null,
    },
    pictures: { pickPicture: async () => null, scanQrCodes: async () => [], capturePng: async () => new Uint8Array() },
    clipboard: { readText: async () => '', writeText: async () => {} },
    documents: { pickDocument: async () => null },
    openSystemSettings: async () => {},
    ...overrides,
  }
}
