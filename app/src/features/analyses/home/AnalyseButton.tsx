import { findDeckProblems } from '@deck/domain/decks'
import { router } from 'expo-router'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../../ui/index.ts'
import { useCatalogue } from '../../catalogue/use-catalogue.ts'
import { DeckPickerSheet } from '../../decks/DeckPickerSheet.tsx'
import { useDecks, type Deck } from '../../decks/use-decks.ts'
import { useStartAnalysis } from '../use-start-analysis.ts'

/** Analyses the player's only legal deck, or asks which one. Without a legal deck it opens the deck list. */
export function AnalyseButton() {
  const { t } = useTranslation('analyses')
  const catalogue = useCatalogue()
  const decks = useDecks()
  const startAnalysis = useStartAnalysis()
  const [isChoosing, setIsChoosing] = useState(false)
  const isLegal = (deck: Deck) => findDeckProblems(deck, catalogue).length === 0

  function analyseOrChooseDeck() {
    const [firstDeck, secondDeck] = decks.filter(isLegal)
    if (firstDeck && !secondDeck) startAnalysis(firstDeck.id)
    else setIsChoosing(true)
  }

  if (!decks.some(isLegal)) return <Button label={t('home.buildDeck')} onPress={() => router.navigate('/decks')} />
  return (
    <>
      <Button icon={Sparkles} label={t('analyse')} onPress={analyseOrChooseDeck} />
      {isChoosing && (
        <DeckPickerSheet
          title={t('home.chooseDeck')}
          decks={decks.filter(isLegal)}
          onSelect={startAnalysis}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  )
}
