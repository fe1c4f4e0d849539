import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;

type Platform = (typeof PLATFORMS)[number];

interface ReleaseBundle {
  bundlePath: string;
  /** The bundled modules, relative to the project root and with forward slashes. */
  sourcePaths: string[];
}

/** Runs Metro with the options of a native release build, writing to build/<platform>/. */
export function buildReleaseBundle(platform: Platform): ReleaseBundle {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.js');
  const sourceMapPath = `${bundlePath}.map`;
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  execFileSync(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return {
    bundlePath,
    sourcePaths: sourceMap.sources.map(source =>
      path.relative('.', source).replaceAll(path.sep, '/'),
    ),
  };
}

export function findDevelopmentSources(sourcePaths: string[]): string[] {
  return sourcePaths.filter(sourcePath =>
    /^(bench|dev|test|scripts)\//.test(sourcePath),
  );
}
