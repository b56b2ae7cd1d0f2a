import { mkdtemp, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import { afterAll, expect, it } from 'vitest';
import { PROJECT_ID } from '@/dev/emulators';
import { signedOutClient, signUp } from '@/dev/testClient';
import { connectOperator } from '@/operator/connectOperator';
import { sendImport } from '@/operator/sendImport';
import { operatorTarget } from '@/operator/target';

// These reach the catalogue that all tests share, so every one is a dry run.
const SERVICES = 'id,name,homeUrl\nnew-service,New,https://new.example\n';
const directory = await mkdtemp(join(tmpdir(), 'houselights-import-'));
afterAll(() => rm(directory, { recursive: true }));

function runDryImport(name: string) {
  const command = ['operator/main.ts', 'import', 'services', name, '--dry-run'];
  return execa('tsx', command, { preferLocal: true, reject: false, env: { INIT_CWD: directory } });
}

it('lets only the operator import', async () => {
  const send = (functions) =>
    sendImport(functions, 'services', Buffer.from(SERVICES), { dryRun: true });
  await expect(send(signedOutClient().functions)).rejects.toThrow('Sign in first');
  await expect(send((await signUp()).functions)).rejects.toThrow('needs the operator role');
});

it('passes the function’s progress on to the caller', async () => {
  const progress: unknown[] = [];
  await sendImport(
    await connectOperator(operatorTarget(PROJECT_ID)),
    'services',
    Buffer.from(SERVICES),
    {
      dryRun: true,
      onProgress: (step) => progress.push(step),
    },
  );
  expect(progress.at(-1)).toEqual({ stage: 'Checking lines', done: 2, total: 2 });
});

it('ends with the counts', async () => {
  await writeFile(join(directory, 'valid.csv'), SERVICES);
  expect(await runDryImport('valid.csv')).toMatchObject({
    exitCode: 0,
    stdout: 'Dry run: nothing was changed. The file has 1 row: 1 added, 0 changed, 0 removed.',
  });
});

it('fails on a bad row, naming its line and cause', async () => {
  await writeFile(join(directory, 'bad.csv'), `${SERVICES}evil,Evil,javascript:alert(1)\n`);
  const { exitCode, stdout } = await runDryImport('bad.csv');
  expect(stdout).toContain('Line 3: homeUrl "javascript:alert(1)" is not an https link');
  expect(exitCode).toBe(1);
});

it('prints a refusal as the function worded it', async () => {
  await writeFile(join(directory, 'empty.csv'), '');
  expect((await runDryImport('empty.csv')).stderr).toMatch(/\nThe file is empty\.$/);
});

it('refuses a file past the stated size without sending it', async () => {
  await writeFile(join(directory, 'huge.csv'), SERVICES);
  await truncate(join(directory, 'huge.csv'), 200_000_001);
  expect(await runDryImport('huge.csv')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('over the limit of 200 MB'),
  });
});
