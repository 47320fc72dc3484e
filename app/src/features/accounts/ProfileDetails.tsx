import type { Profile } from '@deck/contract/accounts'
import { formatFriendId, type AvatarId } from '@deck/domain/accounts'
import { router } from 'expo-router'
import IdCard from 'lucide-react-native/icons/id-card'
import Languages from 'lucide-react-native/icons/languages'
import Pencil from 'lucide-react-native/icons/pencil'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { useTranslation } from 'react-i18next'
import { useErrorMessage, useFormat } from '../../i18n/index.ts'
import {
  Avatar,
  Column,
  HeroPanel,
  IconButton,
  ListPanel,
  ListRow,
  Row,
  showToast,
  spacing,
  Tag,
  Text,
} from '../../ui/index.ts'
import { AvatarPicker } from './AvatarPicker.tsx'
import { useUpdateProfile } from './profile-queries.ts'

const openEditor = () => router.push('/edit-profile')

export function ProfileDetails({ profile }: { profile: Profile }) {
  const { t } = useTranslation(['accounts', 'cards', 'common'])
  const { formatList } = useFormat()
  const getErrorMessage = useErrorMessage()
  const update = useUpdateProfile()
  const pendingAvatarId = update.isPending ? update.variables.avatarId : undefined
  const displayedAvatarId = pendingAvatarId ?? profile.avatarId

  function saveAvatar(avatarId: AvatarId) {
    update.mutate({ avatarId }, { onError: (error) => showToast(getErrorMessage(error), 'bad') })
  }

  return (
    <>
      <HeroPanel>
        <Row gap={spacing.md}>
          <Avatar avatarId={displayedAvatarId} size={64} />
          <Column grow gap={2}>
            <Row>
              <Text variant="figure24" numberOfLines={2} style={{ flexShrink: 1 }}>
                {profile.displayName}
              </Text>
              {profile.isPro && <Tag tone="accent" icon={Sparkles} label={t('common:pro')} />}
            </Row>
            <Text color="text2" numberOfLines={1}>
              {profile.email}
            </Text>
          </Column>
          <IconButton icon={Pencil} label={t('editProfile.title')} onPress={openEditor} />
        </Row>
      </HeroPanel>
      <ListPanel>
        <ListRow
          icon={IdCard}
          title={t('form.friendId')}
          subtitle={profile.friendId ? formatFriendId(profile.friendId) : t('profile.notSet')}
          chevron
          onPress={openEditor}
        />
        <ListRow
          icon={Languages}
          title={t('form.languages')}
          subtitle={formatList(profile.languages.map((language) => t(`cards:languages.${language}`)))}
          chevron
          onPress={openEditor}
        />
      </ListPanel>
      <AvatarPicker isPro={profile.isPro} selectedId={displayedAvatarId} onSelect={saveAvatar} />
    </>
  )
}
