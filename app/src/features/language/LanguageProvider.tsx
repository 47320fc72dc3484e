import { getLocales, useLocales } from 'expo-localization'
import { createContext, use, useCallback, useEffect, useState, type PropsWithChildren } from 'react'
import { z } from 'zod'
import { activateLanguage, findDeviceLanguage, LANGUAGES } from '../../i18n/index.ts'
import { useServices } from '../../services/services.ts'
import { createVersionedItem } from '../../services/versioned-storage.ts'

const preferenceSchema = z.enum(['device', ...LANGUAGES])

export type LanguagePreference = z.infer<typeof preferenceSchema>

interface LanguageSetting {
  preference: LanguagePreference
  /** Applies `preference` at once. Rejects if it could not be stored. */
  savePreference(preference: LanguagePreference): Promise<void>
}

const LanguageSettingContext = createContext<LanguageSetting | null>(null)

export function useLanguageSetting(): LanguageSetting {
  const setting = use(LanguageSettingContext)
  if (!setting) throw new Error('useLanguageSetting must be called inside <LanguageProvider>')
  return setting
}

/** Keeps the active language in line with the preference, which belongs to the device and not to an account. */
export function LanguageProvider({ children }: PropsWithChildren) {
  const { deviceStorage } = useServices()
  const [storedPreference] = useState(() =>
    createVersionedItem(deviceStorage, { key: 'language', version: 1, schema: preferenceSchema }),
  )
  const [preference, setPreference] = useState<LanguagePreference | null>(null)
  const deviceLocales = useLocales()

  const applyPreference = useCallback((newPreference: LanguagePreference) => {
    activateLanguage(newPreference === 'device' ? findDeviceLanguage(getLocales()) : newPreference)
    setPreference(newPreference)
  }, [])

  useEffect(() => {
    void storedPreference
      .read()
      .catch(() => null)
      .then((value) => applyPreference(value ?? 'device'))
  }, [storedPreference, applyPreference])

  // Android changes the device's language without restarting the app.
  useEffect(() => {
    if (preference === 'device') activateLanguage(findDeviceLanguage(deviceLocales))
  }, [preference, deviceLocales])

  function savePreference(newPreference: LanguagePreference): Promise<void> {
    applyPreference(newPreference)
    return storedPreference.write(newPreference)
  }

  // Rendering earlier would show a frame in the wrong language.
  if (preference === null) return null
  return <LanguageSettingContext value={{ preference, savePreference }}>{children}</LanguageSettingContext>
}
