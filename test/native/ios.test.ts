import { existsSync } from 'node:fs';
import path from 'node:path/posix';
import plist from 'plist';
import sharp from 'sharp';
import xcode from 'xcode';
import { COLORS } from '../../src/config/theme';
import {
  FONT_FILE_NAMES,
  listFiles,
  NATIVE_LIBRARY_DIRECTORIES,
  readText,
  readXml,
} from './projectFiles';

const APP_DIRECTORY = 'ios/Chalktrail';
const ASSET_CATALOG = `${APP_DIRECTORY}/Images.xcassets`;
const PROJECT_PATH = 'ios/Chalktrail.xcodeproj/project.pbxproj';
const SCHEME_PATH =
  'ios/Chalktrail.xcodeproj/xcshareddata/xcschemes/Chalktrail.xcscheme';

const info = plist.parse(readText(`${APP_DIRECTORY}/Info.plist`));
const { objects, rootObject } = xcode.project(PROJECT_PATH).parseSync()
  .hash.project;
const objectsById = Object.assign({}, ...Object.values(objects));

/** The [id, path] pairs of the files under a group, without the products and CocoaPods' files. */
function listFileReferences(id, parentPath) {
  const { path: ownPath = '', children, sourceTree } = objectsById[id];
  if (sourceTree !== '"<group>"' || ownPath === 'Pods') {
    return [];
  }
  const fullPath = path.join(parentPath, ownPath.replaceAll('"', ''));
  return children
    ? children.flatMap(child => listFileReferences(child.value, fullPath))
    : [[id, fullPath]];
}

const pathsById = new Map(
  listFileReferences(objectsById[rootObject].mainGroup, 'ios'),
);

function listBuildPhasePaths(phaseType) {
  const [phase] = Object.values(objects[phaseType]);
  return phase.files.flatMap(buildFile => {
    const { fileRef } = objectsById[buildFile.value];
    const variants = objectsById[fileRef].children ?? [{ value: fileRef }];
    return variants.map(({ value }) => pathsById.get(value));
  });
}

describe('Xcode project', () => {
  test('every file that it names exists', () => {
    expect(
      [...pathsById.values()].filter(filePath => !existsSync(filePath)),
    ).toEqual([]);
  });

  test.each([PROJECT_PATH, SCHEME_PATH])(
    'every object id in %s is defined',
    filePath => {
      const ids = readText(filePath).match(/\b[\dA-F]{24}\b/g);
      expect(ids.filter(id => !objectsById[id])).toEqual([]);
    },
  );

  test('compiles every Swift file', () => {
    expect(listBuildPhasePaths('PBXSourcesBuildPhase').sort()).toEqual(
      listFiles(APP_DIRECTORY, /\.swift$/).sort(),
    );
  });

  test('copies every resource and font once', () => {
    const expectedPaths = [
      ...listFiles(APP_DIRECTORY, /\.(storyboard|strings|xcassets|xcprivacy)$/),
      ...listFiles('assets/fonts', /\.ttf$/),
    ];
    expect(listBuildPhasePaths('PBXResourcesBuildPhase').sort()).toEqual(
      expectedPaths.sort(),
    );
  });
});

describe('Info.plist', () => {
  test('registers every font', () => {
    expect(info.UIAppFonts).toEqual(FONT_FILE_NAMES);
  });

  test('declares no permission and no background mode', () => {
    expect(
      Object.keys(info).filter(key =>
        /UsageDescription|UIBackgroundModes/.test(key),
      ),
    ).toEqual([]);
  });

  test('lets a phone rotate', () => {
    expect(info.UISupportedInterfaceOrientations).toHaveLength(3);
  });

  test('allows split view on an iPad', () => {
    expect(info['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
    expect(info.UIRequiresFullScreen).toBeUndefined();
  });
});

test.each(['zh-Hans', 'zh-Hant'])('%s has the Chinese app name', locale => {
  expect(
    readText(`${APP_DIRECTORY}/${locale}.lproj/InfoPlist.strings`),
  ).toContain('"CFBundleDisplayName" = "一步一算";');
});

test.each(
  [
    APP_DIRECTORY,
    'node_modules/react-native',
    ...NATIVE_LIBRARY_DIRECTORIES,
  ].flatMap(directory => listFiles(directory, /\.xcprivacy$/)),
)('%s declares no tracking and no collected data', filePath => {
  const privacy = plist.parse(readText(filePath));
  expect(privacy.NSPrivacyTracking).toBe(false);
  expect(privacy.NSPrivacyCollectedDataTypes).toEqual([]);
});

test('the asset catalog lists exactly the images that it holds', () => {
  const listedPaths = listFiles(ASSET_CATALOG, /Contents\.json$/).flatMap(
    filePath =>
      (JSON.parse(readText(filePath)).images ?? [])
        .filter(image => image.filename)
        .map(image => path.join(path.dirname(filePath), image.filename)),
  );
  expect(listedPaths.sort()).toEqual(listFiles(ASSET_CATALOG, /\.png$/).sort());
});

test('the app icon is an opaque square of 1024 pixels', async () => {
  expect(
    await sharp(`${ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`).metadata(),
  ).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});

test('the launch screen has the background color of the app', () => {
  const [storyboard] = readXml(
    `${APP_DIRECTORY}/LaunchScreen.storyboard`,
  ).document;
  const [controller] = storyboard.scenes[0].scene[0].objects[0].viewController;
  const [{ red, green, blue }] = controller.view[0].color;
  const bytes = [red, green, blue].map(channel => Math.round(channel * 255));
  expect(`#${Buffer.from(bytes).toString('hex').toUpperCase()}`).toBe(
    COLORS.room,
  );
});
