import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';
import { writeServiceWorker } from '../scripts/writeServiceWorker';

const ROOT = join(__dirname, '..');

/** Exports the web build of the production entry or of the dev entry, and gives its folder. */
export async function exportWeb(entry: 'production' | 'dev'): Promise<string> {
  const project = entry === 'dev' ? join(ROOT, 'dev') : ROOT;
  const folder = join(project, '.cache', 'web');
  const expo = [`--env-file=${join(ROOT, 'expo.env')}`, require.resolve('expo/bin/cli')];
  await promisify(execFile)(process.execPath, [
    ...expo,
    'export',
    '--platform',
    'web',
    '--output-dir',
    relative(project, folder),
    project,
  ]);
  if (entry === 'production') await writeServiceWorker(folder);
  return folder;
}

export async function serveFolder(folder: string, port: number): Promise<Server> {
  const server = createServer(sirv(folder, { single: true, etag: true })).listen(port, 'localhost');
  await once(server, 'listening');
  return server;
}
