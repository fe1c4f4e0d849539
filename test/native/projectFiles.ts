import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import { dependencies } from '../../package.json';

export const FONT_FILE_NAMES = readdirSync('assets/fonts');

/** The dependencies that autolinking adds to the native projects. */
export const NATIVE_LIBRARY_DIRECTORIES = Object.keys(dependencies)
  .map(name => `node_modules/${name}`)
  .filter(directory => existsSync(`${directory}/android`));

export function readText(path) {
  return readFileSync(path, 'utf8');
}

/** Every element is an array and every attribute a string. Throws on malformed XML. */
export function readXml(path) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  });
  const shouldValidate = true;
  return parser.parse(readText(path), shouldValidate);
}

export function listFiles(directory, pattern) {
  return readdirSync(directory, { recursive: true })
    .filter(path => pattern.test(path))
    .map(path => `${directory}/${path}`);
}
