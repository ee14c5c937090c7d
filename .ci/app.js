import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { globSync } from 'tinyglobby';

export const ROOT = join(import.meta.dirname, '..');
export const APP = join(ROOT, 'packages/app');
export const PLATFORMS = ['android', 'ios'];

export const readText = (...path) => readFileSync(join(...path), 'utf8');

/** The texts of the files that match. To find none is an error. */
export const readAll = (cwd, pattern, ignore = []) => {
  const files = globSync(pattern, { cwd, ignore });
  if (!files.length) throw new Error(`Nothing in ${cwd} matches ${pattern}`);
  return files.map(file => readText(cwd, file));
};

/** The first group of each match, sorted, without repeats. */
export const namesIn = (text, pattern) =>
  [...new Set(Array.from(text.matchAll(pattern), ([, name]) => name))].sort();

export const scratchFolder = () => {
  const folder = mkdtempSync(join(tmpdir(), 'fullquiet-'));
  process.on('exit', () => rmSync(folder, { recursive: true }));
  return folder;
};

/**
 * Runs one of Expo's commands in a network namespace that has only loopback: no
 * setting stops it from reaching for the network.
 */
export const runOffline = (command, cwd = APP) =>
  execFileSync(
    'unshare',
    ['-rn', 'sh', '-c', 'ip link set lo up && exec "$@"', 'sh', ...command],
    {
      cwd,
      encoding: 'utf8',
      env: {
        ...process.env,
        PATH: join(ROOT, 'node_modules/.bin') + delimiter + process.env.PATH,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1'
      }
    }
  );
