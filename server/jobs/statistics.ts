import { sql } from 'kysely';

import type { Database } from '../db/database';

interface JobCount {
  task: string;
  state: 'running' | 'failed' | 'due' | 'scheduled';
  count: number;
}

export async function countJobs(db: Database): Promise<JobCount[]> {
  const { rows } = await sql<JobCount>`
    select task_identifier as task,
      case
        when locked_at is not null then 'running'
        when attempts >= max_attempts then 'failed'
        when run_at <= now() then 'due'
        else 'scheduled'
      end as state,
      count(*)::int as count
    from graphile_worker.jobs
    group by task, state
  `.execute(db);
  return rows;
}
