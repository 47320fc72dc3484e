import { useFocusEffect, useRouter } from 'expo-router'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useProfile } from '../../services/session.ts'
import { Avatar, PressableScale, Row, spacing, Tag, TitleHeader } from '../../ui/index.ts'
import { getDayPeriod } from './day-period.ts'

const getCurrentDayPeriod = () => getDayPeriod(new Date().getHours())

export function HomeHeader() {
  const { t } = useTranslation(['home', 'common'])
  const router = useRouter()
  const profile = useProfile()
  const [dayPeriod, setDayPeriod] = useState(getCurrentDayPeriod)
  // The tab stays mounted for as long as the app runs.
  useFocusEffect(useCallback(() => setDayPeriod(getCurrentDayPeriod()), []))

  return (
    <TitleHeader eyebrow={t(`greetings.${dayPeriod}`)} title={profile?.displayName ?? t('guestTitle')}>
      {profile && (
        <Row gap={spacing.md}>
          {profile.isPro && <Tag tone="accent" icon={Sparkles} label={t('common:pro')} />}
          <PressableScale aria-label={t('openProfile')} onPress={() => router.navigate('/profile')}>
            <Avatar avatarId={profile.avatarId} />
          </PressableScale>
        </Row>
      )}
    </TitleHeader>
  )
}
