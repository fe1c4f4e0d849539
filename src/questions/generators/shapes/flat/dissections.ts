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
  pieceNames: Bilingual;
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
      pieceNames: { en: 'two squares', zh: '两个正方形' },
      rearrangements: [],
    },
    {
      whole: 'square',
      pieces: mirrorPiece(listRectCorners(0, 0, 1, 2)),
      pieceNames: { en: 'two narrow rectangles', zh: '两个窄窄的长方形' },
      rearrangements: ['rectangle'],
    },
    {
      whole: 'square',
      pieces: [toPoints([0, 0, 2, 2, 0, 2]), toPoints([0, 0, 2, 0, 2, 2])],
      pieceNames: { en: 'two triangles', zh: '两个三角形' },
      rearrangements: ['triangle', 'rectangle'],
    },
    {
      whole: 'rectangle',
      pieces: [toPoints([0, 0, 4, 2, 0, 2]), toPoints([0, 0, 4, 0, 4, 2])],
      pieceNames: { en: 'two long triangles', zh: '两个长长的三角形' },
      rearrangements: ['triangle', 'square'],
    },
    {
      whole: 'triangle',
      pieces: mirrorPiece(toPoints([0, 0, 1.5, 0, 0, 2.6])),
      pieceNames: { en: 'two tall triangles', zh: '两个高高的三角形' },
      rearrangements: ['rectangle', 'square'],
    },
    {
      whole: 'circle',
      pieces: mirrorPiece(listArcPoints([0, 0], 1.2, -90, 90)),
      pieceNames: { en: 'two half circles', zh: '两个半圆' },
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
      pieceNames: { en: 'two trapezoids', zh: '两个梯形' },
      rearrangements: ['house'],
    },
    {
      whole: 'house',
      pieces: mirrorPiece(toPoints([0, 0, 1, 0, 1, 1.5, 0, 2.9])),
      pieceNames: {
        en: 'two tall pieces with sloping tops',
        zh: '两个斜顶的图形',
      },
      rearrangements: ['rectangle', 'hexagon'],
    },
    {
      whole: 'heart',
      pieces: mirrorPiece(constructOutline('heart').filter(([x]) => x > -1e-6)),
      pieceNames: {
        en: 'two pieces with round tops and pointed tips',
        zh: '两个上圆下尖的图形',
      },
      rearrangements: [],
    },
  ];
}
