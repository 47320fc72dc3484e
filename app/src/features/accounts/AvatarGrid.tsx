import { FREE_AVATAR_IDS, isProAvatar, PRO_AVATAR_IDS, type AvatarId } from '@deck/domain/accounts'
import Check from 'lucide-react-native/icons/check'
import Lock from 'lucide-react-native/icons/lock'
import { Trans, useTranslation } from 'react-i18next'
import { View } from 'react-native'
import {
  Avatar,
  Column,
  createStyles,
  FontScaleLimit,
  Icon,
  PressableScale,
  Row,
  spacing,
  Text,
  useCardWidth,
} from '../../ui/index.ts'

const RING_WIDTH = 2
const MAX_TILE_SIZE = 96
const BADGE_SIZE = 28

interface AvatarGridProps {
  isPro: boolean
  selectedId?: AvatarId
  /** The avatar with a ring. Defaults to `selectedId`. */
  highlightedId?: string
  /** Without it, the grid is not interactive. */
  onPress?(avatarId: AvatarId, isLocked: boolean): void
}

function AvatarTile({
  avatarId,
  isPro,
  selectedId,
  highlightedId = selectedId,
  onPress,
}: AvatarGridProps & { avatarId: AvatarId }) {
  const { t } = useTranslation(['accounts', 'common'])
  const styles = useStyles()
  const tileSize = Math.min(useCardWidth(FREE_AVATAR_IDS.length), MAX_TILE_SIZE)
  const name = t(`common:avatars.${avatarId}`)
  const isLocked = isProAvatar(avatarId) && !isPro
  const isSelected = avatarId === selectedId

  const content = (
    <>
      <View aria-hidden style={[styles.ring, avatarId === highlightedId && styles.highlightedRing]}>
        <Avatar avatarId={avatarId} size={tileSize - 4 * RING_WIDTH} />
        {(isLocked || isSelected) && (
          <View style={[styles.badge, isLocked && styles.lockedBadge]}>
            <Icon icon={isLocked ? Lock : Check} color="bg" size={14} />
          </View>
        )}
      </View>
      <FontScaleLimit>
        <Text variant="caption" color="text2" align="center">
          {isProAvatar(avatarId) ? (
            <Trans
              t={t}
              i18nKey="avatar.proName"
              values={{ name }}
              components={{ pro: <Text variant="caption" color="warn" /> }}
            />
          ) : (
            name
          )}
        </Text>
      </FontScaleLimit>
    </>
  )

  if (!onPress) return <View style={styles.tile}>{content}</View>
  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      aria-label={isLocked ? t('avatar.lockedLabel', { name }) : name}
      onPress={() => onPress(avatarId, isLocked)}
      style={styles.tile}
    >
      {content}
    </PressableScale>
  )
}

export function AvatarGrid(props: AvatarGridProps) {
  return (
    <Column gap={spacing.sm}>
      {[FREE_AVATAR_IDS, PRO_AVATAR_IDS].map((avatarIds) => (
        <Row key={avatarIds[0]} align="flex-start">
          {avatarIds.map((avatarId) => (
            <AvatarTile key={avatarId} avatarId={avatarId} {...props} />
          ))}
        </Row>
      ))}
    </Column>
  )
}

const useStyles = createStyles(({ colors }) => ({
  tile: { flex: 1, alignItems: 'center', gap: 2 },
  ring: { padding: RING_WIDTH, borderWidth: RING_WIDTH, borderColor: 'transparent', borderRadius: 27 },
  highlightedRing: { borderColor: colors.accent },
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -RING_WIDTH,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BADGE_SIZE / 2,
    borderWidth: RING_WIDTH,
    borderColor: colors.bg,
    backgroundColor: colors.good,
  },
  lockedBadge: { backgroundColor: colors.warn },
}))
