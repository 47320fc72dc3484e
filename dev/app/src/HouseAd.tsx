import type { Ads } from '@deck/app/services/ads.ts'
import { Avatar, Column, HERO_COLORS, Row, spacing, Tag, Text, ThemeProvider } from '@deck/app/ui/index.ts'
import { createRef, useImperativeHandle, useState } from 'react'
import { Modal, StyleSheet } from 'react-native'

const DURATION_SECONDS = 5
const AVATAR_IDS = ['ember', 'void', 'storm', 'prism']

const houseAdRef = createRef<Ads>()

/** Shows the `<HouseAd>` that is mounted beside the app. */
export const houseAds: Ads = {
  showPreAnalysisAd: async () => houseAdRef.current?.showPreAnalysisAd(),
}

export function HouseAd() {
  const [remainingSeconds, setRemainingSeconds] = useState(0)
  useImperativeHandle(houseAdRef, () => ({
    async showPreAnalysisAd() {
      for (let seconds = DURATION_SECONDS; seconds > 0; seconds--) {
        setRemainingSeconds(seconds)
        await new Promise((resolve) => setTimeout(resolve, 1000))
      }
      setRemainingSeconds(0)
    },
  }))

  return (
    <Modal visible={remainingSeconds > 0} aria-label="Advertisement">
      <ThemeProvider scheme="dark">
        <Column grow align="center" justify="center" gap={spacing.xl} style={styles.ad}>
          <Row>
            {AVATAR_IDS.map((avatarId) => (
              <Avatar key={avatarId} avatarId={avatarId} size={68} />
            ))}
          </Row>
          <Column gap={spacing.sm}>
            <Text variant="title" align="center">
              Skip the wait with Pro
            </Text>
            <Text variant="paragraph" color="text2" align="center">
              Twice the analyses, every matchup and no ads.
            </Text>
          </Column>
          <Tag label={`Ad · ${remainingSeconds} s`} />
        </Column>
      </ThemeProvider>
    </Modal>
  )
}

const styles = StyleSheet.create({ ad: { padding: spacing.xl, backgroundColor: HERO_COLORS.top } })
