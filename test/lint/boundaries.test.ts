import { readdirSync } from 'node:fs';
import path from 'node:path';
import { ESLint } from 'eslint';
import typescript from 'typescript-eslint';
import { beforeAll, describe, expect, test } from 'vitest';
import { ROOT } from '@/dev/launcher/paths';

// The probes are not on disk, so the type checker cannot know them.
const eslint = new ESLint({ cwd: ROOT, overrideConfig: typescript.configs.disableTypeChecked });

async function brokenRules(filePath: string, code: string) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return [...new Set(messages.map(({ ruleId, message }) => ruleId ?? message))];
}

function someModuleIn(folder: string) {
  const files = readdirSync(path.join(ROOT, folder), { recursive: true, encoding: 'utf8' });
  const file = files.find((name) => /^[\w/]+\.tsx?$/.test(name) && !name.includes('node_modules'));
  return `${folder}/${file.replace(/\.tsx?$/, '')}`;
}

beforeAll(() => eslint.calculateConfigForFile('index.ts'), 120_000);

describe('layers', () => {
  test.each([
    ['domain', 'data'],
    ['domain', 'presentation'],
    ['domain', 'functions'],
    ['data', 'presentation'],
    ['presentation', 'data'],
    ['app', 'data'],
    ['functions', 'data'],
    ['operator', 'functions'],
    ...['app', 'domain', 'data', 'presentation', 'functions', 'operator'].map((l) => [l, 'dev']),
  ])('%s cannot import %s, however the import is written', async (layer, other) => {
    const target = someModuleIn(other);
    for (const code of [
      `import '@/${target}';`,
      `export { anything } from '../${target}';`,
      `void import('@/${target}');`,
    ]) {
      expect(await brokenRules(`${layer}/probe.ts`, code)).toEqual(['import/no-restricted-paths']);
    }
  });

  test('the production entry cannot import dev', async () => {
    const rules = await brokenRules('index.ts', `import './dev/emulators';`);
    expect(rules).toEqual(['import/no-restricted-paths']);
  });

  test.each([
    ['data', 'domain'],
    ['presentation', 'domain'],
    ['functions', 'domain'],
    ['operator', 'domain'],
    ['app', 'presentation'],
    ['test', 'dev'],
    ['bench', 'dev'],
  ])('%s can import %s', async (layer, other) => {
    const code = `import '@/${someModuleIn(other)}';`;
    expect(await brokenRules(`${layer}/probe.ts`, code)).toEqual([]);
  });

  test.each([
    ['domain', 'react'],
    ['domain', 'react-native'],
    ['domain', 'expo-router'],
    ['domain', 'firebase/firestore'],
    ['presentation', 'firebase/auth'],
    ['data', 'firebase-admin/firestore'],
    ['functions', 'react'],
  ])('%s cannot import the package %s', async (layer, name) => {
    const rules = await brokenRules(`${layer}/probe.ts`, `import '${name}';`);
    expect(rules).toEqual(['no-restricted-imports']);
  });
});

describe('habits', () => {
  test.each([
    ['export const list = new Intl.ListFormat();', 'domain', 'functions'],
    ['export const sorted = [2, 1].toSorted();', 'presentation', 'operator'],
    ['export const os = Platform.OS;', 'presentation', 'data'],
    ['export const style = { fontSize: 14 };', 'presentation', 'presentation/constants'],
    ['export function one() { return 1; }', 'domain', 'test'],
  ])('`%s` is refused in %s and allowed in %s', async (code, refusedIn, allowedIn) => {
    expect(await brokenRules(`${refusedIn}/probe.ts`, code)).toHaveLength(1);
    expect(await brokenRules(`${allowedIn}/probe.ts`, code)).toEqual([]);
  });
});
