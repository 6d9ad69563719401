import { createScratchDatabase } from '../sync/scratchDatabase';
import { chromiumLaunchOptions } from './chromium';

async function main(): Promise<void> {
  chromiumLaunchOptions();
  await (await createScratchDatabase()).drop();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
