import { camelCase, memoize, zipObject } from 'es-toolkit'
import { CamelCasePlugin, type PluginTransformResultArgs } from 'kysely'
import type pg from 'pg'

const getPropertyName = memoize(camelCase)

/** Converts a query's identifiers to snake case, and leaves its result to `mapResultRows`. */
export class SnakeCaseQueryPlugin extends CamelCasePlugin {
  override async transformResult({ result }: PluginTransformResultArgs) {
    return result
  }
}

/**
 * Builds each row once, with camel-case keys. pg's row objects and Kysely's copies of them cost about twice as much.
 * The defaults apply to a script of several statements, whose result has no rows of its own.
 */
export function mapResultRows({ command, rowCount, fields = [], rows = [] }: pg.QueryArrayResult) {
  const propertyNames = fields.map(({ name }) => getPropertyName(name))
  return { command, rowCount, rows: rows.map((values) => zipObject(propertyNames, values)) }
}
