import { countOwnedCopies, findMissingCards, type Collection } from '@deck/domain/collection'
import { normalizeEntries, sortEntriesForDisplay, type DeckEntry } from '@deck/domain/decks'
import { useTranslation } from 'react-i18next'
import { BottomSheet, Button, CardToken, Column, ListRow, Text } from '../../ui/index.ts'
import { usePrintingName } from '../cards/use-printing-name.ts'
import { useCatalogue } from '../catalogue/use-catalogue.ts'
import { OwnedStepper } from './OwnedStepper.tsx'
import { useCollection, useCollectionActions, useSaveFailureToast } from './use-collection.ts'

export function DeckOwnershipSheet({ entries, onClose }: { entries: DeckEntry[]; onClose(): void }) {
  const { t } = useTranslation(['collection', 'common'])
  const catalogue = useCatalogue()
  const collection = useCollection()
  const getPrintingName = usePrintingName()
  const { changeCopies } = useCollectionActions()
  const showSaveFailure = useSaveFailureToast()

  function addMissingCopies(copies: Collection): Collection {
    const missingCards = findMissingCards(copies, entries, catalogue).filter(({ cardId }) => catalogue.findCard(cardId))
    return Object.fromEntries(missingCards.map(({ cardId, count }) => [cardId, (copies[cardId] ?? 0) + count]))
  }

  const footer = (
    <>
      <Button
        variant="tonal"
        label={t('deck.ownAll')}
        onPress={() => changeCopies(addMissingCopies).catch(showSaveFailure)}
      />
      <Button label={t('common:actions.done')} onPress={onClose} />
    </>
  )
  return (
    <BottomSheet visible title={t('deck.title')} onClose={onClose} footer={footer}>
      <Column>
        {sortEntriesForDisplay(normalizeEntries(entries, catalogue), catalogue).map(({ cardId, count }) => {
          const ownedCount = countOwnedCopies(collection, cardId, catalogue)
          return (
            <ListRow
              key={cardId}
              leading={<CardToken card={catalogue.findCard(cardId)} size={36} />}
              title={getPrintingName(cardId)}
              subtitle={
                <Text color={ownedCount < count ? 'warn' : 'good'}>
                  {t('deck.owned', { ownedCount, neededCount: count })}
                </Text>
              }
              trailing={<OwnedStepper printingId={cardId} />}
            />
          )
        })}
      </Column>
    </BottomSheet>
  )
}
