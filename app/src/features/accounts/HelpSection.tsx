import { skipToken, useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import FileText from 'lucide-react-native/icons/file-text'
import Info from 'lucide-react-native/icons/info'
import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import Shield from 'lucide-react-native/icons/shield'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import { useTranslation } from 'react-i18next'
import { useServices } from '../../services/services.ts'
import { useProfile } from '../../services/session.ts'
import { ListPanel, ListRow, Section, showToast } from '../../ui/index.ts'
import { useOpenWebPage } from './use-open-web-page.ts'

export function HelpSection() {
  const { t } = useTranslation('accounts')
  const openWebPage = useOpenWebPage()
  const privacyOptions = useServices().ads?.privacyOptions
  const seesAds = useProfile()?.isPro === false
  const { data: hasAdChoices } = useQuery({
    queryKey: ['ad-privacy-options'],
    queryFn: privacyOptions && seesAds ? () => privacyOptions.isFormRequired() : skipToken,
  })
  const showAdChoices = () => privacyOptions?.showForm().catch(() => showToast(t('legal.openFailed'), 'bad'))

  return (
    <Section title={t('legal.title')}>
      <ListPanel>
        <ListRow icon={LifeBuoy} title={t('legal.support')} chevron onPress={() => openWebPage('support')} />
        <ListRow icon={FileText} title={t('legal.terms')} chevron onPress={() => openWebPage('terms')} />
        <ListRow icon={Shield} title={t('legal.privacy')} chevron onPress={() => openWebPage('privacy')} />
        {hasAdChoices && (
          <ListRow icon={SlidersHorizontal} title={t('legal.adChoices')} chevron onPress={showAdChoices} />
        )}
        <ListRow icon={Info} title={t('about.title')} chevron onPress={() => router.push('/about')} />
      </ListPanel>
    </Section>
  )
}
