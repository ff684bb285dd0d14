// The everyday check: types for the whole source, and the rest for what differs from the last commit.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';

const git = (...args: string[]): string[] =>
  execFileSync('git', args, { encoding: 'utf8' }).split('\n').filter(Boolean);

async function passes(...command: string[]): Promise<boolean> {
  const shell = process.platform === 'win32';
  const [code] = await once(spawn('npx', command, { stdio: 'inherit', shell }), 'exit');
  return code === 0;
}

const changed = [
  ...git('diff', '--name-only', '--diff-filter=d', 'HEAD'),
  ...git('ls-files', '--others', '--exclude-standard'),
];
const code = changed.filter((file) => /\.[jt]sx?$/.test(file));

const checks = [
  passes('tsc', '--incremental', '--tsBuildInfoFile', '.build/types.json'),
  changed.length === 0 || passes('prettier', '--check', '--ignore-unknown', ...changed),
  code.length === 0 || passes('eslint', '--max-warnings=0', ...code),
  code.length === 0 ||
    passes('jest', '--onlyChanged', '--selectProjects=ios', '--testPathIgnorePatterns=tsx$'),
];
void Promise.all(checks).then((results) => process.exit(results.every(Boolean) ? 0 : 1));
