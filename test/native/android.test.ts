import path from 'node:path';
import sharp from 'sharp';
import { COLORS } from '../../src/config/theme';
import {
  listFiles,
  NATIVE_LIBRARY_DIRECTORIES,
  readText,
  readXml,
} from './projectFiles';

const SOURCES = 'android/app/src';
const RESOURCES = `${SOURCES}/main/res`;

function readManifest(directory) {
  return readXml(`${directory}/AndroidManifest.xml`).manifest[0];
}

/** Applies the manifest merger's removal rule. Libraries from Maven are not included. */
function listMergedPermissions(buildType) {
  const entries = [
    `${SOURCES}/${buildType}`,
    `${SOURCES}/main`,
    'node_modules/react-native/ReactAndroid/src/main',
    ...NATIVE_LIBRARY_DIRECTORIES.map(
      directory => `${directory}/android/src/main`,
    ),
  ].flatMap(directory => readManifest(directory)['uses-permission'] ?? []);
  const removedNames = entries
    .filter(entry => entry['tools:node'] === 'remove')
    .map(entry => entry['android:name']);
  return entries
    .map(entry => entry['android:name'])
    .filter(name => !removedNames.includes(name));
}

const manifest = readManifest(`${SOURCES}/main`);
const [application] = manifest.application;

test('a release requests no permission', () => {
  expect(listMergedPermissions('release')).toEqual([]);
});

test.each(['debug', 'debugOptimized'])(
  'a %s build can reach Metro',
  buildType => {
    expect(listMergedPermissions(buildType)).toEqual([
      'android.permission.INTERNET',
    ]);
  },
);

test('backup is off', () => {
  expect(application).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])(
  '%s excludes the files directory',
  section => {
    const [rules] = readXml(`${RESOURCES}/xml/data_extraction_rules.xml`)[
      'data-extraction-rules'
    ];
    expect(rules[section][0].exclude).toContainEqual({
      domain: 'file',
      path: '.',
    });
  },
);

test('speech engines are visible to the app', () => {
  expect(manifest.queries[0].intent[0].action).toEqual([
    { 'android:name': 'android.intent.action.TTS_SERVICE' },
  ]);
});

test('the layout is never mirrored', () => {
  expect(application['android:supportsRtl']).toBe('false');
});

test('rotation and split screen do not restart the activity', () => {
  expect(application.activity[0]['android:configChanges'].split('|')).toEqual(
    expect.arrayContaining([
      'orientation',
      'screenSize',
      'screenLayout',
      'smallestScreenSize',
    ]),
  );
});

test('a release is not signed with the debug key', () => {
  const [, releaseBlock] = readText('android/app/build.gradle').match(
    /buildTypes {.*?release {(.*?)}/s,
  );
  expect(releaseBlock.match(/signingConfigs\S+/g)).toEqual([
    'signingConfigs.findByName("release")',
  ]);
});

test.each([
  ['values', 'Chalktrail'],
  ['values-zh', '一步一算'],
  ['values-b+zh+Hant', '一步一算'],
])('%s names the app %s', (directory, expectedName) => {
  expect(
    readXml(`${RESOURCES}/${directory}/strings.xml`).resources[0].string,
  ).toEqual([{ name: 'app_name', '#text': expectedName }]);
});

test('the colors match the theme', () => {
  const colors = readXml(`${RESOURCES}/values/colors.xml`).resources[0].color;
  expect(COLORS).toMatchObject(
    Object.fromEntries(colors.map(color => [color.name, color['#text']])),
  );
});

test('every resource reference resolves', () => {
  const definedResources = listFiles(RESOURCES, /\.(xml|png)$/).flatMap(
    filePath => {
      const [directoryType] = path.basename(path.dirname(filePath)).split('-');
      return directoryType === 'values'
        ? [...readText(filePath).matchAll(/<(\w+) name="(\w+)"/g)].map(
            ([, type, name]) => `@${type}/${name}`,
          )
        : `@${directoryType}/${path.parse(filePath).name}`;
    },
  );
  const references = JSON.stringify(
    listFiles(SOURCES, /\.xml$/).map(readXml),
  ).match(/@\w+\/\w+/g);
  expect(definedResources).toEqual(expect.arrayContaining(references));
});

test('the adaptive icon stays inside its 66 dp safe zone', async () => {
  const { data, info } = await sharp(
    `${RESOURCES}/mipmap-mdpi/ic_launcher_foreground.png`,
  )
    .extractChannel('alpha')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const center = info.width / 2;
  const radii = [...data].map((alpha, index) =>
    alpha > 0
      ? Math.hypot(
          (index % info.width) - center,
          Math.floor(index / info.width) - center,
        )
      : 0,
  );
  expect(Math.max(...radii)).toBeLessThanOrEqual(33);
});
