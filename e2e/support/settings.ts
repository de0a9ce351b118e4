import { existsSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const HOST = '127.0.0.1';

export const WEB_PORT = Number(process.env.E2E_PORT ?? 8090);
export const WEB_URL = `http://${HOST}:${WEB_PORT}`;

export const USES_STRESS_CONTENT = process.env.E2E_STRESS === '1';

export function getApiPort(workerIndex: number): number {
  return WEB_PORT + 1 + workerIndex;
}

export function getViewport(): { width: number; height: number } {
  const value = process.env.E2E_VIEWPORT ?? '390x844';
  const match = /^(\d+)x(\d+)$/.exec(value);
  if (!match) throw new Error(`E2E_VIEWPORT must be WIDTHxHEIGHT; received "${value}".`);
  return { width: Number(match[1]), height: Number(match[2]) };
}

export function getScreenshotInsets(): { top: number; bottom: number } {
  const value = process.env.E2E_INSETS ?? '47,34';
  const match = /^(\d+),(\d+)$/.exec(value);
  if (!match) throw new Error(`E2E_INSETS must be TOP,BOTTOM; received "${value}".`);
  return { top: Number(match[1]), bottom: Number(match[2]) };
}

export function getFontScale(): number {
  const value = process.env.E2E_FONT_SCALE ?? '1';
  if (!(Number(value) > 0)) throw new Error(`E2E_FONT_SCALE must exceed 0; received "${value}".`);
  return Number(value);
}

export function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}
