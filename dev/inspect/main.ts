import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { explain } from '../../src/i18n/explain';
import { Refusal } from '../../src/utils/refusal';
import type { Inspector } from './inspector';

const KINDS = ['route', 'ride', 'workout', 'trace', 'packets', 'plan'];
const USAGE = `Usage: npm run -s inspect -- ${KINDS.join('|')} FILE [--ftp W] [--pressure FILE] [--no-auto-pause]`;

// npm runs scripts from the project's root, not from where the command was typed.
const asTyped = (path: string): string => resolve(process.env.INIT_CWD ?? '.', path);

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      ftp: { type: 'string', default: '250' },
      pressure: { type: 'string' },
      'no-auto-pause': { type: 'boolean' },
    },
  });
  const [kind, path] = positionals;
  const ftpW = Number(values.ftp);
  if (!KINDS.includes(kind) || !path || !(ftpW > 0)) throw new Error(USAGE);
  const { inspect } = (await import(`./${kind}`)) as { inspect: Inspector };
  const options = {
    ftpW,
    pressurePath: values.pressure && asTyped(values.pressure),
    autoPause: !values['no-auto-pause'],
  };
  console.log(JSON.stringify(await inspect(asTyped(path), options), null, 2));
}

main().catch((error: Error) => {
  console.error(error instanceof Refusal ? explain(error) : error.message);
  process.exitCode = 1;
});
