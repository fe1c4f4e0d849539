import { writeFileSync } from 'node:fs';
import { format } from 'prettier';
import { runCommand } from './support/commandLine';
import {
  createLicenseFile,
  LICENSES_PATH,
  listPackageDirectories,
} from './support/licenses';
import { buildReleaseBundle, PLATFORMS } from './support/releaseBundle';

runCommand(async () => {
  const packageDirectories = listPackageDirectories(
    PLATFORMS.flatMap(platform => buildReleaseBundle(platform).sourcePaths),
  );
  const json = JSON.stringify(createLicenseFile(packageDirectories));
  writeFileSync(LICENSES_PATH, await format(json, { parser: 'json' }));
  console.log(`${LICENSES_PATH}: ${packageDirectories.length} packages`);
});
