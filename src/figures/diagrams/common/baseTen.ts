import { createRange, getDigit, sumNumbers } from '../../../math/integers';
import type { ChalkColor } from '../../../types/chalk';
import type { Bilingual } from '../../../types/language';
import {
  joinAsList,
  joinSentences,
  text,
  type Sentence,
} from '../../../wording/text';
import { translateElements } from '../../draw';
import {
  createScene,
  getSceneSize,
  type Scene,
  type SceneElement,
} from '../../scene';
import { BLOCK_SIZES, drawBlock, type BlockKind } from './baseTenBlocks';

type BlockCounts = Partial<Record<BlockKind, number>>;

/** A count may exceed 9, as after regrouping. */
export interface BlockNumber extends BlockCounts {
  color?: ChalkColor;
}

/** Numbers built from base-ten blocks: side by side if they fit, else one under another. */
export interface BaseTenDiagram {
  type: 'baseTen';
  numbers: BlockNumber[];
}

/** Blocks that stay together on one row. */
interface Cluster {
  elements: SceneElement[];
  width: number;
}

const BLOCK_NAMES: Record<BlockKind, Bilingual> = {
  thousands: { en: 'thousand', zh: '一个千' },
  hundreds: { en: 'hundred', zh: '一个百' },
  tens: { en: 'ten', zh: '一个十' },
  ones: { en: 'one', zh: '一个一' },
};
const BLOCK_KINDS = ['thousands', 'hundreds', 'tens', 'ones'] as const;
const MAX_WIDTH = 296;
const MAX_HEIGHT = 180;
const MAX_UNIT_SIZE = 12;
const MIN_UNIT_SIZE = 3;
const ONES_PER_COLUMN = 5;
/** These four are in unit cubes. */
const BLOCK_GAP = 0.9;
const NUMBER_GAP = 2;
const ONES_PITCH = 2.25;
const ROW_PITCH = 11.4;

export function toBlockNumber(value: number, color?: ChalkColor): BlockNumber {
  return {
    thousands: Math.floor(value / 1000),
    hundreds: getDigit(value, 2),
    tens: getDigit(value, 1),
    ones: getDigit(value, 0),
    color,
  };
}

function listClusters(
  number: BlockNumber,
  kind: BlockKind,
  unitSize: number,
): Cluster[] {
  const count = number[kind] ?? 0;
  const pitch = (BLOCK_SIZES[kind][0] + BLOCK_GAP) * unitSize;
  const blocks = createRange(1, count).map(() =>
    drawBlock(kind, unitSize, number.color ?? 'sky'),
  );
  if (count === 0 || kind === 'thousands' || kind === 'hundreds') {
    return blocks.map(elements => ({ elements, width: pitch }));
  }
  const stackCount = kind === 'ones' ? ONES_PER_COLUMN : 1;
  const bottomOffset = BLOCK_SIZES.tens[1] - BLOCK_SIZES[kind][1];
  const elements = blocks.flatMap((block, index) =>
    translateElements(block, [
      Math.floor(index / stackCount) * pitch,
      (bottomOffset - (index % stackCount) * ONES_PITCH) * unitSize,
    ]),
  );
  return [{ elements, width: Math.ceil(count / stackCount) * pitch }];
}

function wrapClusters(clusters: readonly Cluster[]): Cluster[][] {
  const rows: Cluster[][] = [[]];
  for (const cluster of clusters) {
    if (measureRow([...rows[rows.length - 1], cluster]) > MAX_WIDTH) {
      rows.push([]);
    }
    rows[rows.length - 1].push(cluster);
  }
  return rows;
}

function measureRow(clusters: readonly Cluster[]): number {
  return sumNumbers(clusters.map(({ width }) => width));
}

function drawLargestFit(
  numbers: readonly BlockNumber[],
  unitSize: number,
): Scene {
  const clusterLists = numbers.map(number =>
    BLOCK_KINDS.flatMap(kind => listClusters(number, kind, unitSize)),
  );
  const spacer: Cluster = { elements: [], width: NUMBER_GAP * unitSize };
  const singleRow = clusterLists
    .flatMap(clusters => [spacer, ...clusters])
    .slice(1);
  const rows =
    measureRow(singleRow) <= MAX_WIDTH
      ? [singleRow]
      : clusterLists.flatMap(wrapClusters);
  const scene = createScene(
    rows.flatMap((row, rowIndex) =>
      row.flatMap(({ elements }, index) =>
        translateElements(elements, [
          measureRow(row.slice(0, index)),
          rowIndex * ROW_PITCH * unitSize,
        ]),
      ),
    ),
  );
  const { width, height } = getSceneSize(scene);
  const isWithinLimits = width <= MAX_WIDTH && height <= MAX_HEIGHT;
  return isWithinLimits || unitSize === MIN_UNIT_SIZE
    ? scene
    : drawLargestFit(numbers, unitSize - 1);
}

export function drawBaseTen({ numbers }: BaseTenDiagram): Scene {
  return drawLargestFit(numbers, MAX_UNIT_SIZE);
}

/** Names each block in turn, so that a listener counts as a viewer would. */
function describeNumber(number: BlockNumber, index: number): Sentence {
  const names = BLOCK_KINDS.flatMap(kind =>
    createRange(1, number[kind] ?? 0).map(() => BLOCK_NAMES[kind]),
  );
  const list = joinAsList(names);
  return {
    en: text`${index === 0 ? 'Blocks' : 'More blocks'}: ${list.en}.`,
    zh: text`${index === 0 ? '' : '另一组'}方块分别表示：${list.zh}。`,
  };
}

export function describeBaseTen({ numbers }: BaseTenDiagram): Sentence {
  return joinSentences(numbers.map(describeNumber));
}
