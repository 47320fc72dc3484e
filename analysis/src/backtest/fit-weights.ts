import { mapValues, sortBy } from 'es-toolkit'
import type { EvidenceKind } from '../estimator/evidence-model.ts'
import { getMeanVector } from '../estimator/linear-algebra.ts'
import { getStyleEdge, listStyleTerms, STYLE_TERM_COUNT } from '../estimator/style.ts'
import type { EstimatorWeights } from '../estimator/weights.ts'
import { listMatchTimes } from '../evidence/index.ts'
import type { NamedFormat } from './cases.ts'
import { fitBlend } from './fit-blend.ts'
import { createNormalEquations, solveRidge, type NormalEquations } from './ridge.ts'
import { createTrainingSets, type Simulation, type TrainingSet } from './training-set.ts'

/** The first style term, Weakness, is known to matter. Each of the others is a guess. */
const STYLE_PENALTIES = { weakness: 0.01, other: 0.6 }

const RULE_TERMS = ['style', 'singlePokemon']
const RESULT_TERMS = ['matchup', 'variantShare', 'rarePokemon', 'rareTrainers', 'missingStaples']
const TERMS_BY_KIND: Record<EvidenceKind, string[]> = {
  none: RULE_TERMS,
  totals: [...RULE_TERMS, ...RESULT_TERMS],
  matches: [...RULE_TERMS, ...RESULT_TERMS, 'strength', 'twinShare'],
}

export interface TrainingFormat {
  name: string
  sets: TrainingSet[]
  meanStyle: number[]
  styleEquations: NormalEquations
}

/** Plays the games of the fit, and computes everything that depends on no fitted weight. */
export async function prepareTraining(
  simulation: Simulation,
  formats: readonly NamedFormat[],
): Promise<TrainingFormat[]> {
  const chronological = sortBy(formats, [({ results }) => listMatchTimes(results)[0] ?? Infinity])
  const trainingFormats: TrainingFormat[] = []
  for (const [index, { name, results }] of chronological.entries()) {
    const sets = await createTrainingSets(simulation, results, chronological[index - 1]?.results)
    const { rows } = sets[0]!
    if (rows.length === 0) continue
    const meanStyle = getMeanVector(
      rows.flatMap(({ a, b, weight }) => [a, b].map(({ style }) => ({ vector: style, weight }))),
    )
    const styleRows = rows.map(({ a, b, realEdge, weight }) => ({
      inputs: listStyleTerms(a.style, b.style, meanStyle),
      target: realEdge,
      weight,
    }))
    trainingFormats.push({ name, sets, meanStyle, styleEquations: createNormalEquations(styleRows, STYLE_TERM_COUNT) })
  }
  return trainingFormats
}

function fitStyle(formats: readonly TrainingFormat[]): Omit<EstimatorWeights, 'blends'> {
  return {
    meanStyle: getMeanVector(formats.map(({ meanStyle }) => ({ vector: meanStyle, weight: 1 }))),
    style: solveRidge(
      formats.map(({ styleEquations }) => styleEquations),
      (termIndex) => (termIndex === 0 ? STYLE_PENALTIES.weakness : STYLE_PENALTIES.other),
    ),
  }
}

export function fitWeights(formats: readonly TrainingFormat[]): EstimatorWeights {
  // The blend must see the style term as it performs on an unseen format.
  const sets = formats.flatMap((format) => {
    const { style, meanStyle } = fitStyle(formats.filter((other) => other !== format))
    return format.sets.map(({ model, rows }) => ({
      kind: model.kind,
      rows: rows.map((row) => {
        const styleEdge = getStyleEdge(style, row.a.style, row.b.style, model.meanStyle ?? meanStyle)
        return { ...row, terms: { ...row.terms, style: styleEdge } }
      }),
    }))
  })
  const listRows = (kind: EvidenceKind) => sets.flatMap((set) => (set.kind === kind ? set.rows : []))
  return { ...fitStyle(formats), blends: mapValues(TERMS_BY_KIND, (names, kind) => fitBlend(listRows(kind), names)) }
}
