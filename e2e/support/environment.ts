import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

// The defaults differ from `npm run dev`, so that tests never write to the dev database by accident.
export const { API_PORT = '8090', PREVIEW_PORT = '8092' } = process.env;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

/** Returns CHROMIUM_PATH or a Chromium on PATH. With neither, Playwright uses its own build. */
export function findChromiumPath(): string | undefined {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = CHROMIUM_COMMANDS.flatMap(command =>
    directories.map(directory => path.join(directory, command)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}
