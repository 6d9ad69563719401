import { join } from 'node:path';
import { DEVELOPMENT_ONLY, exported, ROOT } from './support';

describe.each(['web', 'ios', 'android'])('the production bundle for %s', (platform) => {
  const { files, sources, ownSources } = exported(join(ROOT, 'dist'), platform);

  test('holds the real adapters and nothing that is only for development', () => {
    expect(ownSources).toContainEqual(expect.stringContaining('src/adapters/index.ts'));
    expect(ownSources.filter((source) => DEVELOPMENT_ONLY.test(source))).toEqual([]);
    expect(
      sources.filter((source) => /node_modules\/(sql\.js|fastify|pg|@sports-alliance)\//.test(source)),
    ).toEqual([]);
  });

  test('is made for its own platform', () => {
    expect(files.some((file) => file.endsWith('.hbc'))).toBe(platform !== 'web');
    expect(ownSources.some((source) => source.includes('.web.'))).toBe(platform === 'web');
  });
});
