export function formatPrintingId(setCode: string, number: number): string {
  return `${setCode}-${String(number).padStart(3, '0')}`
}

/** Splits at the last hyphen, because promo set codes such as `P-A` contain one. */
export function getSetCode(printingId: string): string {
  return printingId.replace(/-[^-]*$/, '')
}
