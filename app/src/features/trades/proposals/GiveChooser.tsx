import type { OfferDetail } from '@deck/contract/trades'
import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { CardToken, ListPanel, Notice, OptionRow, RarityMark, Row, Section, Text } from '../../../ui/index.ts'
import { PrintingFace } from '../../cards/PrintingFace.tsx'
import { usePrintingName } from '../../cards/use-printing-name.ts'
import { useCatalogue } from '../../catalogue/use-catalogue.ts'
import { useCollection } from '../../collection/use-collection.ts'
import { ListingSheet } from '../listings/ListingSheet.tsx'
import type { GiveOption } from './give-options.ts'

function OptionFacts({ cardId, language, problem, matchesWant }: GiveOption) {
  const { t } = useTranslation(['trades', 'cards'])
  const rarity = useCatalogue().findPrinting(cardId)?.rarity
  return (
    <Row wrap gap={6}>
      {rarity && <RarityMark rarity={rarity} />}
      <Text color="text2">{t(`cards:languages.${language}`)}</Text>
      {problem && <Text color="warn">{t(`problems.${problem}`)}</Text>}
      {!problem && matchesWant && <Text color="good">{t('propose.matchesWant')}</Text>}
    </Row>
  )
}

interface GiveChooserProps {
  offer: OfferDetail
  options: GiveOption[]
  selectedOption: GiveOption | undefined
  /** Null selects the best option. */
  onSelect(listingId: string | null): void
}

export function GiveChooser({ offer, options, selectedOption, onSelect }: GiveChooserProps) {
  const { t } = useTranslation('trades')
  const catalogue = useCatalogue()
  const collection = useCollection()
  const getPrintingName = usePrintingName()
  const [newOfferCardId, setNewOfferCardId] = useState<string | null>(null)
  const unofferedWantIds = offer.wantCardIds.filter(
    (cardId) => !options.some((option) => option.cardId === cardId && !option.problem),
  )

  function openCardPicker() {
    const rarity = catalogue.findPrinting(offer.get.cardId)?.rarity
    onSelect(null)
    router.push({ pathname: '/trades/add-listing', params: { kind: 'offer', rarity } })
  }

  return (
    <>
      {unofferedWantIds.length > 0 && (
        <Section title={t('propose.theirWants')} caption={t('propose.theirWantsHint')}>
          <Row wrap>
            {unofferedWantIds.map((cardId) => (
              <PrintingFace
                key={cardId}
                cardId={cardId}
                size="small"
                copies={collection[cardId]}
                onPress={setNewOfferCardId}
              />
            ))}
          </Row>
        </Section>
      )}
      <Section title={t('propose.yourOffers')} action={{ label: t('listings.offer.add'), onPress: openCardPicker }}>
        {options.every(({ problem }) => problem) && <Notice message={t('propose.noSuitableOffer')} />}
        {options.length > 0 && (
          <ListPanel role="radiogroup" aria-label={t('propose.yourOffers')}>
            {options.map((option) => (
              <OptionRow
                key={option.listingId}
                leading={<CardToken card={catalogue.findCard(option.cardId)} size={36} />}
                title={getPrintingName(option.cardId)}
                subtitle={<OptionFacts {...option} />}
                checked={option === selectedOption}
                onPress={() => onSelect(option.listingId)}
              />
            ))}
          </ListPanel>
        )}
      </Section>
      {newOfferCardId && (
        <ListingSheet
          cardId={newOfferCardId}
          kind="offer"
          onClose={() => setNewOfferCardId(null)}
          onAdded={() => onSelect(null)}
        />
      )}
    </>
  )
}
