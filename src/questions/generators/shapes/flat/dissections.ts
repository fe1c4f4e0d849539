import {
  constructRegularPolygon,
  listArcPoints,
  listRectCorners,
  type Bilingual,
  type Point,
} from '../../../authoring';
import { constructOutline, toPoints, type FlatKind } from './outlines';

/** A shape cut into a left piece and a right piece. */
export interface Dissection {
  whole: FlatKind;
  pieces: Point[][];
  /** Singular. The English plural appends "s". */
  pieceName: Bilingual;
  /** Shapes that the same pieces make, or nearly make, when they are joined another way. */
  rearrangements: FlatKind[];
}

export function listDissections(): Dissection[] {
  const mirrorPiece = (right: Point[]) => [
    right.map<Point>(([x, y]) => [-x, y]),
    right,
  ];
  return [
    {
      whole: 'rectangle',
      pieces: mirrorPiece(listRectCorners(0, 0, 2, 2)),
      pieceName: { en: 'square', zh: '正方形' },
      rearrangements: [],
    },
    {
      whole: 'square',
      pieces: mirrorPiece(listRectCorners(0, 0, 1, 2)),
      pieceName: { en: 'narrow rectangle', zh: '窄窄的长方形' },
      rearrangements: ['rectangle'],
    },
    {
      whole: 'square',
      pieces: [toPoints([0, 0, 2, 2, 0, 2]), toPoints([0, 0, 2, 0, 2, 2])],
      pieceName: { en: 'triangle', zh: '三角形' },
      rearrangements: ['triangle', 'rectangle'],
    },
    {
      whole: 'rectangle',
      pieces: [toPoints([0, 0, 4, 2, 0, 2]), toPoints([0, 0, 4, 0, 4, 2])],
      pieceName: { en: 'long triangle', zh: '长长的三角形' },
      rearrangements: ['triangle', 'square'],
    },
    {
      whole: 'triangle',
      pieces: mirrorPiece(toPoints([0, 0, 1.5, 0, 0, 2.6])),
      pieceName: { en: 'tall triangle', zh: '高高的三角形' },
      rearrangements: ['rectangle', 'square'],
    },
    {
      whole: 'circle',
      pieces: mirrorPiece(listArcPoints([0, 0], 1.2, -90, 90)),
      pieceName: { en: 'half circle', zh: '半圆' },
      rearrangements: ['heart'],
    },
    {
      whole: 'hexagon',
      pieces: [
        [3, 4, 5, 0],
        [0, 1, 2, 3],
      ].map(indexes =>
        indexes.map(index => constructRegularPolygon(6, 1.4)[index]),
      ),
      pieceName: { en: 'trapezoid', zh: '梯形' },
      rearrangements: ['house'],
    },
    {
      whole: 'house',
      pieces: mirrorPiece(toPoints([0, 0, 1, 0, 1, 1.5, 0, 2.9])),
      pieceName: { en: 'slant-topped piece', zh: '斜顶的图形' },
      rearrangements: ['rectangle', 'hexagon'],
    },
    {
      whole: 'heart',
      pieces: mirrorPiece(constructOutline('heart').filter(([x]) => x > -1e-6)),
      pieceName: { en: 'round-topped piece', zh: '上圆下尖的图形' },
      rearrangements: [],
    },
  ];
}
