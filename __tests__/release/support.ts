import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const ROOT = join(__dirname, '..', '..');

export const readText = (...path) => readFileSync(join(...path), 'utf8');

export function runExpo(args, env = {}) {
  execFileSync('npm', ['run', '-s', 'expo', '--', ...args], {
    cwd: ROOT,
    env: { ...process.env, NODE_ENV: 'production', ...env },
    stdio: 'pipe',
  });
}

/** The files of one platform's export, and every source that its maps list. */
export function exported(dist, platform) {
  const folder = join(dist, '_expo', 'static', 'js', platform);
  const files = readdirSync(folder);
  const sources = files
    .filter((file) => file.endsWith('.map'))
    .flatMap((map) => JSON.parse(readText(folder, map)).sources);
  return { files, sources, ownSources: sources.filter((source) => !source.includes('node_modules')) };
}

export const DEVELOPMENT_ONLY = /(^|\/)(dev|e2e|bench|__tests__|server)\/|\.test\./;

/** Each `uses-permission` of an Android manifest, by its short name, with the rest of its attributes. */
export function permissionsIn(manifest) {
  const declared = manifest.matchAll(
    /<uses-permission android:name="android\.permission\.([\w.]+)"([^>]*)\/>/g,
  );
  return Object.fromEntries(
    [...declared].filter(([, , rest]) => !rest.includes('"remove"')).map(([, name, rest]) => [name, rest]),
  );
}
