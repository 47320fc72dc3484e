import { sql, type CompiledQuery } from 'kysely'
import type { Database } from './schema.ts'

interface CompilableQuery<Row> {
  compile(db: Database): CompiledQuery<Row>
}

class Placeholder {
  constructor(readonly name: PropertyKey) {}
}

const PLACEHOLDERS = new Proxy({}, { get: (_target, name) => new Placeholder(name) })

/** The subquery hides `value` from the planner, which would otherwise plan the statement again for every request. */
export function bindValue(value: unknown, type = 'text[]') {
  return sql`(SELECT ${value}::${sql.raw(type)})`
}

export function isAnyUuid(column: string, uuids: readonly string[]) {
  return sql<boolean>`${sql.ref(column)} = ANY (${bindValue(uuids, 'uuid[]')}::uuid[])`
}

/**
 * Builds and compiles a frequent query once instead of for every request. `buildQuery` receives placeholders, so it
 * may bind its `parameters` but not inspect them.
 */
export function defineQuery<Parameters extends object, Row>(
  buildQuery: (db: Database, parameters: Parameters) => CompilableQuery<Row>,
): (db: Database, parameters: Parameters) => Promise<Row[]> {
  let template: CompiledQuery<Row> | undefined
  return async (db, values) => {
    template ??= buildQuery(db, PLACEHOLDERS as Parameters).compile(db)
    const parameters = template.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Parameters] : parameter,
    )
    const { rows } = await db.executeQuery<Row>({ ...template, parameters })
    return rows
  }
}
