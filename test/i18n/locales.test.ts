import { readdirSync, readFileSync } from 'node:fs';
import en from '../../src/i18n/locales/en.json';
import zh from '../../src/i18n/locales/zh.json';
import { findMissingCharacters } from '../topics/checks/fontCoverage';

function readSourceFiles(pattern) {
  return readdirSync('src', { recursive: true })
    .filter(path => pattern.test(path))
    .map(path => readFileSync(`src/${path}`, 'utf8'))
    .join(' ');
}

/** The slot names of each message, by its key without a plural suffix. */
function listSlotsByKey(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, node]) =>
    typeof node === 'string'
      ? [
          [
            prefix + name.replace(/_(one|other)$/, ''),
            [
              ...new Set(node.replace('monthName', 'month').match(/{{\w+}}/g)),
            ].sort(),
          ],
        ]
      : listSlotsByKey(node, `${prefix}${name}.`),
  );
}

test('both languages have the same keys and slots', () => {
  expect(Object.fromEntries(listSlotsByKey(zh))).toEqual(
    Object.fromEntries(listSlotsByKey(en)),
  );
});

test('every key is used, by name or through a template', () => {
  const source = readSourceFiles(/\.tsx?$/);
  const isUsed = key => {
    const [section, ...names] = key.split('.');
    return (
      source.includes(`'${key}'`) ||
      (source.includes(`\`${section}.\${`) &&
        names.every(name =>
          source.includes(`'${name.replace(/Back$|Forward$/, '')}'`),
        ))
    );
  };
  expect(
    listSlotsByKey(en)
      .map(([key]) => key)
      .filter(key => !isUsed(key)),
  ).toEqual([]);
});

test('the fonts have every character of the bundled text', () => {
  expect(
    findMissingCharacters(readSourceFiles(/\.json$/).replace(/\s/g, ' ')),
  ).toEqual([]);
});
