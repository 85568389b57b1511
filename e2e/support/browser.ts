import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
];

function usualPlaces(): string[] {
  const { PATH = '', PROGRAMFILES, LOCALAPPDATA } = process.env;
  return [
    ...COMMANDS.flatMap(command =>
      PATH.split(delimiter)
        .filter(Boolean)
        .map(folder => join(folder, command)),
    ),
    '/opt/google/chrome/chrome',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    ...[PROGRAMFILES, process.env['PROGRAMFILES(X86)'], LOCALAPPDATA].flatMap(folder =>
      folder ? [join(folder, 'Google/Chrome/Application/chrome.exe')] : [],
    ),
  ];
}

/** An installed Chromium or Chrome. Undefined leaves the choice to Playwright's own download. */
export function findBrowser(): string | undefined {
  return process.env.CHROME_PATH || usualPlaces().find(path => existsSync(path));
}
