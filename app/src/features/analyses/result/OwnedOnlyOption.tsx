import { useTranslation } from 'react-i18next'
import { Button, Notice, Text } from '../../../ui/index.ts'
import { CollectionPrompt } from '../../collection/CollectionPrompt.tsx'
import { useMissingCards } from '../../collection/use-collection.ts'
import { startOwnedOnlyAnalysis } from '../routes.ts'

/** `deckId` is undefined when the deck has been deleted. */
export function OwnedOnlyOption({ deckId, isOwnedOnly }: { deckId: string | undefined; isOwnedOnly: boolean }) {
  const { t } = useTranslation('collection')
  const hasCollection = useMissingCards() !== null
  if (isOwnedOnly) return <Notice message={t('analysis.limited')} />
  if (!hasCollection) return <CollectionPrompt />
  if (!deckId) return null
  return (
    <>
      <Button variant="neutral" label={t('analysis.action')} onPress={() => startOwnedOnlyAnalysis(deckId)} />
      <Text variant="caption" color="text3" align="center">
        {t('analysis.cost')}
      </Text>
    </>
  )
}
