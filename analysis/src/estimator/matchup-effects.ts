import type { Card } from '@deck/domain/cards'
import { countCopiesOf } from '@deck/domain/hints'
import { sumBy, uniq } from 'es-toolkit'
import type { Vector } from './linear-algebra.ts'
import type { Observation, PlayedList } from './observations.ts'
import { POKEMON_STYLE_LENGTH } from './style.ts'

/** The prior standard deviation of the effect of one unit feature against another, as an edge. */
const EFFECT_DEVIATION = 0.32
const STYLE_SCALE = 0.45
const POKEMON_SCALE = 1.05
const TRAINER_SCALE = 0.11
const SECOND_COPY_SCALE = 0.7

/** The nonzero features of a list: its style and its cards. */
export interface MatchupFeatures {
  indices: Int32Array
  values: Float64Array
}

/** Returns the edge of `a` over `b` that their strengths do not explain. It averages 0 over the field. */
export type MatchupEffect = (a: MatchupFeatures, b: MatchupFeatures) => number

type StyledList = Pick<PlayedList, 'copies' | 'style'>

function toSparse(denseValues: Float64Array): MatchupFeatures {
  const indices: number[] = []
  for (let index = 0; index < denseValues.length; index++) if (denseValues[index] !== 0) indices.push(index)
  return { indices: Int32Array.from(indices), values: Float64Array.from(indices, (index) => denseValues[index]!) }
}

/** A bilinear model with one effect for each card or trait against each other. */
export function createMatchupModel(lists: readonly PlayedList[], observations: readonly Observation[]) {
  const cards = uniq(lists.flatMap(({ copies }) => copies))
  const indicesByCard = new Map(cards.map((card, index) => [card, POKEMON_STYLE_LENGTH + index]))
  const featureCount = POKEMON_STYLE_LENGTH + cards.length

  function getFeatures({ copies, style }: StyledList): MatchupFeatures {
    const getImportance = (card: Card) =>
      card.type === 'pokemon'
        ? Math.sqrt(card.hp ?? 0) * (1 + SECOND_COPY_SCALE * (countCopiesOf(card, copies) - 1))
        : 0
    const norm = Math.hypot(...uniq(copies).map(getImportance))
    const values = new Float64Array(featureCount)
    values.set(style.slice(0, POKEMON_STYLE_LENGTH).map((trait) => STYLE_SCALE * trait))
    for (const card of copies) {
      const index = indicesByCard.get(card)
      if (index === undefined) continue
      values[index] =
        card.type === 'pokemon'
          ? (POKEMON_SCALE * getImportance(card)) / norm
          : TRAINER_SCALE * countCopiesOf(card, copies)
    }
    return toSparse(values)
  }
  const listFeatures = lists.map(getFeatures)

  function sumFeatures(listWeights: Vector): MatchupFeatures {
    const sums = new Float64Array(featureCount)
    for (const [listIndex, { indices, values }] of listFeatures.entries()) {
      for (let entry = 0; entry < indices.length; entry++)
        sums[indices[entry]!]! += listWeights[listIndex]! * values[entry]!
    }
    return toSparse(sums)
  }
  const getFieldWeight = ({ formatIndex, weight }: PlayedList) => (formatIndex === lists[0]!.formatIndex ? weight : 0)
  const totalFieldWeight = sumBy(lists, getFieldWeight)
  const fieldFeatures = sumFeatures(lists.map((list) => getFieldWeight(list) / totalFieldWeight))

  function addOuterProduct(matrix: Float64Array, a: MatchupFeatures, b: MatchupFeatures, scale: number): void {
    for (let row = 0; row < a.indices.length; row++) {
      const offset = a.indices[row]! * featureCount
      const rowScale = scale * a.values[row]!
      for (let column = 0; column < b.indices.length; column++)
        matrix[offset + b.indices[column]!]! += rowScale * b.values[column]!
    }
  }

  function multiplyRow(matrix: Float64Array, offset: number, { indices, values }: MatchupFeatures): number {
    let sum = 0
    for (let entry = 0; entry < indices.length; entry++) sum += matrix[offset + indices[entry]!]! * values[entry]!
    return sum
  }

  /** Returns the posterior mean for the dual weights of the observations, and their sums by list. */
  function createEffect(dualWeights: Vector, listWeights: Vector): MatchupEffect {
    const effects = new Float64Array(featureCount ** 2)
    for (const [index, { a, b }] of observations.entries()) {
      addOuterProduct(effects, listFeatures[a]!, listFeatures[b]!, dualWeights[index]!)
    }
    // Subtracting the field's features from every list would make them dense. This has the same result.
    addOuterProduct(effects, sumFeatures(listWeights), fieldFeatures, -1)
    for (let row = 0; row < featureCount; row++) {
      for (let column = 0; column <= row; column++) {
        const effect =
          EFFECT_DEVIATION ** 2 * (effects[row * featureCount + column]! - effects[column * featureCount + row]!)
        effects[row * featureCount + column] = effect
        effects[column * featureCount + row] = -effect
      }
    }
    const fieldEffects = Float64Array.from({ length: featureCount }, (_, row) =>
      multiplyRow(effects, row * featureCount, fieldFeatures),
    )

    return (a, b) => {
      let sum = multiplyRow(fieldEffects, 0, b) - multiplyRow(fieldEffects, 0, a)
      for (let row = 0; row < a.indices.length; row++)
        sum += a.values[row]! * multiplyRow(effects, a.indices[row]! * featureCount, b)
      return sum
    }
  }

  return { getFeatures, listFeatures, createEffect }
}
