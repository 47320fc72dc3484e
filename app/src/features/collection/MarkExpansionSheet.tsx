import type { Rarity } from '@deck/domain/cards'
import { getExpansionPlaysets, selectIncreases } from '@deck/domain/collection'
import { MAX_COPIES_PER_NAME } from '@deck/domain/decks'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BottomSheet, Button, Checkbox, Chip, Column, Row, showToast, Text } from '../../ui/index.ts'
import { useCatalogue } from '../catalogue/use-catalogue.ts'
import { useCollection, useCollectionActions, useSaveFailureToast } from './use-collection.ts'

const SELECTABLE_RARITIES: Rarity[] = ['◊1', '◊2', '◊3']

function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value]
}

export function MarkExpansionSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation(['collection', 'cards'])
  const catalogue = useCatalogue()
  const { changeCopies } = useCollectionActions()
  const showSaveFailure = useSaveFailureToast()
  const [rarities, setRarities] = useState<Rarity[]>(['◊1'])
  const [setCodes, setSetCodes] = useState<string[]>([])
  const playsets = getExpansionPlaysets(setCodes, rarities, catalogue)
  const count = Object.keys(selectIncreases(useCollection(), playsets)).length

  async function markCards() {
    await changeCopies((copies) => selectIncreases(copies, playsets))
    onClose()
    showToast(t('updated', { count }), 'good')
  }

  return (
    <BottomSheet
      visible
      title={t('expansion.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('expansion.confirm', { count })}
          disabled={count === 0}
          onPress={() => markCards().catch(showSaveFailure)}
        />
      }
    >
      <Text color="text2">{t('expansion.message', { copies: MAX_COPIES_PER_NAME })}</Text>
      <Row wrap>
        {SELECTABLE_RARITIES.map((rarity) => (
          <Chip
            key={rarity}
            label={t(`cards:rarities.${rarity}`)}
            selected={rarities.includes(rarity)}
            onPress={() => setRarities(toggleValue(rarities, rarity))}
          />
        ))}
      </Row>
      <Column>
        {catalogue.expansions
          .filter(({ isPromo }) => !isPromo)
          .reverse()
          .map(({ code, name }) => (
            <Checkbox
              key={code}
              label={name}
              checked={setCodes.includes(code)}
              onChange={() => setSetCodes(toggleValue(setCodes, code))}
            />
          ))}
      </Column>
    </BottomSheet>
  )
}
