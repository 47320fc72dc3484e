import { toLogit } from '../statistics.ts'

// A strength is the logit of a win rate against the field.

/** Lists that were entered in only one tournament won 43.3% of their matches. */
const UNTESTED_LIST_STRENGTH = toLogit(0.45)
/** The fraction of a simulated difference between unrelated decks that is expected in real matches. */
const BETWEEN_DECKS_SLOPE = 0.35
/** Simulation alone decides below `LOW_END`, because tournaments hold no such decks. */
const LOW_END = toLogit(0.25)
const FULL_CORRECTION_START = toLogit(0.4)

/** Similar lists are misplayed in similar ways, so more of a simulated difference between them is real. */
const WITHIN_ARCHETYPE_SLOPE = 0.5
/** A variant that simulates further below its archetype than this has a real defect, which counts in full. */
const DEFECT_THRESHOLD = -0.4
/**
 * In formats A2, A2b, A3 and A4, a variant won about 1.7 points less for each card that no top-30 list played.
 * This is 1.25 points, which leaves the rest to the simulated difference.
 */
const UNPROVEN_COPY_COST = 0.05

function shrinkStrength(simulatedStrength: number): number {
  return UNTESTED_LIST_STRENGTH + BETWEEN_DECKS_SLOPE * simulatedStrength
}

/** Returns the expected real strength of a deck that resembles no tournament list. */
export function correctUntestedStrength(simulatedStrength: number): number {
  if (simulatedStrength <= LOW_END) return simulatedStrength
  if (simulatedStrength >= FULL_CORRECTION_START) return shrinkStrength(simulatedStrength)
  const fraction = (simulatedStrength - LOW_END) / (FULL_CORRECTION_START - LOW_END)
  return LOW_END + fraction * (shrinkStrength(FULL_CORRECTION_START) - LOW_END)
}

/** Returns the expected real difference of strength between a variant and its archetype. */
export function correctVariantDifference(simulatedDifference: number, unprovenCopyCount: number): number {
  const defect = Math.min(0, simulatedDifference - DEFECT_THRESHOLD)
  return WITHIN_ARCHETYPE_SLOPE * (simulatedDifference - defect) + defect - UNPROVEN_COPY_COST * unprovenCopyCount
}
