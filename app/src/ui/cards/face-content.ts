import type { Attack, Card } from '@deck/domain/cards'
import type { TranslateTerm } from '../../i18n/index.ts'
import { getCardType } from '../art/card-artwork.ts'
import type { CardType } from '../theme/card-colors.ts'
import type { CardFaceSize } from './card-metrics.ts'

const MEGA_PREFIX = /^(M[eé]ga[ -]?|メガ|메가|超級)/
const EX_SUFFIX = /[ -]?ex$/
const FULL_WIDTH_CHARACTER = /[\u3000-\uffef]/g
const LETTERS_PER_LINE: Record<CardFaceSize, number> = { small: 10, medium: 14, large: 18 }

/** Removes "Mega" and "ex" from `localizedName`, because the face shows them on a tab. */
export function getPrintedName({ isMega, isEx }: Card, localizedName: string): string {
  const name = isMega ? localizedName.replace(MEGA_PREFIX, '') : localizedName
  return isEx ? name.replace(EX_SUFFIX, '') : name
}

/** Returns whether `name` needs a smaller font to avoid a line break inside a word. */
export function hasLongWord(name: string, size: CardFaceSize): boolean {
  const words = name.replace(FULL_WIDTH_CHARACTER, 'xx').split(/[ -]/)
  return words.some((word) => word.length > LETTERS_PER_LINE[size])
}

export function listCardTypes(card: Card): CardType[] {
  return card.secondEnergyType ? [getCardType(card), card.secondEnergyType] : [getCardType(card)]
}

/** Returns a Pokémon's stage or a Trainer's kind. A small face has room only for a short stage. */
export function findCategory(card: Card, size: CardFaceSize, t: TranslateTerm): string | undefined {
  if (size === 'small') return card.stage ? t(`shortStages.${card.stage}`) : undefined
  return card.stage ? t(`stages.${card.stage}`) : t(`types.${getCardType(card)}`)
}

export function findStrongestAttack({ attacks }: Card): Attack | undefined {
  const maxDamage = Math.max(...attacks.map((attack) => attack.damage))
  return attacks.findLast((attack) => attack.damage === maxDamage)
}

export function formatDamage({ damage, modifier }: Attack): string {
  if (damage === 0) return ''
  return `${damage}${modifier === 'x' ? '×' : (modifier ?? '')}`
}
