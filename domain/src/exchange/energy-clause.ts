import { ENERGY_TYPES, splitIntoWords, type EnergyType } from '../cards/index.ts'

/** Each type in the catalogue's languages, with common English synonyms. */
const ENERGY_NAMES: Record<EnergyType, string> = {
  grass: 'grass planta plante pflanze erba grama 草 풀',
  fire: 'fire fuego feu feuer fuoco fogo 炎 火 불꽃',
  water: 'water agua eau wasser acqua 水 물',
  lightning: 'lightning electric rayo électrique elektro lampo raios elétrico elétrica 雷 번개',
  psychic: 'psychic psíquico psíquica psy psycho psico 超 초',
  fighting: 'fighting lucha combat kampf lotta luta 闘 鬥 격투',
  darkness: 'darkness dark oscura oscuro oscuridad obscurité finsternis oscurità escuridão 悪 惡 악',
  metal: 'metal steel metálica metálico metall metallo 鋼 강철',
}

const TYPES_BY_WORD = new Map(
  ENERGY_TYPES.flatMap((type) => splitIntoWords(ENERGY_NAMES[type]).map((word) => [word, type] as const)),
)
/** The letter that card texts put in brackets, then the emoji that players use. */
const ENERGY_SYMBOLS: Record<EnergyType, string> = {
  grass: 'G🌿🍃🌱',
  fire: 'R🔥',
  water: 'W💧💦🌊',
  lightning: 'L⚡',
  psychic: 'P🔮👁',
  fighting: 'F👊✊🥊',
  darkness: 'D🌑🌙',
  metal: 'M⚙🔩',
}
const SYMBOL = /[[{]([A-Z])[\]}]|\p{So}/gu
const ENERGY_LABELS = new Set(
  splitIntoWords('energy energies énergie energien energía energías エネルギー 에너지 能量'),
)
const FILLER_WORDS = new Set(splitIntoWords('type types zone used only and y et und e de'))
/** The extra text of the labels `Deck energy` and `Energy type(s)`. */
const LABEL_AFFIXES = /^deck (?=energy)|\(s\)/gi

export interface EnergyClause {
  energyTypes: EnergyType[]
  invalidNames: string[]
}

function listValueWords(text: string): string[] {
  return splitIntoWords(text).filter((word) => !ENERGY_LABELS.has(word) && !FILLER_WORDS.has(word))
}

function hasEnergyLabel(text: string): boolean {
  const [label = ''] = text.replace(LABEL_AFFIXES, '').split(/[:=(]/)
  return splitIntoWords(label).some((word) => ENERGY_LABELS.has(word)) && listValueWords(label).length === 0
}

/** Rewrites `Energy: 🔥 [W]` as `Energy: fire water`. A line without an energy label is returned unchanged. */
export function replaceEnergySymbols(line: string): string {
  // Beside a type's name, an emoji is decoration.
  if (!hasEnergyLabel(line) || splitIntoWords(line).some((word) => TYPES_BY_WORD.has(word))) return line
  const valueIndex = line.indexOf(':') + 1
  const value = line.slice(valueIndex).replace(SYMBOL, (symbol, letter?: string) => {
    const energyType = ENERGY_TYPES.find((type) => ENERGY_SYMBOLS[type].includes(letter ?? symbol))
    return energyType ? ` ${energyType} ` : symbol
  })
  return line.slice(0, valueIndex) + value
}

/** Parses `Energy: Fire, Water`, `Fire Energy` or a bare type name. Returns null for any other text. */
export function parseEnergyClause(itemText: string): EnergyClause | null {
  const text = itemText.replace(LABEL_AFFIXES, '')
  if (!splitIntoWords(text).some((word) => ENERGY_LABELS.has(word) || TYPES_BY_WORD.has(word))) return null
  const words = listValueWords(text)
  const hasOnlyTypeNames = words.length > 0 && words.every((word) => TYPES_BY_WORD.has(word))
  if (!hasEnergyLabel(text) && !hasOnlyTypeNames) return null
  return {
    energyTypes: words.flatMap((word) => TYPES_BY_WORD.get(word) ?? []),
    // A number is the size of a section, as in `Energy: 10`.
    invalidNames: words.filter((word) => !TYPES_BY_WORD.has(word) && !/^\d+$/.test(word)),
  }
}
