import { getCollectionTotals, writeCollectionCsv } from '@deck/domain/collection'
import { router } from 'expo-router'
import CheckCheck from 'lucide-react-native/icons/check-check'
import FileUp from 'lucide-react-native/icons/file-up'
import Share from 'lucide-react-native/icons/share'
import { createContext, use, useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useTerms } from '../../i18n/index.ts'
import { useServices } from '../../services/services.ts'
import {
  BackHeader,
  Button,
  CardFace,
  Column,
  IconButton,
  playHaptic,
  Row,
  Screen,
  showToast,
  Text,
  useIsKeyboardVisible,
} from '../../ui/index.ts'
import { CardDetailSheet } from '../cards/CardDetailSheet.tsx'
import type { CatalogueCellProps } from '../cards/GridCell.tsx'
import { CatalogueBrowser } from '../cards/CatalogueBrowser.tsx'
import { useCatalogue } from '../catalogue/use-catalogue.ts'
import { CollectionSyncBanner } from './CollectionSyncBanner.tsx'
import { MarkExpansionSheet } from './MarkExpansionSheet.tsx'
import { OwnedStepper } from './OwnedStepper.tsx'
import { useCollection, useCollectionActions, useOwnedCopies, useSaveFailureToast } from './use-collection.ts'

const OpenDetailContext = createContext<((printingId: string) => void) | undefined>(undefined)

function CollectionCell({ card, printing, width }: CatalogueCellProps) {
  const t = useTerms('collection')
  const { addCopies } = useCollectionActions()
  const showSaveFailure = useSaveFailureToast()
  const copies = useOwnedCopies(printing.id)
  const addCopy = useCallback(
    (printingId: string) => {
      playHaptic('impact')
      addCopies(printingId, 1).catch(showSaveFailure)
    },
    [addCopies, showSaveFailure],
  )
  return (
    <CardFace
      size="medium"
      card={card}
      printing={printing}
      width={width}
      copies={copies}
      isMuted={copies === 0}
      accessibilityHint={t('hint')}
      onPress={addCopy}
      onLongPress={use(OpenDetailContext)}
    />
  )
}

function CollectionHeader() {
  const { t } = useTranslation('collection')
  const { shareSheet } = useServices()
  const catalogue = useCatalogue()
  const collection = useCollection()
  const { printingCount, copyCount } = getCollectionTotals(collection, catalogue)

  function exportCollection() {
    shareSheet
      .shareFile({
        fileName: 'collection.csv',
        mimeType: 'text/csv',
        content: writeCollectionCsv(collection, catalogue),
      })
      .catch(() => showToast(t('export.failed'), 'bad'))
  }

  return (
    <BackHeader title={t('title')} subtitle={t('totals', { count: printingCount, copyCount })}>
      <IconButton icon={Share} label={t('export.action')} disabled={printingCount === 0} onPress={exportCollection} />
    </BackHeader>
  )
}

export function CollectionScreen() {
  const { t } = useTranslation('collection')
  const isKeyboardVisible = useIsKeyboardVisible()
  const [detailCardId, setDetailCardId] = useState<string | null>(null)
  const [isMarkingExpansion, setIsMarkingExpansion] = useState(false)

  const footer = (
    <>
      <Text variant="caption" color="text3" align="center">
        {t('hint')}
      </Text>
      <Row>
        <Column grow>
          <Button
            variant="neutral"
            icon={CheckCheck}
            label={t('expansion.action')}
            onPress={() => setIsMarkingExpansion(true)}
          />
        </Column>
        <Column grow>
          <Button
            variant="tonal"
            icon={FileUp}
            label={t('import.action')}
            onPress={() => router.push('/collection/import')}
          />
        </Column>
      </Row>
    </>
  )
  return (
    <Screen
      scroll={false}
      header={<CollectionHeader />}
      banner={<CollectionSyncBanner />}
      footer={!isKeyboardVisible && footer}
    >
      <OpenDetailContext value={setDetailCardId}>
        <CatalogueBrowser Cell={CollectionCell} groupBy="printing" />
      </OpenDetailContext>
      <CardDetailSheet
        cardId={detailCardId}
        onClose={() => setDetailCardId(null)}
        footer={
          detailCardId && (
            <Row justify="space-between">
              <Text variant="row">{t('copiesYouOwn')}</Text>
              <OwnedStepper printingId={detailCardId} />
            </Row>
          )
        }
      />
      {isMarkingExpansion && <MarkExpansionSheet onClose={() => setIsMarkingExpansion(false)} />}
    </Screen>
  )
}
