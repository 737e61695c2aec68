import { readFileSync } from 'node:fs';

/** Leaves out empty lines. */
export function readLines(path: string): string[] {
  return readFileSync(path, 'utf8')
    .split('\n')
    .filter((line) => line !== '');
}
