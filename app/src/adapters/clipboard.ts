import { getStringAsync, setStringAsync } from 'expo-clipboard'
import type { Clipboard } from '../services/clipboard.ts'

export const clipboard: Clipboard = {
  readText: () => getStringAsync(),

  async writeText(text) {
    const isWritten = await setStringAsync(text)
    if (!isWritten) throw new Error('setStringAsync returned false')
  },
}
