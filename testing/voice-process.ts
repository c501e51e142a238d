import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import type { ServerProcess } from './server-process';

/** The id of the server's voice process, which is its only child; 0 between two of them. */
export function voicePid({ child: { pid } }: ServerProcess) {
  // A bare Linux container has no pgrep, and other systems have no /proc.
  return Number(
    process.platform === 'linux'
      ? readFileSync(`/proc/${pid}/task/${pid}/children`, 'utf8')
      : execFileSync('sh', ['-c', `pgrep -P ${pid} || true`], { encoding: 'utf8' }),
  );
}

export function signalVoiceProcess(server: ServerProcess, signal: NodeJS.Signals) {
  const pid = voicePid(server);
  if (!pid) throw new Error('The server has no voice process');
  process.kill(pid, signal);
}
