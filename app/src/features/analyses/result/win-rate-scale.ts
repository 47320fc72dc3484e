import type { Interval } from '@deck/domain/analyses'

export const EVEN_WIN_RATE = 50

type Percentage = `${number}%`

export interface WinRateScale {
  getOffset(winRate: number): Percentage
  getSpan(from: number, to: number): { left: Percentage; width: Percentage }
}

/** Returns a horizontal scale centred on 50% that covers `ranges` and at least `minRadius` points to each side. */
export function createWinRateScale(ranges: Interval[], minRadius: number): WinRateScale {
  const radius = Math.max(minRadius, ...ranges.flat().map((winRate) => Math.abs(winRate - EVEN_WIN_RATE)))
  const getPosition = (winRate: number) => (100 * (winRate - EVEN_WIN_RATE + radius)) / (2 * radius)
  return {
    getOffset: (winRate) => `${getPosition(winRate)}%`,
    getSpan: (from, to) => ({
      left: `${getPosition(Math.min(from, to))}%`,
      width: `${Math.abs(getPosition(to) - getPosition(from))}%`,
    }),
  }
}
