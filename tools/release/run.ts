import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');
export const MOBILE = path.join(ROOT, 'mobile');
export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const installed = (file: string) => path.join(ROOT, 'node_modules', file);

/** Runs a program in mobile/ and returns what it printed. A failure throws with its complaint. */
export function run(program: string, ...args: string[]): string {
  return execFileSync(program, args, {
    cwd: MOBILE,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'pipe'],
    maxBuffer: Infinity,
  });
}

export function reactNative(...args: string[]): string {
  return run(process.execPath, installed('react-native/cli.js'), ...args);
}
