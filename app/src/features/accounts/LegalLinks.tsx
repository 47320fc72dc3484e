import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { MIN_TARGET_SIZE, PressableScale, Row, spacing, Text } from '../../ui/index.ts'
import { useOpenWebPage } from './use-open-web-page.ts'

const LEGAL_PAGES = ['terms', 'privacy'] as const

export function LegalLinks() {
  const { t } = useTranslation('accounts')
  const openWebPage = useOpenWebPage()
  return (
    <Row wrap justify="center" gap={0}>
      {LEGAL_PAGES.map((page) => (
        <PressableScale key={page} role="link" style={styles.link} onPress={() => openWebPage(page)}>
          <Text variant="captionStrong" color="accent">
            {t(`legal.${page}`)}
          </Text>
        </PressableScale>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: spacing.md },
})
