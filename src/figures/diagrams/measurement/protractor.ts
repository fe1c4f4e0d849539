import { createRange } from '../../../math/integers';
import { math } from '../../../math/notation';
import type { Language } from '../../../types/language';
import { joinSentences, text, type Sentence } from '../../../wording/text';
import {
  drawDot,
  drawLabel,
  drawLine,
  drawPolygon,
  fillPolygon,
} from '../../draw';
import { doesObstruct } from '../../placeLabel';
import {
  createScene,
  getElementBounds,
  type Label,
  type Scene,
  type Stroke,
} from '../../scene';
import { listArcPoints, movePoint, type Point } from '../../vectors';

/** Rays on a protractor. Directions are in degrees counterclockwise from the right, as on its inner scale. */
interface AngleDiagram {
  type: 'angle';
  armDirections: number[];
  /** Lettered dots on the rim. */
  dots?: { name: string; direction: number }[];
}

const CENTER: Point = [0, 0];
const RADIUS = 138;
const STRIP_HEIGHT = 22;
const ARM_LENGTH = 150;
const OUTER_SCALE_RADIUS = 108;
const INNER_SCALE_RADIUS = 78;

function locatePoint(direction: number, distance: number): Point {
  return movePoint(CENTER, -direction, distance);
}

/** The numerals at both ends sit in the strip under the baseline, clear of a ray along it. */
function locateNumeral(direction: number, distance: number): Point {
  const [x, y] = locatePoint(direction, distance);
  return [x, direction % 180 === 0 ? STRIP_HEIGHT / 2 : y];
}

function drawTick(direction: number): Stroke {
  const isNumbered = direction % 30 === 0;
  const minorLength = direction % 10 === 0 ? 13 : 7;
  return drawLine(
    [
      locatePoint(direction, RADIUS - (isNumbered ? 16 : minorLength)),
      locatePoint(direction, RADIUS),
    ],
    { weight: isNumbered ? 'normal' : 'thin' },
  );
}

function drawScaleLabels(language: Language): Label[] {
  return createRange(0, 180, 30).flatMap(direction => [
    drawLabel(
      180 - direction,
      locateNumeral(direction, OUTER_SCALE_RADIUS),
      language,
      { fontSize: 14 },
    ),
    drawLabel(
      direction,
      locateNumeral(direction, INNER_SCALE_RADIUS),
      language,
      {
        fontSize: 14,
        color: 'sky',
      },
    ),
  ]);
}

/** The arm is interrupted where it would cross one of `labels`. */
function drawArm(direction: number, labels: readonly Label[]): Stroke[] {
  const drawSpan = (start: number, end: number) =>
    drawLine([locatePoint(direction, start), locatePoint(direction, end)], {
      color: 'yellow',
    });
  const crossedBounds = labels
    .map(getElementBounds)
    .filter(bounds => doesObstruct(drawSpan(0, ARM_LENGTH), bounds));
  const blockedDistances = createRange(0, ARM_LENGTH).filter(distance =>
    crossedBounds.some(bounds =>
      doesObstruct(drawSpan(distance - 1, distance + 1), bounds),
    ),
  );
  const stops = [0, ...blockedDistances, ARM_LENGTH];
  return stops
    .slice(1)
    .flatMap((end, index) =>
      end - stops[index] > 1 ? [drawSpan(stops[index], end)] : [],
    );
}

export function drawProtractor(
  { armDirections, dots = [] }: AngleDiagram,
  language: Language,
): Scene {
  const body: Point[] = [
    ...listArcPoints(CENTER, RADIUS, 180, 360),
    [RADIUS, STRIP_HEIGHT],
    [-RADIUS, STRIP_HEIGHT],
  ];
  const labels = [
    ...drawScaleLabels(language),
    ...dots.map(({ name, direction }) =>
      drawLabel(name, locatePoint(direction, RADIUS + 16), language, {
        color: 'coral',
      }),
    ),
  ];
  const [firstArm, ...otherArms] = armDirections;
  return createScene([
    fillPolygon(body, 'dim', 'tint'),
    drawPolygon(body, { weight: 'thin' }),
    drawLine([locatePoint(0, RADIUS), locatePoint(180, RADIUS)], {
      weight: 'grid',
    }),
    ...createRange(0, 180, 5).map(drawTick),
    ...labels,
    ...armDirections.flatMap(direction => drawArm(direction, labels)),
    ...otherArms.map(direction =>
      drawLine(listArcPoints(CENTER, 26, -firstArm, -direction), {
        color: 'yellow',
        weight: 'thin',
      }),
    ),
    drawDot(CENTER, 'yellow'),
    ...dots.map(({ direction }) =>
      drawDot(locatePoint(direction, RADIUS), 'coral'),
    ),
  ]);
}

function describeReading(subject: Sentence, direction: number): Sentence {
  return {
    en: text`${subject.en} is at ${direction} on the inner scale and ${180 - direction} on the outer scale.`,
    zh: text`${subject.zh}对着内圈刻度${direction}、外圈刻度${180 - direction}。`,
  };
}

export function describeProtractor({
  armDirections,
  dots = [],
}: AngleDiagram): Sentence {
  return joinSentences([
    { en: 'A protractor.', zh: '一个量角器。' },
    ...armDirections.map(direction =>
      describeReading({ en: 'One ray', zh: '一条边' }, direction),
    ),
    ...dots.map(({ name, direction }) =>
      describeReading(
        { en: text`Point ${math`${name}`}`, zh: text`点${math`${name}`}` },
        direction,
      ),
    ),
  ]);
}
