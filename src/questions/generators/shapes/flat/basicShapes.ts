import { Random, type Bilingual } from '../../../authoring';
import { pickOthers } from '../selection';
import { FLAT_SHAPES } from './flatShapes';
import type { FlatKind } from './outlines';

export type BasicKind =
  'circle' | 'triangle' | 'square' | 'rectangle' | 'hexagon';

export const BASIC_KINDS: readonly BasicKind[] = [
  'circle',
  'triangle',
  'square',
  'rectangle',
  'hexagon',
];

/** Completes "A circle has …" and "圆……". */
export const DEFINING_FEATURES: Record<BasicKind, Bilingual> = {
  circle: {
    en: 'a perfectly round edge and no corners',
    zh: '是圆圆的，不扁也不长，没有角',
  },
  triangle: { en: 'three sides and three corners', zh: '有三条边、三个角' },
  square: {
    en: 'four equal sides and square corners',
    zh: '是方方正正的，四条边一样长',
  },
  rectangle: {
    en: 'four sides and four square corners',
    zh: '有四条边，四个角都是方方的',
  },
  hexagon: { en: 'six sides and six corners', zh: '有六条边、六个角' },
};

export function describeFeatures(kind: BasicKind): Bilingual {
  const { name } = FLAT_SHAPES[kind];
  const features = DEFINING_FEATURES[kind];
  return {
    en: `A ${name.en} has ${features.en}.`,
    zh: `${name.zh}${features.zh}。`,
  };
}

/** The other kinds in random order. A square is a rectangle, so it is never offered against one. */
export function pickContrastingKinds<Kind extends FlatKind>(
  random: Random,
  kinds: readonly Kind[],
  target: Kind,
): Kind[] {
  return pickOthers(random, kinds, target).filter(
    kind => !(target === 'rectangle' && kind === 'square'),
  );
}
