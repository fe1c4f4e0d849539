import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';
import { runCommand } from './support/commandLine';
import { findPackagesWithoutNotice, LICENSES_PATH } from './support/licenses';
import {
  buildReleaseBundle,
  findDevelopmentSources,
  PLATFORMS,
} from './support/releaseBundle';

const HERMESC_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  HERMESC_DIRECTORIES[process.platform] ?? 'linux64-bin',
  'hermesc',
);

/** Returns the path of the bytecode file, which is written beside `bundlePath`. */
function compileBytecode(bundlePath: string): string {
  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  execFileSync(HERMESC_PATH, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return bytecodePath;
}

function checkSources(bundlePath: string, sourcePaths: string[]): void {
  const developmentSources = findDevelopmentSources(sourcePaths);
  if (developmentSources.length > 0) {
    throw new Error(
      `${bundlePath} contains development files: ${developmentSources.join(', ')}`,
    );
  }
  const packages = findPackagesWithoutNotice(sourcePaths);
  if (packages.length > 0) {
    throw new Error(
      `${LICENSES_PATH} lacks ${packages.join(', ')}. Run "npm run licenses".`,
    );
  }
}

runCommand(() => {
  for (const platform of PLATFORMS) {
    const { bundlePath, sourcePaths } = buildReleaseBundle(platform);
    checkSources(bundlePath, sourcePaths);
    const bytecodePath = compileBytecode(bundlePath);
    const megabytes = statSync(bytecodePath).size / 1e6;
    console.log(
      `${bytecodePath}: ${sourcePaths.length} modules, ${megabytes.toFixed(2)} MB`,
    );
  }
});
