import { sumNumbers } from '../../../math/integers';
import { math } from '../../../math/notation';
import type { Language } from '../../../types/language';
import { joinSentences, text, type Sentence } from '../../../wording/text';
import type { Scene } from '../../scene';
import { drawNumberLine } from '../common/numberLine';

export interface OpenJump {
  /** Undefined draws a question mark. */
  size?: number;
  /** Undefined leaves the end of the jump unlabeled. */
  endValue?: number;
}

/** Consecutive jumps on a number line that has no scale. */
export interface OpenNumberLineDiagram {
  type: 'openNumberLine';
  start: number;
  direction: 'forward' | 'back';
  jumps: OpenJump[];
}

/** Not to scale, so that the labels around a short jump have room. */
function getJumpWidth({ size = 0 }: OpenJump): number {
  return size >= 10 ? 2 : 1;
}

export function drawOpenNumberLine(
  { start, direction, jumps }: OpenNumberLineDiagram,
  language: Language,
): Scene {
  const widths = jumps.map(getJumpWidth);
  const length = sumNumbers(widths);
  const sign = direction === 'forward' ? '+' : '-';
  const endpoints = [start, ...jumps.map(({ endValue }) => endValue)].map(
    (label, index) => {
      const distance = sumNumbers(widths.slice(0, index));
      return {
        at: direction === 'forward' ? distance : length - distance,
        label,
      };
    },
  );
  return drawNumberLine(
    {
      type: 'numberLine',
      minimum: 0,
      maximum: length,
      step: length,
      labels: endpoints.flatMap(({ at, label }) =>
        label === undefined ? [] : [{ at, label }],
      ),
      marks: endpoints.map(({ at }, index) => ({
        at,
        color: index === 0 ? 'sky' : 'chalk',
      })),
      jumps: jumps.map(({ size }, index) => ({
        from: endpoints[index].at,
        to: endpoints[index + 1].at,
        label: math`${sign}${size ?? '?'}`,
        color: 'coral',
      })),
    },
    language,
  );
}

export function describeOpenNumberLine({
  start,
  direction,
  jumps,
}: OpenNumberLineDiagram): Sentence {
  return joinSentences([
    {
      en: text`A number line starts at ${start}.`,
      zh: text`在数线上从${start}出发。`,
    },
    ...jumps.map(({ size, endValue }) => ({
      en: text`Jump ${direction} by ${size ?? 'an unknown amount'}${endValue === undefined ? '' : text`, landing on ${endValue}`}.`,
      zh: text`向${direction === 'forward' ? '右' : '左'}跳${size ?? '一段未知的距离'}${endValue === undefined ? '' : text`，到${endValue}`}。`,
    })),
  ]);
}
