import { countBits, hasBit } from '../bits.ts'

/** An ordered list of slots, packed into an integer: `slot + 1` in five bits each, the first in the lowest bits. */
export type SlotSequence = number

export const SEQUENCE_CAPACITY = 6
const ENTRY_BITS = 5

/** Returns `NONE` for an empty sequence. */
export const getFirstSlot = (sequence: SlotSequence): number => (sequence & 31) - 1
export const dropFirstSlot = (sequence: SlotSequence): SlotSequence => sequence >> ENTRY_BITS
export const getSequenceLength = (sequence: SlotSequence): number => countBits(toSlotMask(sequence))

export function toSlotMask(sequence: SlotSequence): number {
  let mask = 0
  for (let rest = sequence; rest !== 0; rest = dropFirstSlot(rest)) mask |= 1 << getFirstSlot(rest)
  return mask
}

/** `sequence` must be shorter than `SEQUENCE_CAPACITY`. */
export function insertSlot(sequence: SlotSequence, index: number, slot: number): SlotSequence {
  const shift = index * ENTRY_BITS
  const tail = ((sequence >> shift) << ENTRY_BITS) | (slot + 1)
  return (sequence & ((1 << shift) - 1)) | (tail << shift)
}

export function appendSlot(sequence: SlotSequence, slot: number): SlotSequence {
  return insertSlot(sequence, getSequenceLength(sequence), slot)
}

export function filterSlots(sequence: SlotSequence, keptSlots: number): SlotSequence {
  let filtered = 0
  for (let rest = sequence; rest !== 0; rest = dropFirstSlot(rest)) {
    if (hasBit(keptSlots, getFirstSlot(rest))) filtered = appendSlot(filtered, getFirstSlot(rest))
  }
  return filtered
}
