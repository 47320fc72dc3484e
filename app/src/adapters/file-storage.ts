import { File, Paths } from 'expo-file-system'
import type { KeyValueStorage } from '../services/storage.ts'

function getFile(key: string, extension = 'json'): File {
  return new File(Paths.document, `${key}.${extension}`)
}

/** One file per key. */
export const fileStorage: KeyValueStorage = {
  async getItem(key) {
    const file = getFile(key)
    return file.exists ? file.text() : null
  },

  async setItem(key, value) {
    // An interrupted write must not truncate the previous value.
    const temporaryFile = getFile(key, 'tmp')
    temporaryFile.create({ overwrite: true })
    temporaryFile.write(value)
    await temporaryFile.move(getFile(key), { overwrite: true })
  },

  async removeItem(key) {
    const file = getFile(key)
    if (file.exists) file.delete()
  },
}
