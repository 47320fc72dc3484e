import type { CardType } from '../theme/card-colors.ts'

export const GLYPH_SIZE = 24

/** A glyph is stroked when it has a `strokeWidth`, and otherwise filled with the even-odd rule. */
export const TYPE_GLYPHS: Record<CardType, { path: string; strokeWidth?: number }> = {
  grass: { path: 'M20.5 3.5C10 3 4 7.5 4 14c0 1.5.4 2.7 1 3.7L14 9.5 7 19.5c1 .6 2.3 1 3.7 1C17 20.5 21 14 20.5 3.5Z' },
  fire: {
    path: 'M13 1.5c.5 5 7 7 7 13a8 7.5 0 0 1-16 0c0-2.5 1.2-4.5 3-6 .3 1.6 1 2.5 2 3C8.5 7 10 4 13 1.5ZM12 13.5l-2.8 3.7L12 20l2.8-2.8Z',
  },
  water: { path: 'M12 2c3.5 4.5 7.5 8.3 7.5 12.7a7.5 7.3 0 0 1-15 0C4.5 10.3 8.5 6.5 12 2Z' },
  lightning: { path: 'M14.5 1.5 4 14h6.5l-1 8.5L20 10h-6.5Z' },
  psychic: {
    path: 'M11 12a2.3 2.3 0 0 1 4.6 0c0 6.5-11 6.5-11-.5a7.9 7.9 0 0 1 15.8.5c0 4-2.4 7-5.4 8.5',
    strokeWidth: 2.6,
  },
  fighting: { path: 'M.5 9H3V5.5h5V10h8V5.5h5V9h2.5v6H21v3.5h-5V14H8v4.5H3V15H.5Z' },
  darkness: { path: 'M11 2.5A9.5 9.5 0 1 0 21.5 14 7.8 7.8 0 0 1 11 2.5Z' },
  metal: { path: 'M12 1.5l9 5.2v10.6l-9 5.2-9-5.2V6.7ZM8.5 8.5v7h7v-7Z' },
  dragon: {
    path: 'M11 2C5 5 2.5 10 2 16 5 11 8 9 11 2ZM17.5 3C10 8 7 14 6 22c4.5-7 9-10 11.5-19ZM22 8.5c-5.5 3.5-8 8-8.5 13.5 3.5-4.5 7-7 8.5-13.5Z',
  },
  colorless: { path: 'M12 4v16M5 8l14 8M5 16l14-8', strokeWidth: 3.2 },
  supporter: { path: 'M12 3a4.3 4.3 0 0 0 0 8.6 4.3 4.3 0 0 0 0-8.6ZM3.5 21c0-10 17-10 17 0Z' },
  item: { path: 'M8 2.5h8V5h-1v4l6 12H3L9 9V5H8Z' },
  tool: { path: 'M12 2l8.5 3v7c0 5-4 8.5-8.5 10-4.5-1.5-8.5-5-8.5-10V5Z' },
  stadium: { path: 'M4.5 2.5H21l-4 5.5 4 5.5H7.5V22h-3Z' },
  fossil: { path: 'M12 21 2 10l4-5 5 9-2-11h6l-2 11 5-9 4 5Z' },
}
