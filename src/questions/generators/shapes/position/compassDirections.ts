import type { PicturedNoun } from '../../../../figures/diagrams/common/counters';
import type { IconName } from '../../../../types/chalk';
import {
  createChoiceAnswer,
  defineNoun,
  joinAsList,
  pickForLevel,
  pickPeople,
  Random,
  text,
  type Diagram,
  type GeneratorContext,
  type Problem,
} from '../../../authoring';
import { getCompassPoint, getHeadingName } from './compass';

const BUILDINGS: readonly [icon: IconName, en: string, zh: string][] = [
  ['school', 'school', '学校'],
  ['tree', 'park', '公园'],
  ['hospital-building', 'hospital', '医院'],
  ['bookshelf', 'library', '图书馆'],
  ['store', 'store', '商店'],
  ['elephant', 'zoo', '动物园'],
  ['bank', 'bank', '银行'],
  ['train', 'station', '车站'],
  ['pool', 'pool', '游泳馆'],
  ['airplane', 'airport', '机场'],
];

const MAP_RULE = {
  en: 'On this map, north is up, south is down, west is left and east is right.',
  zh: '地图上的方向是上北、下南、左西、右东。',
};

function pickBuildings(random: Random, count: number): PicturedNoun[] {
  return random
    .pickMany(BUILDINGS, count)
    .map(([icon, en, zh]) => ({ icon, ...defineNoun(en, '个', zh) }));
}

/** A 3 × 3 map on which `target` is the only building at `heading` from `origin`. */
function pickMap(random: Random, heading: number) {
  const buildings = pickBuildings(random, 9);
  const rows = [0, 3, 6].map(start => buildings.slice(start, start + 3));
  const {
    name,
    mapSide,
    offset: [dx, dy],
  } = getCompassPoint(heading);
  const [origin, target] = [rows[1][1], rows[1 - dy][1 + dx]];
  const diagram: Diagram = { type: 'pictureGrid', rows, isMap: true };
  const steps = [
    MAP_RULE,
    {
      en: `From the ${origin.one}, the ${target.one} is ${mapSide.en}. That is ${name.en}.`,
      zh: `${target.zh}在${origin.zh}的${mapSide.zh}，也就是${name.zh}面。`,
    },
  ];
  return { rows, origin, target, diagram, steps };
}

function createHeadingAnswer(heading: number) {
  return createChoiceAnswer(
    getHeadingName(heading),
    [2, 4, 6].map(turn => getHeadingName(heading + turn)),
  );
}

function askBuilding(random: Random, heading: number): Problem {
  const { rows, origin, diagram, steps } = pickMap(random, heading);
  const name = getHeadingName(heading);
  const getBuildingName = (direction: number) => {
    const [dx, dy] = getCompassPoint(direction).offset;
    const { one, zh } = rows[1 - dy][1 + dx];
    return { en: one, zh };
  };
  return {
    form: 'building',
    prompt: {
      en: `What is ${name.en} of the ${origin.one}?`,
      zh: `${origin.zh}的${name.zh}面是什么地方？`,
    },
    diagram,
    answer: createChoiceAnswer(
      getBuildingName(heading),
      [2, 4, 6].map(turn => getBuildingName(heading + turn)),
    ),
    hint: MAP_RULE,
    steps,
    slips: { swappedEastAndWest: getBuildingName(-heading) },
    identity: `building ${heading}`,
  };
}

function askDirection(random: Random, heading: number): Problem {
  const { origin, target, diagram, steps } = pickMap(random, heading);
  return {
    form: 'direction',
    prompt: {
      en: `Which way is the ${target.one} from the ${origin.one}?`,
      zh: `${target.zh}在${origin.zh}的什么方向？`,
    },
    diagram,
    answer: createHeadingAnswer(heading),
    hint: {
      en: `Put your finger on the ${origin.one} and slide it to the ${target.one}. Compare that with the north arrow.`,
      zh: `手指从${origin.zh}划到${target.zh}，再和指北的箭头比一比。`,
    },
    steps,
    slips: {
      reversedViewpoint: getHeadingName(heading + 4),
      swappedEastAndWest: getHeadingName(-heading),
    },
    identity: `direction ${heading}`,
  };
}

function askReturnDirection(random: Random, heading: number): Problem {
  const [first, second] = pickBuildings(random, 2);
  const [given, opposite] = [
    getHeadingName(heading),
    getHeadingName(heading + 4),
  ];
  return {
    form: 'returnDirection',
    prompt: {
      en: `The ${first.one} is ${given.en} of the ${second.one}. Which way is the ${second.one} from the ${first.one}?`,
      zh: `${first.zh}在${second.zh}的${given.zh}面，那么${second.zh}在${first.zh}的什么方向？`,
    },
    answer: createHeadingAnswer(heading + 4),
    hint: {
      en: 'Imagine walking there, then turning around to walk back.',
      zh: '想象先走过去，再转身走回来，方向有什么变化？',
    },
    steps: [
      {
        en: 'The way back is the opposite direction.',
        zh: '观测点交换了，方向正好相反。',
      },
      {
        en: `The opposite of ${given.en} is ${opposite.en}.`,
        zh: `与${given.zh}相对的是${opposite.zh}。`,
      },
    ],
    slips: { reversedViewpoint: given },
    identity: `return ${heading}`,
  };
}

function askFacing(random: Random, heading: number): Problem {
  const [person] = pickPeople(random, 1);
  const { turn, side, rule } = random.pickOne([
    {
      turn: 2,
      side: { en: 'right', zh: '右面' },
      rule: { en: 'a quarter turn clockwise', zh: '顺时针转一个直角' },
    },
    {
      turn: -2,
      side: { en: 'left', zh: '左面' },
      rule: { en: 'a quarter turn counterclockwise', zh: '逆时针转一个直角' },
    },
    {
      turn: 4,
      side: { en: 'back', zh: '后面' },
      rule: { en: 'a half turn', zh: '转半圈' },
    },
  ]);
  const [facing, result] = [
    getHeadingName(heading),
    getHeadingName(heading + turn),
  ];
  const clockwiseOrder = joinAsList(
    [0, 2, 4, 6].map(offset => getHeadingName((heading % 2) + offset)),
  );
  return {
    form: 'facing',
    prompt: {
      en: text`${person.name} faces ${facing.en}. Which direction is ${turn === 4 ? 'behind' : 'on'} ${person.possessive} ${side.en}?`,
      zh: text`${person.name}面向${facing.zh}方站着，${person.pronounZh}的${side.zh}是什么方向？`,
    },
    answer: createHeadingAnswer(heading + turn),
    hint: {
      en: `Sketch a compass. Imagine standing at its center and facing the same way as ${person.subject} does.`,
      zh: '画一个方向板，把面对的方向转到自己的正前方再看。',
    },
    steps: [
      {
        en: text`Going clockwise, the order is ${clockwiseOrder.en}.`,
        zh: text`按顺时针方向，依次是${clockwiseOrder.zh}。`,
      },
      {
        en: `To look ${turn === 4 ? 'behind' : side.en}, ${person.subject} makes ${rule.en}, from ${facing.en} to ${result.en}.`,
        zh: `面向${facing.zh}方，${rule.zh}就面向${result.zh}方，所以${side.zh}是${result.zh}。`,
      },
    ],
    slips: { reversedLeftAndRight: getHeadingName(heading - turn) },
    identity: `facing ${heading} ${turn}`,
  };
}

export function generateCompassDirections(
  random: Random,
  _params: object,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askBuilding, askDirection],
    [askReturnDirection, askFacing],
  )(random, random.pickInteger(0, 7));
}
