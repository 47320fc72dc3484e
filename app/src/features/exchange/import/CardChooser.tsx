import { getSetCode } from '@deck/domain/cards'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { CardToken, ListPanel, ListRow, OptionSheet } from '../../../ui/index.ts'
import { usePrintingName } from '../../cards/use-printing-name.ts'
import { useCatalogue } from '../../catalogue/use-catalogue.ts'

interface CardChooserProps {
  candidates: string[]
  selectedId: string
  onSelect(cardId: string): void
}

/** Shows which of several cards with one name is selected, and lets the player change it. */
export function CardChooser({ candidates, selectedId, onSelect }: CardChooserProps) {
  const { t } = useTranslation(['exchange', 'cards'])
  const catalogue = useCatalogue()
  const getPrintingName = usePrintingName()
  const [isOpen, setIsOpen] = useState(false)
  const selectedCard = catalogue.findCard(selectedId)
  const title = t('import.whichCard', { name: getPrintingName(selectedId) })

  function describeCard(cardId: string): string {
    const card = catalogue.findCard(cardId)
    if (!card) return cardId
    const parts = [
      cardId,
      t('cards:label.hp', { hp: card.hp }),
      card.ability?.name,
      ...card.attacks.map(({ name }) => name),
    ]
    return parts.filter(Boolean).join(' · ')
  }

  const options = candidates.map((cardId) => ({
    value: cardId,
    label: catalogue.findExpansion(getSetCode(cardId))?.name ?? cardId,
    description: describeCard(cardId),
    leading: <CardToken card={catalogue.findCard(cardId)} />,
  }))

  return (
    <>
      <ListPanel>
        <ListRow
          title={title}
          subtitle={describeCard(selectedId)}
          leading={<CardToken card={selectedCard} />}
          onPress={() => setIsOpen(true)}
          chevron
        />
      </ListPanel>
      <OptionSheet
        visible={isOpen}
        title={title}
        options={options}
        selectedValue={selectedId}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}
