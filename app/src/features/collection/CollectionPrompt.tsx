import { router } from 'expo-router'
import LibraryBig from 'lucide-react-native/icons/library-big'
import { useTranslation } from 'react-i18next'
import { ListPanel, ListRow } from '../../ui/index.ts'
import { useCollectionState } from './use-collection.ts'

/** Shown in place of missing-card counts while the collection is empty. */
export function CollectionPrompt() {
  const { t } = useTranslation('collection')
  const hasDownloadFailed = useCollectionState(({ revision, syncError }) => revision === null && syncError !== null)
  return (
    <ListPanel>
      <ListRow
        icon={LibraryBig}
        title={t(hasDownloadFailed ? 'title' : 'prompt.title')}
        subtitle={t(hasDownloadFailed ? 'sync.downloadFailed' : 'prompt.message')}
        chevron
        onPress={() => router.navigate('/collection')}
      />
    </ListPanel>
  )
}
