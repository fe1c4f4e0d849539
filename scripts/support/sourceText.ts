import { readdirSync, readFileSync } from 'node:fs';
import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { IconName } from '../../src/types/chalk';

export function readSourceText(): string {
  return readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter(path => /\.(tsx?|json)$/.test(path))
    .map(path => readFileSync(`src/${path}`, 'utf8'))
    .join('');
}

/** Every quoted string in `sourceText` that is the name of an icon. */
export function listIconNames(sourceText: string): IconName[] {
  const quotedWords = new Set(sourceText.match(/(?<=['"])[a-z\d-]+(?=['"])/g));
  // The library lists this name, but its font has no glyph for it.
  quotedWords.delete('blank');
  return (Object.keys(glyphMap) as IconName[]).filter(name =>
    quotedWords.has(name),
  );
}

export function toIconCharacter(name: IconName): string {
  return String.fromCodePoint(glyphMap[name]);
}
