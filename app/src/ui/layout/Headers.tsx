import { useRouter } from 'expo-router'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import Pencil from 'lucide-react-native/icons/pencil'
import X from 'lucide-react-native/icons/x'
import { useCallback, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IconButton } from '../controls/IconButton.tsx'
import { PressableScale } from '../controls/PressableScale.tsx'
import { Icon } from '../Icon.tsx'
import { Text } from '../Text.tsx'
import { MIN_TARGET_SIZE, spacing } from '../theme/tokens.ts'
import { Column, Row } from './Flex.tsx'

/** Returns a function that pops the screen, or opens Home when a deep link left no history. */
export function useGoBack(): () => void {
  const router = useRouter()
  return useCallback(() => (router.canGoBack() ? router.back() : router.replace('/')), [router])
}

interface TitleHeaderProps {
  title: string
  /** A small line above the title. */
  eyebrow?: string
  children?: ReactNode
}

export function TitleHeader({ title, eyebrow, children }: TitleHeaderProps) {
  return (
    <Row style={styles.titleHeader}>
      <Column grow>
        {eyebrow ? (
          <Text variant="caption" color="text3">
            {eyebrow}
          </Text>
        ) : null}
        <Text variant="title" role="heading" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
      </Column>
      {children}
    </Row>
  )
}

interface BackHeaderProps {
  title?: string
  subtitle?: string
  icon?: 'back' | 'close'
  onBack?: () => void
  /** Marks the title as editable. */
  onTitlePress?: () => void
  /** Tells a screen reader what `onTitlePress` does. */
  titleHint?: string
  children?: ReactNode
}

export function BackHeader({
  title,
  subtitle,
  icon = 'back',
  onBack,
  onTitlePress,
  titleHint,
  children,
}: BackHeaderProps) {
  const { t } = useTranslation('common')
  const goBack = useGoBack()
  const titles = (
    <>
      {title ? (
        <Row gap={6}>
          <Text variant="section" role="heading" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {onTitlePress && <Icon icon={Pencil} color="text3" size={14} />}
        </Row>
      ) : null}
      {subtitle ? (
        <Text variant="caption" color="text3" numberOfLines={1}>
          {subtitle}
        </Text>
      ) : null}
    </>
  )
  return (
    <Row gap={0} style={styles.backHeader}>
      <IconButton icon={icon === 'back' ? ChevronLeft : X} label={t(`actions.${icon}`)} onPress={onBack ?? goBack} />
      {onTitlePress ? (
        <PressableScale style={styles.titles} accessibilityHint={titleHint} onPress={onTitlePress}>
          {titles}
        </PressableScale>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      {children}
    </Row>
  )
}

const styles = StyleSheet.create({
  titleHeader: { minHeight: 56, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  backHeader: { minHeight: 52, padding: spacing.xs },
  titles: { flex: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingRight: spacing.xs },
  title: { flexShrink: 1 },
})
