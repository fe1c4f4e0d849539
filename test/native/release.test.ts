import { readFileSync } from 'node:fs';
import { createFont } from 'fonteditor-core';
import app from '../../app.json';
import licenses from '../../assets/licenses.json';
import { dependencies, version } from '../../package.json';
import {
  createLicenseFile,
  findPackagesWithoutNotice,
} from '../../scripts/support/licenses';
import { findDevelopmentSources } from '../../scripts/support/releaseBundle';
import {
  listIconNames,
  readSourceText,
} from '../../scripts/support/sourceText';
import { FONTS } from '../../src/config/theme';
import { findMissingIcons } from '../topics/checks/fontCoverage';
import { FONT_FILE_NAMES, readText } from './projectFiles';

test('the app and both native projects have the package version', () => {
  const nativeVersions = [
    ...readText('android/app/build.gradle').matchAll(/versionName "(.*)"/g),
    ...readText('ios/Chalktrail.xcodeproj/project.pbxproj').matchAll(
      /MARKETING_VERSION = (.*);/g,
    ),
  ].map(match => match[1]);
  expect([app.version, ...nativeVersions]).toEqual(Array(4).fill(version));
});

test.each([
  'android/app/src/main/java/app/chalktrail/MainActivity.kt',
  'ios/Chalktrail/SceneDelegate.swift',
])('%s starts the registered component', filePath => {
  expect(readText(filePath)).toContain(`"${app.name}"`);
});

describe('fonts', () => {
  test('Android finds each family by its file name', () => {
    expect(FONT_FILE_NAMES).toEqual(
      Object.values(FONTS)
        .map(family => `${family}.ttf`)
        .sort(),
    );
  });

  test('the icon font has every icon that the source names', () => {
    const iconNames = listIconNames(readSourceText());
    expect(iconNames).toContain('volume-high');
    expect(findMissingIcons([...iconNames, 'ab-testing'])).toEqual([
      'ab-testing',
    ]);
  });

  test.each(Object.values(FONTS))(
    'iOS finds %s by its PostScript name',
    family => {
      const font = createFont(readFileSync(`assets/fonts/${family}.ttf`), {
        type: 'ttf',
        subset: [0x20],
      });
      expect(font.get().name.postScriptName).toBe(family);
    },
  );
});

test.each([
  ['android/build.gradle', 'jcenter()'],
  [
    'android/src/main/java/net/no_mad/tts/TextToSpeechModule.java',
    'utterance.hashCode()',
  ],
  ['ios/TextToSpeech/TextToSpeech.m', '(BOOL *)'],
])('the patch has cleared react-native-tts/%s of %s', (filePath, code) => {
  expect(readText(`node_modules/react-native-tts/${filePath}`)).not.toContain(
    code,
  );
});

describe('licenses', () => {
  test('assets/licenses.json matches the installed packages', () => {
    expect(licenses).toEqual(createLicenseFile(licenses.packageDirectories));
  });

  test('every runtime dependency has a notice', () => {
    expect(licenses.software.flatMap(({ names }) => names)).toEqual(
      expect.arrayContaining(Object.keys(dependencies)),
    );
  });
});

describe('bundle check', () => {
  test('finds a nested package without a notice', () => {
    expect(
      findPackagesWithoutNotice([
        'src/config/theme.ts',
        'node_modules/react/index.js',
        'node_modules/react/node_modules/@scope/unlisted/lib/index.js',
      ]),
    ).toEqual(['node_modules/react/node_modules/@scope/unlisted']);
  });

  test('finds the development files and no others', () => {
    const developmentPaths = [
      'dev/main.tsx',
      'test/fakes/records.ts',
      'scripts/sample.ts',
    ];
    expect(
      findDevelopmentSources([
        ...developmentPaths,
        'src/device/selectVoice.ts',
        'node_modules/library/scripts/index.js',
      ]),
    ).toEqual(developmentPaths);
  });
});
