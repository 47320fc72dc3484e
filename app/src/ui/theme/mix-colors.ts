const CHANNEL_OFFSETS = [1, 3, 5]

function readChannel(color: string, offset: number): number {
  return parseInt(color.slice(offset, offset + 2), 16)
}

/** Interpolates between two #RRGGBB colours. A `fraction` of 0 returns `from`, and 1 returns `to`. */
export function mixColors(from: string, to: string, fraction: number): string {
  const channels = CHANNEL_OFFSETS.map((offset) =>
    Math.round(readChannel(from, offset) * (1 - fraction) + readChannel(to, offset) * fraction),
  )
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`
}
