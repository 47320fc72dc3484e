import Globe from 'lucide-react-native/icons/globe'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/index.ts'
import { ListPanel, ListRow, OptionSheet, showToast } from '../../ui/index.ts'
import { useLanguageSetting, type LanguagePreference } from './LanguageProvider.tsx'

const PREFERENCES: LanguagePreference[] = ['device', ...LANGUAGES]

export function LanguagePicker() {
  const { t, i18n } = useTranslation('common')
  const { preference, savePreference } = useLanguageSetting()
  const [isOpen, setIsOpen] = useState(false)
  const labels = { device: t('language.followDevice'), ...LANGUAGE_NAMES }

  function selectPreference(newPreference: LanguagePreference) {
    // `t` is bound to the previous language, and `i18n.t` uses the new one.
    savePreference(newPreference).catch(() => showToast(i18n.t('language.saveFailed'), 'bad'))
  }

  return (
    <>
      <ListPanel>
        <ListRow
          icon={Globe}
          title={t('language.title')}
          subtitle={labels[preference]}
          chevron
          onPress={() => setIsOpen(true)}
        />
      </ListPanel>
      <OptionSheet
        visible={isOpen}
        title={t('language.title')}
        options={PREFERENCES.map((value) => ({ value, label: labels[value] }))}
        selectedValue={preference}
        onSelect={selectPreference}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}
