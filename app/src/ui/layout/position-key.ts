/** A list key with which new data updates the mounted rows instead of replacing them. */
export function getPositionKey(_item: unknown, index: number): string {
  return String(index)
}
