import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

const ROOT = join(__dirname, '..', '..');

export interface ServerProcess {
  url: string;
  /** All that it has printed. */
  output(): string;
  /** Gives its exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs a server as `npm run server` does, on a free port. It rejects with the output of one that exits. */
export function startServerProcess(
  settings: Record<string, string>,
  entry = 'server/main.ts',
): Promise<ServerProcess> {
  const env = { ...process.env, HOST: '127.0.0.1', PORT: '0', ...settings };
  const child = spawn(process.execPath, ['--import', 'tsx', entry], { cwd: ROOT, env });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  let output = '';

  function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    return exitCode;
  }

  return new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (text: Buffer) => {
        output += text;
        const [, url] = /listening on (\S+)\n/.exec(output) ?? [];
        if (url) resolve({ url, output: () => output, stop });
      });
    }
    exitCode.then((code) => reject(new Error(`Exit ${code}: ${output}`)), reject);
  });
}
