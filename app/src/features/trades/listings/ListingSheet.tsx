import { createListing } from '@deck/contract/trades'
import { CARD_LANGUAGES, getSetCode, type CardLanguage } from '@deck/domain/cards'
import { LISTING_KINDS, MAX_LISTING_QUANTITY, type ListingKind } from '@deck/domain/trades'
import { yupResolver } from '@hookform/resolvers/yup'
import type { TFunction } from 'i18next'
import { useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { number, object, string } from 'yup'
import { useProfile } from '../../../services/session.ts'
import {
  BottomSheet,
  Button,
  Chip,
  ChipRow,
  Column,
  FieldError,
  Row,
  SegmentedTabs,
  spacing,
  Stepper,
  Text,
} from '../../../ui/index.ts'
import { FriendIdForm } from '../../accounts/FriendIdForm.tsx'
import { PrintingFace } from '../../cards/PrintingFace.tsx'
import { usePrintingName } from '../../cards/use-printing-name.ts'
import { useCatalogue } from '../../catalogue/use-catalogue.ts'
import { useOwnedCopies } from '../../collection/use-collection.ts'
import { usePush } from '../../notifications/use-push.ts'
import { ShinedustCost } from '../ShinedustCost.tsx'
import { useTradeMutation } from '../trade-mutations.ts'

function createListingFormSchema(profileLanguages: CardLanguage[], t: TFunction<['trades', 'cards']>) {
  return object({
    kind: string().defined().oneOf(LISTING_KINDS),
    language: string()
      .defined()
      .oneOf(CARD_LANGUAGES)
      .test(
        'accepted',
        t('listings.languageNotInProfile'),
        (language, { parent }) => parent.kind === 'offer' || profileLanguages.includes(language),
      ),
    quantity: number().defined().integer().min(1).max(MAX_LISTING_QUANTITY),
  })
}

interface ListingSheetProps {
  cardId: string
  /** The initial choice. */
  kind: ListingKind
  onClose(): void
  onAdded?(): void
}

export function ListingSheet({ cardId, kind: initialKind, onClose, onAdded }: ListingSheetProps) {
  const { t } = useTranslation(['trades', 'cards'])
  const getPrintingName = usePrintingName()
  const ownedCopies = useOwnedCopies(cardId)
  const { offerPush } = usePush()
  const expansion = useCatalogue().findExpansion(getSetCode(cardId))
  const profile = useProfile()
  const profileLanguages = profile?.languages ?? []
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { kind: initialKind, language: profileLanguages[0] ?? 'en', quantity: 1 },
    resolver: yupResolver(createListingFormSchema(profileLanguages, t)),
  })
  const { field: kind } = useController({ control, name: 'kind', rules: { deps: 'language' } })
  const { field: language } = useController({ control, name: 'language' })
  const { field: quantity } = useController({ control, name: 'quantity' })
  const creation = useTradeMutation(createListing, t(`listings.${kind.value}.added`, { card: getPrintingName(cardId) }))

  function finishListing() {
    onClose()
    onAdded?.()
    void offerPush()
  }
  const submitForm = handleSubmit((values) =>
    creation.mutate({ body: { ...values, cardId } }, { onSuccess: finishListing }),
  )

  // The same sheet then shows the listing, because iOS cannot present one modal while another is closing.
  if (profile?.friendId === null) {
    return (
      <BottomSheet visible title={t('addFriendId')} onClose={onClose}>
        <FriendIdForm />
      </BottomSheet>
    )
  }

  return (
    <BottomSheet
      visible
      title={getPrintingName(cardId)}
      onClose={onClose}
      footer={<Button label={t(`listings.${kind.value}.submit`)} loading={creation.isPending} onPress={submitForm} />}
    >
      <Row gap={spacing.md}>
        <PrintingFace cardId={cardId} size="small" />
        <Column grow gap={spacing.xs}>
          {expansion && <Text variant="row">{expansion.name}</Text>}
          <Text color="text2">{cardId}</Text>
          <ShinedustCost printingId={cardId} />
          {ownedCopies > 0 && <Text color="text2">{t('listings.owned', { copies: ownedCopies })}</Text>}
        </Column>
      </Row>
      <SegmentedTabs
        options={LISTING_KINDS.map((value) => ({ value, label: t(`listings.${value}.choice`) }))}
        value={kind.value}
        onChange={kind.onChange}
      />
      <Column>
        <Text variant="row">{t('listings.language')}</Text>
        <ChipRow>
          {[...new Set([...profileLanguages, ...CARD_LANGUAGES])].map((option) => (
            <Chip
              key={option}
              label={t(`cards:languages.${option}`)}
              selected={option === language.value}
              onPress={() => language.onChange(option)}
            />
          ))}
        </ChipRow>
        {formState.errors.language?.message ? <FieldError message={formState.errors.language.message} /> : null}
        {kind.value === 'want' && (
          <Text variant="caption" color="text3">
            {t('listings.wantLanguageHint')}
          </Text>
        )}
      </Column>
      <Row justify="space-between">
        <Text variant="row">{t('listings.quantity')}</Text>
        <Stepper
          label={t('listings.quantity')}
          value={quantity.value}
          min={1}
          max={MAX_LISTING_QUANTITY}
          onChange={quantity.onChange}
        />
      </Row>
    </BottomSheet>
  )
}
