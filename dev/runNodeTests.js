// Node 20's test runner takes no patterns, and Windows' shell expands none.
import { spawnSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { globSync } from 'tinyglobby';

const files = globSync(['{packages,dev,bench}/**/*.test.js'], {
  ignore: ['**/node_modules/**', 'packages/app/test/phone/**']
});

process.exitCode = spawnSync(
  process.execPath,
  [
    '--test',
    '--test-reporter=spec',
    `--test-concurrency=${availableParallelism()}`,
    ...files
  ],
  { stdio: 'inherit' }
).status;
