import { createRange, sumNumbers } from '../../../math/integers';
import type { Language } from '../../../types/language';
import { joinAsList, text, type Sentence } from '../../../wording/text';
import { drawLabel, drawLine, translateElements } from '../../draw';
import { createScene, type Scene, type SceneElement } from '../../scene';
import { addPoints, interpolatePoints, type Point } from '../../vectors';

/** The first three figures of a growing row of shapes made of sticks. */
interface StickPatternDiagram {
  type: 'stickPattern';
  shape: 'triangle' | 'square' | 'house';
}

type Shape = StickPatternDiagram['shape'];

const FIGURE_NUMBERS = [1, 2, 3];
const STICK_LENGTH = 36;
const STICK_INSET = 0.1;
const TRIANGLE_HEIGHT = (STICK_LENGTH * Math.sqrt(3)) / 2;
const FIGURE_GAP = 30;

/** Triangles alternate up and down, so each extends the row by half a stick. */
function getAdvance(shape: Shape): number {
  return shape === 'triangle' ? STICK_LENGTH / 2 : STICK_LENGTH;
}

/** The side from the last corner to the first is shared with the previous shape. */
function listCorners(shape: Shape, shapeIndex: number): Point[] {
  if (shape === 'triangle') {
    const [baseY, apexY] =
      shapeIndex % 2 === 0 ? [0, -TRIANGLE_HEIGHT] : [-TRIANGLE_HEIGHT, 0];
    return [
      [0, baseY],
      [STICK_LENGTH, baseY],
      [STICK_LENGTH / 2, apexY],
    ];
  }
  const roof: Point[] =
    shape === 'house'
      ? [[STICK_LENGTH / 2, -STICK_LENGTH - TRIANGLE_HEIGHT]]
      : [];
  return [
    [0, 0],
    [STICK_LENGTH, 0],
    [STICK_LENGTH, -STICK_LENGTH],
    ...roof,
    [0, -STICK_LENGTH],
  ];
}

function listAddedSticks(shape: Shape, shapeIndex: number): Point[][] {
  const corners = listCorners(shape, shapeIndex).map(corner =>
    addPoints(corner, [shapeIndex * getAdvance(shape), 0]),
  );
  const sticks = corners.map((corner, index) => [
    corner,
    corners[(index + 1) % corners.length],
  ]);
  return shapeIndex === 0 ? sticks : sticks.slice(0, -1);
}

function measureWidth(shape: Shape, figureNumber: number): number {
  return STICK_LENGTH + (figureNumber - 1) * getAdvance(shape);
}

function drawFigure(
  shape: Shape,
  figureNumber: number,
  language: Language,
): SceneElement[] {
  return [
    ...createRange(0, figureNumber - 1).flatMap(shapeIndex =>
      listAddedSticks(shape, shapeIndex).map(([start, end]) =>
        drawLine(
          [STICK_INSET, 1 - STICK_INSET].map(ratio =>
            interpolatePoints(start, end, ratio),
          ),
          { color: shapeIndex % 2 === 0 ? 'sky' : 'coral', weight: 'bold' },
        ),
      ),
    ),
    drawLabel(
      { en: text`Figure ${figureNumber}`, zh: text`图${figureNumber}` },
      [measureWidth(shape, figureNumber) / 2, 18],
      language,
      { color: 'dim', fontSize: 13 },
    ),
  ];
}

export function drawStickPattern(
  { shape }: StickPatternDiagram,
  language: Language,
): Scene {
  const widths = FIGURE_NUMBERS.map(
    figureNumber => measureWidth(shape, figureNumber) + FIGURE_GAP,
  );
  return createScene(
    FIGURE_NUMBERS.flatMap((figureNumber, index) =>
      translateElements(drawFigure(shape, figureNumber, language), [
        sumNumbers(widths.slice(0, index)),
        0,
      ]),
    ),
  );
}

export function describeStickPattern({ shape }: StickPatternDiagram): Sentence {
  const counts = joinAsList(
    FIGURE_NUMBERS.map(
      figureNumber =>
        createRange(0, figureNumber - 1).flatMap(shapeIndex =>
          listAddedSticks(shape, shapeIndex),
        ).length,
    ),
  );
  return {
    en: text`The first three figures use these numbers of sticks: ${counts.en}.`,
    zh: text`前三个图形所用小棒的根数依次是${counts.zh}。`,
  };
}
