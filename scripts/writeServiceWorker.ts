import { join } from 'node:path';
import { generateSW } from 'workbox-build';

const MAX_FILE_BYTES = 20 * 2 ** 20;

/** Adds `sw.js` to a web export. It stores the export's own files, and leaves every other request alone. */
export async function writeServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: folder,
    // The phones' assets share the folder, and have no extension.
    globPatterns: [
      '{index.html,manifest.json,favicon.ico}',
      '{icons,assets}/**/*.*',
      '_expo/static/{js/web,css}/*.{js,css}',
    ],
    // By default Workbox skips node_modules, under which Expo files the fonts and SQLite.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
    navigateFallback: '/index.html',
    clientsClaim: true,
    // A new release waits until every window of the old one has closed, so none changes in mid-ride.
    skipWaiting: false,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
    swDest: join(folder, 'sw.js'),
  });
  if (warnings.length > 0) throw new Error(`The app would not work offline:\n${warnings.join('\n')}`);
}

if (require.main === module) void writeServiceWorker(process.argv[2]);
