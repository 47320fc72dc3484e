import { formatFinding } from '@deck/domain/analyses'
import { findDeckHints } from '@deck/domain/hints'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Lightbulb from 'lucide-react-native/icons/lightbulb'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { memo, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { BottomSheet, Column, Icon, MIN_TARGET_SIZE, PressableScale, spacing, Text } from '../../../ui/index.ts'
import { FindingList } from '../../analyses/result/FindingList.tsx'
import { useFindingLocale } from '../../analyses/use-finding-locale.ts'
import { useCatalogue } from '../../catalogue/use-catalogue.ts'
import { useMeta } from '../../meta/use-meta.ts'
import { useBuilderState } from './builder-store.ts'

/** One line with the most pressing hint, which opens a sheet with all of them. */
export const DeckHints = memo(function DeckHints() {
  const { t } = useTranslation('hints')
  const catalogue = useCatalogue()
  const { archetypes } = useMeta()
  const locale = useFindingLocale()
  const deck = useBuilderState((state) => state.content)
  const hints = useMemo(() => findDeckHints(deck, archetypes, catalogue), [deck, archetypes, catalogue])
  const [isOpen, setIsOpen] = useState(false)

  const allHints = [...hints.warnings, ...hints.notes]
  if (!allHints[0]) return null
  const { title } = formatFinding(allHints[0], locale)
  const hasWarnings = hints.warnings.length > 0

  return (
    <>
      <PressableScale
        accessibilityLabel={t('label', { count: allHints.length, title })}
        onPress={() => setIsOpen(true)}
        style={styles.summary}
      >
        <Icon icon={hasWarnings ? TriangleAlert : Lightbulb} color={hasWarnings ? 'warn' : 'text2'} size={16} />
        <Text variant="bodyMedium" color={hasWarnings ? 'warn' : 'text2'} numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <Text variant="bodyMedium" color="accent">
          {t('count', { count: allHints.length })}
        </Text>
        <Icon icon={ChevronRight} color="accent" size={16} />
      </PressableScale>
      {isOpen && (
        <BottomSheet visible title={t('title')} onClose={() => setIsOpen(false)}>
          <Column gap={spacing.md}>
            {(['warnings', 'notes'] as const)
              .filter((group) => hints[group].length > 0)
              .map((group) => (
                <FindingList key={group} title={t(group)} findings={hints[group]} />
              ))}
            <Text variant="caption" color="text3">
              {t('footnote')}
            </Text>
          </Column>
        </BottomSheet>
      )}
    </>
  )
})

const styles = StyleSheet.create({
  // The target extends into the tray's gaps, which leaves more height for the card grid.
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    marginVertical: -spacing.sm,
  },
  title: { flex: 1 },
})
