import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const { env } = process;

const COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'microsoft-edge',
  'chrome.exe',
  'msedge.exe'
];

const INSTALLED = [
  ...['Chromium', 'Google Chrome', 'Microsoft Edge'].map(
    name => `/Applications/${name}.app/Contents/MacOS/${name}`
  ),
  ...[env.PROGRAMFILES, env['PROGRAMFILES(X86)'], env.LOCALAPPDATA]
    .filter(Boolean)
    .flatMap(folder => [
      join(folder, 'Google/Chrome/Application/chrome.exe'),
      join(folder, 'Microsoft/Edge/Application/msedge.exe')
    ])
];

const findBrowser = () => {
  const onPath = COMMANDS.flatMap(command =>
    env.PATH.split(delimiter).map(folder => join(folder, command))
  );
  const found = (
    env.CHROMIUM ? [env.CHROMIUM] : [...onPath, ...INSTALLED]
  ).find(existsSync);
  if (found) return found;
  console.error(
    'No browser found: install Chromium, Chrome or Edge, or set CHROMIUM to its path.'
  );
  process.exit(1);
};

/** Playwright's launch options for the system's browser, kept on loopback. */
export const launchOptions = (...args) => ({
  executablePath: findBrowser(),
  args: [
    '--disable-background-networking',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ...args
  ]
});
