// Exports the iOS and Android release bundles, and checks what they contain.
import { execSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';

const MAX_BYTECODE_BYTES = 7_000_000;
/** Five text fonts and one icon font. */
const EXPECTED_FONT_COUNT = 6;
const DEVELOPMENT_MODULE = /^\/?(dev|testing|e2e|bench)\//;

const EXAMPLE_RELEASE_ENVIRONMENT = {
  APP_VARIANT: '',
  EXPO_OFFLINE: '1',
  EXPO_PUBLIC_API_URL: 'https://api.example.org',
  GOOGLE_MAPS_IOS_KEY: 'example',
  GOOGLE_MAPS_ANDROID_KEY: 'example',
};

type PlatformMetadata = { bundle: string; assets: { ext: string }[] };

function readJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function findProblems(
  outputDirectory: string,
  platform: string,
  { bundle, assets }: PlatformMetadata,
): string[] {
  const bundlePath = join(outputDirectory, bundle);
  const byteCount = statSync(bundlePath).size;
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  const fontCount = assets.filter((asset) => asset.ext === 'ttf').length;
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${sources.length} modules, ${fontCount} fonts`,
  );

  return [
    ...(sources.includes('/src/app.tsx') ? [] : ['the source map does not list /src/app.tsx']),
    ...sources
      .filter((source) => DEVELOPMENT_MODULE.test(source))
      .map((source) => `contains ${source}`),
    ...(byteCount > MAX_BYTECODE_BYTES
      ? [`has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}`]
      : []),
    ...(fontCount === EXPECTED_FONT_COUNT
      ? []
      : [`has ${fontCount} fonts; expected ${EXPECTED_FONT_COUNT}`]),
  ].map((problem) => `${platform}: ${problem}`);
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'spreeline-export-'));
try {
  execSync(
    `expo export --platform ios --platform android --source-maps --max-workers ${availableParallelism()} --output-dir "${outputDirectory}"`,
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, ...EXAMPLE_RELEASE_ENVIRONMENT },
    },
  );
  const { fileMetadata } = readJson<{ fileMetadata: Record<string, PlatformMetadata> }>(
    join(outputDirectory, 'metadata.json'),
  );
  const problems = Object.entries(fileMetadata).flatMap(([platform, metadata]) =>
    findProblems(outputDirectory, platform, metadata),
  );
  problems.forEach((problem) => console.error(problem));
  process.exitCode = problems.length > 0 ? 1 : 0;
} finally {
  rmSync(outputDirectory, { recursive: true });
}
