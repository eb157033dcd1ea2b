import { expect, test } from 'vitest';

import { runProcess } from '../../../server/media/subprocess';

test('a process is killed at its time limit', async () => {
  const execution = runProcess(
    process.execPath,
    ['-e', 'setInterval(() => {}, 1000)'],
    { timeoutMs: 50, niceness: 0 },
  );
  await expect(execution).rejects.toMatchObject({ signal: 'SIGKILL' });
});

test('a process runs at the requested niceness', async () => {
  const script = 'setTimeout(() => console.log(os.getPriority()), 100)';
  const { stdout } = await runProcess(process.execPath, ['-e', script], {
    timeoutMs: 50_000,
    niceness: 10,
  });
  expect(Number(stdout)).toBeGreaterThanOrEqual(10);
});
