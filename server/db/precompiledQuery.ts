import {
  sql,
  type Compilable,
  type CompiledQuery,
  type RawBuilder,
} from 'kysely';

import type { Database } from './database';

/** Returns the SQL parameter that takes the value of `name` in each run. */
export type BindParameter<Values> = <Name extends keyof Values>(
  name: Name,
) => RawBuilder<Values[Name]>;

export type PrecompiledQuery<Values, Row> = (
  db: Database,
  values: Values,
) => Promise<Row[]>;

class Placeholder {
  constructor(readonly name: PropertyKey) {}
}

function isSamePlaceholder(first: unknown, second: unknown): boolean {
  return (
    first instanceof Placeholder &&
    second instanceof Placeholder &&
    first.name === second.name
  );
}

/** Kysely numbers each use of a value apart. This gives all the uses of a placeholder one number. */
function mergePlaceholders<Row>(query: CompiledQuery<Row>): CompiledQuery<Row> {
  const parameters: unknown[] = [];
  const text = query.sql.replace(/\$(\d+)/g, (_, number) => {
    const parameter = query.parameters[Number(number) - 1];
    const index = parameters.findIndex(other =>
      isSamePlaceholder(other, parameter),
    );
    if (index >= 0) {
      return `$${index + 1}`;
    }
    parameters.push(parameter);
    return `$${parameters.length}`;
  });
  return { ...query, sql: text, parameters };
}

/**
 * Builds and compiles a query on its first run only. For the hottest queries,
 * where that takes about as long as PostgreSQL takes to run them.
 */
export function precompileQuery<Values, Row>(
  buildQuery: (db: Database, bind: BindParameter<Values>) => Compilable<Row>,
): PrecompiledQuery<Values, Row> {
  let query: CompiledQuery<Row> | undefined;
  return async (db, values) => {
    query ??= mergePlaceholders(
      buildQuery(db, name => sql`${new Placeholder(name)}`).compile(),
    );
    const parameters = query.parameters.map(parameter =>
      parameter instanceof Placeholder
        ? values[parameter.name as keyof Values]
        : parameter,
    );
    const { rows } = await db.executeQuery<Row>({ ...query, parameters });
    return rows;
  };
}
