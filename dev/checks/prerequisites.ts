import { chromiumLaunchOptions } from './chromium';

async function main(): Promise<void> {
  chromiumLaunchOptions();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
