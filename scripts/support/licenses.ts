import { readdirSync, readFileSync } from 'node:fs';
import type { LicenseNotice } from '../../src/components/settings/LicenseRow';

export const LICENSES_PATH = 'assets/licenses.json';

interface LicenseFile {
  /** The installed packages that the notices were made from. */
  packageDirectories: string[];
  fonts: LicenseNotice[];
  software: LicenseNotice[];
}

/** Meta publishes these without a license file, under the same notice as React Native. */
const META_PACKAGE_NAME = /^(@react-native\/|metro-)/;

const HTML_ENTITIES: Record<string, string> = {
  '&copy;': '©',
  '&ndash;': '–',
  '&mdash;': '—',
};

/** Unwraps the lines and drops Markdown markup, so that the text reflows on a narrow screen. */
function splitParagraphs(text: string): string[] {
  return text
    .replace(/^\s*[-=]{3,}\s*$|^#+ |`|^_|_$|\\$/gm, '')
    .replace(/&\w+;/g, entity => HTML_ENTITIES[entity] ?? entity)
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

function readAssetNotice(
  fileName: string,
  license: string,
  names: string[],
): LicenseNotice {
  const text = readFileSync(`assets/licenses/${fileName}.txt`, 'utf8');
  return { names, license, paragraphs: splitParagraphs(text) };
}

function listFontNotices(): LicenseNotice[] {
  return [
    readAssetNotice('PlaypenSans', 'OFL-1.1', ['Playpen Sans']),
    readAssetNotice('LXGWWenKai', 'OFL-1.1', ['LXGW WenKai']),
    readAssetNotice('STIXTwoText', 'OFL-1.1', ['STIX Two Text']),
    readAssetNotice('Apache-2.0', 'Apache-2.0', [
      'Material Design Icons (Pictogrammers)',
    ]),
  ];
}

/** Linked through Gradle and CocoaPods, so no source map names them. Review after a React Native upgrade. */
function listNativeNotices(): LicenseNotice[] {
  return [
    readAssetNotice('NativeMIT', 'MIT', [
      'Hermes',
      'Yoga',
      'Fresco',
      'fmt',
      'fast_float',
    ]),
    readAssetNotice('NativeBSD', 'BSD-3-Clause', ['double-conversion', 'glog']),
    readAssetNotice('Apache-2.0', 'Apache-2.0', [
      'Folly',
      'fbjni',
      'SoLoader',
      'AndroidX',
      'Material Components',
      'Kotlin',
      'OkHttp',
      'Okio',
    ]),
  ];
}

function readLicenseText(directory: string, packageName: string): string {
  const fileName = readdirSync(directory).find(name =>
    /^licen[cs]e/i.test(name),
  );
  if (fileName) {
    return readFileSync(`${directory}/${fileName}`, 'utf8');
  }
  if (META_PACKAGE_NAME.test(packageName)) {
    return readFileSync('node_modules/react-native/LICENSE', 'utf8');
  }
  const readme = readFileSync(`${directory}/README.md`, 'utf8');
  const [, licenseSection] = readme.split(/^#+ License\s*$/m);
  if (!licenseSection?.includes('Copyright')) {
    throw new Error(`No license text found in ${directory}.`);
  }
  return licenseSection;
}

/** Packages with the same text share one notice. */
function listPackageNotices(packageDirectories: string[]): LicenseNotice[] {
  const noticesByText = new Map<string, LicenseNotice>();
  for (const directory of packageDirectories) {
    const { name, license }: { name: string; license: string } = JSON.parse(
      readFileSync(`${directory}/package.json`, 'utf8'),
    );
    const paragraphs = splitParagraphs(readLicenseText(directory, name));
    const text = paragraphs.join('\n');
    const names = [...(noticesByText.get(text)?.names ?? []), name];
    noticesByText.set(text, { names, license, paragraphs });
  }
  return [...noticesByText.values()];
}

export function createLicenseFile(packageDirectories: string[]): LicenseFile {
  return {
    packageDirectories,
    fonts: listFontNotices(),
    software: [
      ...listPackageNotices(packageDirectories),
      ...listNativeNotices(),
    ],
  };
}

export function listPackageDirectories(sourcePaths: string[]): string[] {
  const directories = sourcePaths.flatMap(
    sourcePath =>
      sourcePath.match(/^.*node_modules\/(@[^/]+\/)?[^/]+/)?.[0] ?? [],
  );
  return [...new Set(directories)].sort();
}

export function findPackagesWithoutNotice(sourcePaths: string[]): string[] {
  const { packageDirectories }: LicenseFile = JSON.parse(
    readFileSync(LICENSES_PATH, 'utf8'),
  );
  return listPackageDirectories(sourcePaths).filter(
    directory => !packageDirectories.includes(directory),
  );
}
