import { execFile, type ExecFileException } from 'node:child_process';
import { getPriority, setPriority } from 'node:os';
import { promisify } from 'node:util';

const execFileAsync = promisify(execFile);

export interface ProcessLimits {
  timeoutMs: number;
  /** From 0, the default priority, to 19, the lowest. */
  niceness: number;
}

/** The program ran to its end and reported a failure, as opposed to being absent or killed. */
export class ProcessExitError extends Error {}

/** Runs `programPath` without a shell, and kills it after `timeoutMs`. */
export async function runProcess(
  programPath: string,
  args: string[],
  { timeoutMs, niceness }: ProcessLimits,
): Promise<{ stdout: string; stderr: string }> {
  const execution = execFileAsync(programPath, args, {
    timeout: timeoutMs,
    killSignal: 'SIGKILL',
  });
  if (execution.child.pid !== undefined) {
    // Only root may give a child a lower niceness than its own.
    setPriority(execution.child.pid, Math.max(niceness, getPriority()));
  }
  try {
    return await execution;
  } catch (error) {
    const { code, message } = error as ExecFileException;
    throw typeof code === 'number' ? new ProcessExitError(message) : error;
  }
}
