import { build } from 'esbuild';
import { expect, test } from 'vitest';

const ENTRY_POINT = 'presentation/discover/DiscoverScreen.tsx';
const DEFERRED_MODULES = /reanimated|gesture-handler|bottom-sheet|slider|firestore|\/Sheet\.tsx/;

async function getStaticImports(entryPoint) {
  const { metafile } = await build({
    entryPoints: [entryPoint],
    bundle: true,
    write: false,
    metafile: true,
    packages: 'external',
    loader: { '.png': 'empty', '.svg': 'empty' },
    resolveExtensions: ['.web.tsx', '.web.ts', '.tsx', '.ts'],
  });
  const modulePaths = new Set([entryPoint]);
  for (const modulePath of modulePaths) {
    for (const { kind, path } of metafile.inputs[modulePath]?.imports ?? []) {
      if (kind !== 'dynamic-import') modulePaths.add(path);
    }
  }
  return [...modulePaths];
}

test('Discover statically imports nothing that the first load defers', async () => {
  const modulePaths = await getStaticImports(ENTRY_POINT);
  expect(modulePaths).toContain('@shopify/flash-list');
  expect(modulePaths.filter((path) => DEFERRED_MODULES.test(path))).toEqual([]);
});
