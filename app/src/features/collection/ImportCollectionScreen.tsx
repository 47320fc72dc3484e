import {
  CollectionFileError,
  listImportChanges,
  MAX_COLLECTION_FILE_MEGABYTES,
  readCollectionFile,
} from '@deck/domain/collection'
import { useMutation } from '@tanstack/react-query'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import type { PickedDocument } from '../../services/documents.ts'
import { useServices } from '../../services/services.ts'
import { BackHeader, Button, EmptyState, ErrorPanel, Screen, showToast, useGoBack } from '../../ui/index.ts'
import { useCatalogue } from '../catalogue/use-catalogue.ts'
import { CollectionSyncBanner } from './CollectionSyncBanner.tsx'
import { ImportChangeList } from './ImportChangeList.tsx'
import { useCollection, useCollectionActions, useSaveFailureToast } from './use-collection.ts'

export function ImportCollectionScreen() {
  const { t } = useTranslation('collection')
  const goBack = useGoBack()
  const { documents } = useServices()
  const catalogue = useCatalogue()
  const collection = useCollection()
  const { changeCopies } = useCollectionActions()
  const showSaveFailure = useSaveFailureToast()
  const readFile = useMutation({ mutationFn: (file: PickedDocument) => readCollectionFile(file, catalogue) })
  const reading = readFile.data
  const changes = useMemo(() => (reading ? listImportChanges(collection, reading) : []), [collection, reading])
  const fileProblem = readFile.error instanceof CollectionFileError ? readFile.error.problem : 'unreadable'

  function chooseFile() {
    documents.pickDocument().then(
      (file) => file && readFile.mutate(file),
      () => showToast(t('import.fileProblems.unreadable'), 'bad'),
    )
  }

  async function applyChanges() {
    await changeCopies(() => Object.fromEntries(changes.map(({ printingId, copies }) => [printingId, copies])))
    showToast(t('updated', { count: changes.length }), 'good')
    goBack()
  }

  const footer = (
    <>
      {changes.length > 0 && (
        <Button
          label={t('import.apply', { count: changes.length })}
          onPress={() => applyChanges().catch(showSaveFailure)}
        />
      )}
      <Button
        variant={reading ? 'neutral' : 'primary'}
        label={t(readFile.isIdle ? 'import.chooseFile' : 'import.chooseAnother')}
        loading={readFile.isPending}
        onPress={chooseFile}
      />
    </>
  )
  return (
    <Screen
      scroll={!reading}
      header={<BackHeader title={t('import.title')} subtitle={readFile.variables?.name} />}
      banner={<CollectionSyncBanner />}
      footer={footer}
    >
      {readFile.isIdle && <EmptyState title={t('import.introTitle')} message={t('import.introMessage')} />}
      {readFile.isError && (
        <ErrorPanel message={t(`import.fileProblems.${fileProblem}`, { megabytes: MAX_COLLECTION_FILE_MEGABYTES })} />
      )}
      {reading && <ImportChangeList changes={changes} rejectedRows={reading.rejectedRows} />}
    </Screen>
  )
}
