import { DECK_SIZE, MAX_COPIES_PER_NAME, MAX_ENERGY_TYPES, type DeckProblem } from '@deck/domain/decks'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, Animated, StyleSheet } from 'react-native'
import { playHaptic, Tag, useShake } from '../../../ui/index.ts'
import { usePrintingName } from '../../cards/use-printing-name.ts'
import { useDeckProblemMessage } from '../use-deck-messages.ts'
import { useBuilder, useBuilderState, type EditRefusal } from './builder-store.ts'

const REFUSAL_DISPLAY_MS = 3000

function useRefusalMessage(): (refusal: EditRefusal) => string {
  const { t } = useTranslation('decks')
  const getPrintingName = usePrintingName()
  return (refusal) => {
    if (refusal.rule === 'energy_limit') return t('problems.energyLimit', { limit: MAX_ENERGY_TYPES })
    if (refusal.rule === 'deck_full') return t('problems.deckFull', { deckSize: DECK_SIZE })
    return t('problems.tooManyCopies', { limit: MAX_COPIES_PER_NAME, name: getPrintingName(refusal.cardId) })
  }
}

/** Names the rule that refused the last edit, or else the first rule that the deck breaks. */
export function RuleStatus({ problem }: { problem: DeckProblem | undefined }) {
  const { t } = useTranslation('decks')
  const { clearRefusal } = useBuilder()
  const refusal = useBuilderState((state) => state.refusal)
  const getProblemMessage = useDeckProblemMessage()
  const getRefusalMessage = useRefusalMessage()
  const { shakeStyle, shake } = useShake()

  const announceRefusal = useEffectEvent((newRefusal: EditRefusal) => {
    shake()
    playHaptic('warning')
    AccessibilityInfo.announceForAccessibility(getRefusalMessage(newRefusal))
  })
  useEffect(() => {
    if (!refusal) return
    announceRefusal(refusal)
    const timer = setTimeout(clearRefusal, REFUSAL_DISPLAY_MS)
    return () => clearTimeout(timer)
  }, [refusal, clearRefusal])

  function renderTag() {
    if (refusal) return <Tag tone="bad" icon={TriangleAlert} label={getRefusalMessage(refusal)} />
    if (problem) return <Tag tone="warn" icon={TriangleAlert} label={getProblemMessage(problem)} />
    return <Tag tone="good" icon={CircleCheck} label={t('builder.ready')} />
  }

  return <Animated.View style={[styles.status, shakeStyle]}>{renderTag()}</Animated.View>
}

const styles = StyleSheet.create({ status: { flexShrink: 1 } })
