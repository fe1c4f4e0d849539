import { createRange } from '../../../math/integers';
import type { ChalkColor } from '../../../types/chalk';
import type { Sentence } from '../../../wording/text';
import { drawGlyph, drawLine, fillPolygon } from '../../draw';
import { createScene, type Scene, type SceneElement } from '../../scene';
import { listArcPoints, movePoint, type Point } from '../../vectors';

const SKY_DESCRIPTIONS = {
  risingSun: { en: 'the sun coming up', zh: '太阳刚刚升起' },
  highSun: { en: 'the sun high in the sky', zh: '太阳高高挂在天上' },
  moonAndStars: { en: 'the moon and stars', zh: '月亮和星星' },
};

interface SkyDiagram {
  type: 'sky';
  view: keyof typeof SKY_DESCRIPTIONS;
}

const FRAME = { left: -56, top: -96, right: 56, bottom: 0 };

/** Draws the part of the disk from `startAngle` to 360 degrees. */
function drawSun(
  center: Point,
  radius: number,
  startAngle: number,
  color: ChalkColor,
): SceneElement[] {
  return [
    fillPolygon(listArcPoints(center, radius, startAngle), color, 'solid'),
    ...createRange(startAngle + 18, 360, 36).map(direction =>
      drawLine(
        [
          movePoint(center, direction, radius + 5),
          movePoint(center, direction, radius + 12),
        ],
        { color },
      ),
    ),
  ];
}

function drawView({ view }: SkyDiagram): SceneElement[] {
  switch (view) {
    case 'risingSun':
      return [
        ...drawSun([-22, 0], 20, 180, 'coral'),
        drawGlyph('bird', [34, -46], 22, { color: 'sky', isMirrored: true }),
      ];
    case 'highSun':
      return drawSun([0, -68], 15, 0, 'yellow');
    case 'moonAndStars':
      return [
        drawGlyph('moon-waning-crescent', [-26, -66], 44),
        drawGlyph('star', [6, -82], 17, { color: 'chalk' }),
        drawGlyph('star', [38, -70], 20, { color: 'chalk' }),
        drawGlyph('star', [4, -50], 14, { color: 'chalk' }),
      ];
  }
}

export function drawSky(diagram: SkyDiagram): Scene {
  return createScene(
    [
      ...drawView(diagram),
      drawGlyph('home', [34, -15], 44, { color: 'dim' }),
      drawLine(
        [
          [FRAME.left, 0],
          [FRAME.right, 0],
        ],
        { color: 'mint' },
      ),
    ],
    FRAME,
  );
}

export function describeSky({ view }: SkyDiagram): Sentence {
  return SKY_DESCRIPTIONS[view];
}
