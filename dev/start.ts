import { spawn } from 'node:child_process';
import { startNeighbours } from './servers';

const port = Number(process.env.PORT ?? 8081);

async function main(): Promise<void> {
  const neighbours = await startNeighbours(port, process.env.DATABASE_URL);
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', '--localhost', '--port', String(port)],
    {
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  console.log(
    [
      `Cobblewatt: http://localhost:${port}`,
      'Watch: press "Show watch" at the top of that page',
      ...neighbours.map(({ description }) => description),
    ].join('\n'),
  );

  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  expo.on('exit', async (code) => {
    await Promise.all(neighbours.map((server) => server.stop()));
    process.exit(code ?? 0);
  });
}

main().catch((error: Error) => {
  console.error(`Cobblewatt could not start: ${error.message}`);
  process.exit(1);
});
