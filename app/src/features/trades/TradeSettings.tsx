import { router } from 'expo-router'
import LibraryBig from 'lucide-react-native/icons/library-big'
import UserRoundX from 'lucide-react-native/icons/user-round-x'
import { useTranslation } from 'react-i18next'
import { useServices } from '../../services/services.ts'
import { useSession } from '../../services/session.ts'
import { ListPanel, ListRow, Section } from '../../ui/index.ts'
import { PushSwitch } from '../notifications/PushSwitch.tsx'

export function TradeSettings() {
  const { t } = useTranslation(['trades', 'collection'])
  const { push } = useServices()
  const isSignedIn = useSession().status === 'signedIn'
  return (
    <Section title={t('settings.title')}>
      <ListPanel>
        <ListRow icon={LibraryBig} title={t('collection:title')} chevron onPress={() => router.push('/collection')} />
        {isSignedIn && (
          <ListRow
            icon={UserRoundX}
            title={t('blocked.title')}
            chevron
            onPress={() => router.push('/trades/blocked')}
          />
        )}
        {isSignedIn && push && <PushSwitch />}
      </ListPanel>
    </Section>
  )
}
