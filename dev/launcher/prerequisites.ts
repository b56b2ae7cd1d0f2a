import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const PREREQUISITES = [
  {
    command: 'firebase',
    args: ['--version'],
    advice:
      'The Firebase CLI is not on PATH. Install it: npm install --global firebase-tools@14.27',
  },
  {
    command: 'java',
    args: ['-version'],
    advice: 'Java is not on PATH. Install version 17 or later: the Firestore emulator runs on it.',
  },
];

export async function requirePrerequisites(env: Record<string, string>): Promise<void> {
  const options = { env: { ...process.env, ...env }, cwd: env.TMPDIR };
  const problems = await Promise.all(
    PREREQUISITES.map(({ command, args, advice }) =>
      promisify(execFile)(command, args, options).then(
        () => [],
        () => [advice],
      ),
    ),
  );
  if (problems.flat().length > 0) throw new Error(problems.flat().join('\n'));
}
