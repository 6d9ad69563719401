import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import type { CorpusCheck } from './expectations';

const FOLDERS = ['routes', 'rides', 'workouts', 'traces', 'packets'];

async function main(): Promise<void> {
  const corpus = resolve(process.env.INIT_CWD ?? '.', process.argv[2] ?? '');
  const present = FOLDERS.filter((folder) => existsSync(join(corpus, folder)));
  if (!process.argv[2] || present.length === 0) {
    throw new Error(`Usage: npm run test:corpus -- DIR, where DIR holds any of: ${FOLDERS.join(', ')}`);
  }
  const counts = { passed: 0, failed: 0 };
  for (const folder of present) {
    const { check } = (await import(`./${folder}`)) as { check: CorpusCheck };
    for (const { name, faults } of await check(join(corpus, folder))) {
      counts[faults.length === 0 ? 'passed' : 'failed']++;
      for (const fault of faults) console.error(`${folder}/${name}: ${fault}`);
    }
  }
  console.log(`corpus: ${counts.passed} passed, ${counts.failed} failed`);
  if (counts.failed > 0) process.exitCode = 1;
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
