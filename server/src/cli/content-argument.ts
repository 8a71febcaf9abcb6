import { fileURLToPath } from 'node:url';

import { resolveArgumentPath } from './run-command.ts';

export const DEFAULT_CONTENT_DIRECTORY = fileURLToPath(new URL('../../content', import.meta.url));

export function resolveContentDirectory([path, ...extraArguments]: string[]): string {
  if (extraArguments.length > 0) {
    throw new Error('Expected one directory. Put a path with spaces in quotes.');
  }
  return path ? resolveArgumentPath(path) : DEFAULT_CONTENT_DIRECTORY;
}
