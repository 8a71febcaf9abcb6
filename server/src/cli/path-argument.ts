import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

export const DEFAULT_CONTENT_DIRECTORY = fileURLToPath(new URL('../../content', import.meta.url));
export const DEFAULT_SOURCES_FILE = fileURLToPath(new URL('../../sources.yaml', import.meta.url));

/** npm runs scripts in the package directory; INIT_CWD is where the user typed the command. */
export function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

/** Resolves a command's only positional argument. */
export function resolveOptionalPath(
  [path, ...extraArguments]: string[],
  defaultPath: string,
): string {
  if (extraArguments.length > 0)
    throw new Error('Expected one path. Put a path with spaces in quotes.');
  return path ? resolveArgumentPath(path) : defaultPath;
}
