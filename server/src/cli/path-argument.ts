import { fileURLToPath } from 'node:url';

import { resolveArgumentPath } from './run-command.ts';

export const DEFAULT_CONTENT_DIRECTORY = fileURLToPath(new URL('../../content', import.meta.url));
export const DEFAULT_SOURCES_FILE = fileURLToPath(new URL('../../sources.yaml', import.meta.url));

/** Resolves a command's only positional argument. */
export function resolveOptionalPath(
  [path, ...extraArguments]: string[],
  defaultPath: string,
): string {
  if (extraArguments.length > 0)
    throw new Error('Expected one path. Put a path with spaces in quotes.');
  return path ? resolveArgumentPath(path) : defaultPath;
}
