import { deleteListing, updateListing, type Listing } from '@deck/contract/trades'
import { MAX_LISTING_QUANTITY, MAX_LISTINGS, type ListingKind } from '@deck/domain/trades'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  Button,
  Column,
  ConfirmDialog,
  EmptyState,
  IconButton,
  Panel,
  Row,
  spacing,
  Stepper,
  Tag,
  Text,
} from '../../../ui/index.ts'
import { PrintingFace } from '../../cards/PrintingFace.tsx'
import { usePrintingName } from '../../cards/use-printing-name.ts'
import { QueryList } from '../QueryList.tsx'
import { openAddListing } from '../routes.ts'
import { useTradeMutation } from '../trade-mutations.ts'
import { useListings } from '../trade-queries.ts'

function ListingPanel({ id, cardId, kind, language, quantity, reservedCount, active }: Listing) {
  const { t } = useTranslation(['trades', 'cards'])
  const getPrintingName = usePrintingName()
  const card = getPrintingName(cardId)
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false)
  const update = useTradeMutation(updateListing)
  const removal = useTradeMutation(deleteListing)
  const closeDialog = () => setIsConfirmingRemoval(false)

  return (
    <Panel testID="listing">
      <Row gap={spacing.md} align="stretch">
        <Column>
          <PrintingFace cardId={cardId} size="small" />
        </Column>
        <Column grow gap={spacing.xs} justify="space-between">
          <Column>
            <Text variant="row">{card}</Text>
            <Text color="text2">{t('listings.details', { cardId, language: t(`cards:languages.${language}`) })}</Text>
          </Column>
          {reservedCount > 0 && <Tag tone="accent" label={t('listings.reserved', { count: reservedCount })} />}
          {!active && <Tag tone="warn" label={t('problems.card_not_tradable')} />}
          <Row justify="space-between">
            <Stepper
              label={t('listings.quantityOf', { card })}
              value={update.isPending ? update.variables.body.quantity : quantity}
              min={Math.max(1, reservedCount)}
              max={MAX_LISTING_QUANTITY}
              onChange={(value) => update.mutate({ params: { id }, body: { quantity: value } })}
            />
            <IconButton
              icon={Trash}
              color="text3"
              label={t('listings.removeLabel', { card })}
              onPress={() => setIsConfirmingRemoval(true)}
            />
          </Row>
        </Column>
      </Row>
      <ConfirmDialog
        visible={isConfirmingRemoval}
        title={t('listings.removeTitle', { card })}
        message={t(`listings.${kind}.removeMessage`)}
        confirmLabel={t('listings.remove')}
        destructive
        loading={removal.isPending}
        onConfirm={() => removal.mutate({ params: { id } }, { onSettled: closeDialog })}
        onCancel={closeDialog}
      />
    </Panel>
  )
}

export function ListingList({ kind }: { kind: ListingKind }) {
  const { t } = useTranslation('trades')
  const query = useListings()
  return (
    <QueryList
      query={{ ...query, data: query.data?.filter((listing) => listing.kind === kind) }}
      getKey={(listing) => listing.id}
      renderItem={(listing) => <ListingPanel {...listing} />}
      estimatedItemHeight={125}
      header={
        <Text variant="caption" color="text3">
          {t('listings.usage', { usedCount: query.data?.length, limit: MAX_LISTINGS })}
        </Text>
      }
      emptyState={
        <EmptyState title={t(`listings.${kind}.emptyTitle`)} message={t(`listings.${kind}.emptyMessage`)}>
          <Button label={t(`listings.${kind}.add`)} onPress={() => openAddListing(kind)} />
        </EmptyState>
      }
    />
  )
}
