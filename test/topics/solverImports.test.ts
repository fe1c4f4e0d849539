import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOLVERS_DIRECTORY = path.resolve(__dirname, '../solvers');
const SPECIFIER_PATTERN = /\b(?:from|import|require)\s*\(?['"](\.[^'"]*)['"]/g;
const FAMILIES = readdirSync(SOLVERS_DIRECTORY, { withFileTypes: true })
  .filter(entry => entry.isDirectory())
  .map(entry => entry.name);

/** `file` and each `target` are relative to `SOLVERS_DIRECTORY`. */
function listImports(file) {
  const source = readFileSync(path.join(SOLVERS_DIRECTORY, file), 'utf8');
  return [...source.matchAll(SPECIFIER_PATTERN)].map(([, specifier]) => ({
    file,
    target: path.join(path.dirname(file), specifier),
  }));
}

function getFirstSegment(relativePath) {
  return relativePath.split(path.sep)[0];
}

const IMPORTS = readdirSync(SOLVERS_DIRECTORY, { recursive: true })
  .filter(file => file.endsWith('.ts'))
  .flatMap(listImports);

test('the solver index imports every family', () => {
  const targets = IMPORTS.filter(({ file }) => file === 'index.ts').map(
    ({ target }) => target,
  );
  expect(new Set(targets)).toEqual(new Set(FAMILIES));
});

test('no solver imports from src/ or any other directory outside test/solvers/', () => {
  expect(
    IMPORTS.filter(({ target }) => getFirstSegment(target) === '..'),
  ).toEqual([]);
});

test("only the solver index imports a family's files from outside that family", () => {
  const crossFamilyImports = IMPORTS.filter(
    ({ file, target }) =>
      file !== 'index.ts' &&
      FAMILIES.includes(getFirstSegment(target)) &&
      getFirstSegment(target) !== getFirstSegment(file),
  );
  expect(crossFamilyImports).toEqual([]);
});
