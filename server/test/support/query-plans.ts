import { CompiledQuery, type QueryId, type RootOperationNode } from 'kysely';
import type { Context } from '../../src/context';

/** SQLite chooses another index for a long list than for a short one. */
const LONG_LIST = `in (${Array(200).fill('?').join()})`;

/** Notes the statements that a server on SQLite runs. Returns how to get each step of their plans. */
export function watchStatements(context: Context) {
  const { db } = context;
  const built = new WeakMap<QueryId, RootOperationNode>();
  const run = new Set<string>();
  context.db = db.withPlugin({
    transformQuery: ({ node, queryId }) => (built.set(queryId, node), node),
    async transformResult({ result, queryId }) {
      const { sql } = db.getExecutor().compileQuery(built.get(queryId)!, queryId);
      run.add(sql.replace(/in \(\?(, \?)*\)/g, LONG_LIST));
      return result;
    },
  });

  return async () => {
    const steps: { step: string; statement: string }[] = [];
    for (const sql of run) {
      const blanks = Array(sql.split('?').length - 1).fill(null);
      const plan = CompiledQuery.raw(`explain query plan ${sql}`, blanks);
      const statement = sql.replaceAll(LONG_LIST, 'in (…)');
      const { rows } = await db.executeQuery<{ detail: string }>(plan);
      steps.push(...rows.map(row => ({ step: row.detail, statement })));
    }
    return steps;
  };
}
