import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** How tests and benchmarks start the machine's own Chromium. No browser is ever downloaded. */
export function chromiumLaunchOptions(): { executablePath: string; args: string[] } {
  const named = process.env.CHROMIUM_PATH;
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder: string) => PROGRAM_NAMES.map((name) => join(folder, name)));
  const executablePath = (named ? [named] : onPath).find(existsSync);
  if (!executablePath)
    throw new Error('Chromium was not found. Put it on PATH, or name it in CHROMIUM_PATH.');
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
