import {
  formatFinding,
  isKnownFinding,
  listFindingCardIds,
  listFindingTypes,
  type Finding,
} from '@deck/domain/analyses'
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column'
import { StyleSheet, View } from 'react-native'
import { CardToken, Column, EnergyPip, Icon, ListPanel, Row, Section, Text, useIsLargeText } from '../../../ui/index.ts'
import { useCatalogue } from '../../catalogue/use-catalogue.ts'
import { useFindingLocale } from '../use-finding-locale.ts'

const THUMBNAIL_SIZE = 30
const THUMBNAIL_GAP = 2
const MAX_THUMBNAIL_COUNT = 2

function FindingThumbnails({ finding }: { finding: Finding }) {
  const catalogue = useCatalogue()
  const types = listFindingTypes(finding).slice(0, 1)
  const cardIds = listFindingCardIds(finding).slice(0, MAX_THUMBNAIL_COUNT - types.length)
  return (
    <Row gap={THUMBNAIL_GAP} justify="center" style={styles.thumbnails}>
      {cardIds.map((cardId) => (
        <CardToken key={cardId} card={catalogue.findCard(cardId)} size={THUMBNAIL_SIZE} />
      ))}
      {types.map((type) => (
        <EnergyPip key={type} type={type} size={THUMBNAIL_SIZE} decorative />
      ))}
      {cardIds.length + types.length === 0 && <Icon icon={ChartNoAxesColumn} color="accent" />}
    </Row>
  )
}

/** `fallbackText` is the server's English text, shown when this release has no wording for `finding`. */
export function FindingRow({ finding, fallbackText }: { finding: Finding; fallbackText: string | undefined }) {
  const locale = useFindingLocale()
  const isLargeText = useIsLargeText()
  const text = isKnownFinding(finding) ? formatFinding(finding, locale) : null
  return (
    <Row gap={10}>
      {!isLargeText && <FindingThumbnails finding={finding} />}
      <Column grow gap={2}>
        {text && <Text variant="row">{text.title}</Text>}
        <Text color="text2">{text?.detail ?? fallbackText}</Text>
      </Column>
    </Row>
  )
}

interface FindingListProps {
  title: string
  findings: Finding[]
  fallbackTexts?: string[]
  emptyMessage?: string
}

export function FindingList({ title, findings, fallbackTexts, emptyMessage }: FindingListProps) {
  return (
    <Section title={title}>
      {findings.length === 0 ? (
        <Text color="text2">{emptyMessage}</Text>
      ) : (
        <ListPanel>
          {findings.map((finding, index) => (
            <View key={index} style={styles.row}>
              <FindingRow finding={finding} fallbackText={fallbackTexts?.[index]} />
            </View>
          ))}
        </ListPanel>
      )}
    </Section>
  )
}

const styles = StyleSheet.create({
  thumbnails: { width: MAX_THUMBNAIL_COUNT * THUMBNAIL_SIZE + THUMBNAIL_GAP },
  row: { paddingVertical: 10 },
})
