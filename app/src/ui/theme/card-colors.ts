// These colours are the same in both themes.
import type { Grade } from '@deck/domain/analyses'
import type { PokemonType, TrainerKind } from '@deck/domain/cards'

export type CardType = PokemonType | TrainerKind
export type Gradient = readonly [string, string, ...string[]]

export const INK = '#0B0D15'
export const WHITE = '#FFFFFF'
export const PLATE_TEXT_COLOR = '#C3C8DA'
export const TRAINER_PLATE_COLOR = '#1D2030'

export const PAPER_GRADIENT: Gradient = ['#F4EFE6', '#CFC9C4']
export const MISSING_GRADIENT: Gradient = ['#363B54', '#2A2E44']
export const EX_GRADIENT: Gradient = ['#FFE9A6', '#D99A2B']
export const MEGA_GRADIENT: Gradient = ['#8FF3FF', '#D9A8FF', '#FFD98A']

export const TYPE_COLORS: Record<CardType, { bright: string; plate: string }> = {
  grass: { bright: '#86E377', plate: '#0D2117' },
  fire: { bright: '#FF9A62', plate: '#2A100D' },
  water: { bright: '#6CC8FF', plate: '#0B1B33' },
  lightning: { bright: '#FFE04D', plate: '#251D07' },
  psychic: { bright: '#E9A0FF', plate: '#20102F' },
  fighting: { bright: '#EDB27E', plate: '#24160D' },
  darkness: { bright: '#6FD3CC', plate: '#09191F' },
  metal: { bright: '#C9D4E3', plate: '#161B25' },
  dragon: { bright: '#D6D26A', plate: '#1B1D0B' },
  colorless: { bright: '#EFE7DA', plate: '#201D1C' },
  supporter: { bright: '#FFA9BD', plate: TRAINER_PLATE_COLOR },
  item: { bright: '#9DC1FF', plate: TRAINER_PLATE_COLOR },
  tool: { bright: '#CDB2FF', plate: TRAINER_PLATE_COLOR },
  stadium: { bright: '#8BE3BC', plate: TRAINER_PLATE_COLOR },
  fossil: { bright: '#E3C79B', plate: TRAINER_PLATE_COLOR },
}

export const EMBLEM_PALETTES: Record<PokemonType, { grounds: [string, string, string]; accents: string[] }> = {
  grass: { grounds: ['#238A4A', '#5C8F1C', '#0E8468'], accents: ['#F1F58A', '#6FF0D2', '#FFB8D0'] },
  fire: { grounds: ['#CC3A1E', '#DE4A1C', '#B81F3E'], accents: ['#FFE07A', '#FFC2CE', '#FFF1DC'] },
  water: { grounds: ['#1668D0', '#0B87B0', '#3449CC'], accents: ['#9DFBE8', '#D3C6FF', '#F0FAFF'] },
  lightning: { grounds: ['#BA8A00', '#CFA400', '#A89A08'], accents: ['#FFFBE0', '#9AF0FF', '#FFB070'] },
  psychic: { grounds: ['#8D35C9', '#B52F96', '#6440D0'], accents: ['#FFC2D9', '#A9E4FF', '#FFE9A8'] },
  fighting: { grounds: ['#9A5226', '#7F452E', '#86642C'], accents: ['#FFE9C7', '#FF8F78', '#B5E3DC'] },
  darkness: { grounds: ['#17505F', '#2E3670', '#14604F'], accents: ['#C6A8FF', '#FF94B4', '#E9F7A1'] },
  metal: { grounds: ['#5B6A84', '#467484', '#6C6888'], accents: ['#FFFFFF', '#96E6FF', '#FFD9A0'] },
  dragon: { grounds: ['#6B7420', '#8C6E18', '#44703C'], accents: ['#FFA184', '#8CF0D0', '#FFF5C9'] },
  colorless: { grounds: ['#857A72', '#948A74', '#8E6F78'], accents: ['#FFC9A3', '#B5DCFF', '#E4C4FF'] },
}

export const MOSAIC_INKS: Record<TrainerKind, string> = {
  supporter: '#C22F5C',
  item: '#2559CF',
  tool: '#6D3BCB',
  stadium: '#0F7D5A',
  fossil: '#86602A',
}
export const MOSAIC_ACCENTS = ['#F0A01E', '#1B2140', '#14A3A3', '#F06A3C']

/** Returns the type's saturated mid-tone. */
export function getInkColor(type: CardType): string {
  return type in MOSAIC_INKS ? MOSAIC_INKS[type as TrainerKind] : EMBLEM_PALETTES[type as PokemonType].grounds[0]
}

export const GRADE_COLORS: Record<Grade, { light: string; shade: string }> = {
  Bronze: { light: '#F0B088', shade: '#8F4E2A' },
  Silver: { light: '#E2E8F2', shade: '#6F7C94' },
  Gold: { light: '#FFDF7A', shade: '#B87A10' },
  Platinum: { light: '#B4F7E6', shade: '#2A9490' },
  Diamond: { light: '#BFEBFF', shade: '#6A6CF2' },
}

export const TIER_GRADIENTS = {
  S: ['#FFE9A6', '#EDB343'],
  A: ['#DCE0FF', '#9AA3FA'],
  B: ['#E2E8F2', '#A3AFC4'],
} satisfies Record<string, Gradient>
