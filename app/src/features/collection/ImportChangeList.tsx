import { MAX_OWNED_COPIES, type CollectionChange, type RejectedRow } from '@deck/domain/collection'
import { LegendList } from '@legendapp/list/react-native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { CardToken, ListRow, Notice, SegmentedTabs, Text } from '../../ui/index.ts'
import { usePrintingName } from '../cards/use-printing-name.ts'
import { useCatalogue } from '../catalogue/use-catalogue.ts'

const ROW_HEIGHT = 54

type PreviewItem = CollectionChange | RejectedRow

function ChangeRow({ printingId, previousCopies, copies }: CollectionChange) {
  const { t } = useTranslation('collection')
  const getPrintingName = usePrintingName()
  return (
    <ListRow
      leading={<CardToken card={useCatalogue().findCard(printingId)} size={36} />}
      title={getPrintingName(printingId)}
      subtitle={printingId}
      trailing={
        <Text variant="figure18" color={copies > previousCopies ? 'good' : 'warn'}>
          {t('import.change', { previousCopies, copies })}
        </Text>
      }
    />
  )
}

function SkippedRow({ line, problem, value }: RejectedRow) {
  const { t } = useTranslation('collection')
  return (
    <ListRow
      title={t('import.line', { line })}
      subtitle={t(`import.rowProblems.${problem}`, { value, max: MAX_OWNED_COPIES })}
    />
  )
}

const renderItem = ({ item }: { item: PreviewItem }) =>
  'line' in item ? <SkippedRow {...item} /> : <ChangeRow {...item} />
const getItemKey = (item: PreviewItem) => ('line' in item ? String(item.line) : item.printingId)

export function ImportChangeList({
  changes,
  rejectedRows,
}: {
  changes: CollectionChange[]
  rejectedRows: RejectedRow[]
}) {
  const { t } = useTranslation('collection')
  const [tab, setTab] = useState<'changes' | 'skipped'>(
    changes.length === 0 && rejectedRows.length > 0 ? 'skipped' : 'changes',
  )
  return (
    <>
      <SegmentedTabs
        options={[
          { value: 'changes', label: t('import.changes', { count: changes.length }) },
          { value: 'skipped', label: t('import.skipped', { count: rejectedRows.length }) },
        ]}
        value={tab}
        onChange={setTab}
      />
      <LegendList<PreviewItem>
        key={tab}
        data={tab === 'changes' ? changes : rejectedRows}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        estimatedItemSize={ROW_HEIGHT}
        recycleItems
        ListEmptyComponent={<Notice message={t(tab === 'changes' ? 'import.noChanges' : 'import.noneSkipped')} />}
        style={styles.list}
      />
    </>
  )
}

const styles = StyleSheet.create({ list: { flex: 1 } })
