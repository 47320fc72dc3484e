import type { Analysis, AnalysisResult } from '@deck/contract/analyses'
import { encodeGameCode } from '@deck/domain/exchange'
import { memo, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../../i18n/index.ts'
import { useProfile } from '../../../services/session.ts'
import { Avatar, FaceText, GRADE_COLORS, GradeBadge, PipStrip } from '../../../ui/index.ts'
import { EVEN_WIN_RATE } from '../../analyses/result/win-rate-scale.ts'
import { PrintingFace } from '../../cards/PrintingFace.tsx'
import { useCatalogue } from '../../catalogue/use-catalogue.ts'
import { QrCode } from '../share/QrCode.tsx'
import { createScoreCardLayout, type ScoreCardLayout } from './score-card-layout.ts'
import { ScoreCardBackground } from './ScoreCardBackground.tsx'

/** In UTF-8 bytes, so that wide Japanese characters count for more than Latin ones. */
const MAX_SHORT_NAME_BYTES = 14
/** Each energy pip after the first takes the width of this many bytes of the name. */
const BYTES_PER_PIP = 2

const PIP_SIZE = 56
const BADGE_SIZE = 264
const FACE_WIDTH = 300
const AVATAR_SIZE = 128
/** 6 pixels for each of 61 modules, so that a module still covers whole pixels at half the size. */
const CODE_SIZE = 366

export interface ScoreCardProps {
  analysis: Analysis
  result: AnalysisResult
}

interface PartProps extends ScoreCardProps {
  layout: ScoreCardLayout
}

function Title({ analysis: { deckName, deck }, layout: { styles, scaleLength } }: PartProps) {
  const byteCount = new TextEncoder().encode(deckName).length + BYTES_PER_PIP * (deck.energyTypes.length - 1)
  const isLong = byteCount > MAX_SHORT_NAME_BYTES
  return (
    <View style={styles.title}>
      <FaceText
        numberOfLines={isLong ? 2 : 1}
        adjustsFontSizeToFit
        style={[styles.deckName, isLong && styles.longDeckName]}
      >
        {deckName}
      </FaceText>
      <View>
        <PipStrip types={deck.energyTypes} size={scaleLength(PIP_SIZE)} />
      </View>
    </View>
  )
}

function Figures({ result: { score, winRate, range }, layout: { styles } }: PartProps) {
  const { t } = useTranslation('exchange')
  const { formatNumber, formatPercent } = useFormat()
  const [low, high] = range
  return (
    <View style={styles.figures}>
      <View>
        <FaceText style={styles.score}>{score}</FaceText>
        <FaceText style={styles.figureCaption}>{t('scoreCard.score')}</FaceText>
      </View>
      <View>
        <FaceText style={[styles.winRate, winRate < EVEN_WIN_RATE && styles.losingWinRate]}>
          {formatPercent(winRate)}
        </FaceText>
        <FaceText style={styles.figureCaption}>
          {t('scoreCard.winRate', { low: formatNumber(low), high: formatPercent(high, 0) })}
        </FaceText>
      </View>
    </View>
  )
}

function FeaturedCards({ result: { featuredCardIds }, layout: { styles, scaleLength } }: PartProps) {
  const [mainCardId, leftCardId, rightCardId] = featuredCardIds
  const isPair = featuredCardIds.length === 2
  const slots = [
    { cardId: leftCardId, style: styles.leftFace },
    { cardId: mainCardId, style: isPair && styles.rightFace },
    { cardId: rightCardId, style: styles.rightFace },
  ]
  return (
    <View style={styles.faces}>
      {slots.map(({ cardId, style }) =>
        cardId ? (
          <View key={cardId} style={style}>
            <PrintingFace size="medium" width={scaleLength(FACE_WIDTH)} cardId={cardId} />
          </View>
        ) : null,
      )}
    </View>
  )
}

function Signature({ analysis, layout: { styles, scaleLength } }: PartProps) {
  const { t } = useTranslation(['exchange', 'common'])
  const profile = useProfile()
  const gameCode = encodeGameCode(analysis.deck, useCatalogue())
  return (
    <>
      <View style={styles.player}>
        {profile && <Avatar avatarId={profile.avatarId} size={scaleLength(AVATAR_SIZE)} />}
        <View style={styles.playerText}>
          <FaceText numberOfLines={2} style={styles.playerName}>
            {profile?.displayName}
          </FaceText>
          {gameCode && <FaceText style={styles.scanHint}>{t('scoreCard.scanHint')}</FaceText>}
        </View>
      </View>
      <FaceText style={styles.disclaimer}>{t('common:disclaimer')}</FaceText>
      {gameCode && (
        <View style={styles.code}>
          <QrCode text={gameCode} format="game_code" size={scaleLength(CODE_SIZE)} />
        </View>
      )}
    </>
  )
}

/** Has the same proportions and colours at any `width`, theme and system text size. */
export const ScoreCard = memo(function ScoreCard({ analysis, result, width }: ScoreCardProps & { width: number }) {
  const { t } = useTranslation(['common', 'analyses'])
  const layout = useMemo(() => createScoreCardLayout(width), [width])
  const { styles, scaleLength } = layout
  const partProps = { analysis, result, layout }
  return (
    <View style={styles.card}>
      <ScoreCardBackground layout={layout} />
      <FaceText style={styles.appName}>{t('appName')}</FaceText>
      <Title {...partProps} />
      <Figures {...partProps} />
      <View style={styles.grade}>
        <GradeBadge grade={result.grade} size={scaleLength(BADGE_SIZE)} />
        <FaceText style={[styles.gradeName, { color: GRADE_COLORS[result.grade].light }]}>
          {t(`analyses:grades.${result.grade}`)}
        </FaceText>
      </View>
      <FeaturedCards {...partProps} />
      <Signature {...partProps} />
    </View>
  )
})
