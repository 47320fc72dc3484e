import type { AvatarId } from '@deck/domain/accounts'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { playHaptic, Section } from '../../ui/index.ts'
import { AvatarGrid } from './AvatarGrid.tsx'

interface AvatarPickerProps {
  isPro: boolean
  selectedId: AvatarId
  onSelect(avatarId: AvatarId): void
}

export function AvatarPicker({ isPro, selectedId, onSelect }: AvatarPickerProps) {
  const { t } = useTranslation('accounts')

  function selectAvatar(avatarId: AvatarId, isLocked: boolean) {
    playHaptic('selection')
    if (isLocked) router.push({ pathname: '/paywall', params: { avatarId } })
    else onSelect(avatarId)
  }

  return (
    <Section title={t('form.avatar')}>
      <View role="radiogroup" aria-label={t('form.avatar')}>
        <AvatarGrid isPro={isPro} selectedId={selectedId} onPress={selectAvatar} />
      </View>
    </Section>
  )
}
