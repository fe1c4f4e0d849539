import {
  createBoxesAnswer,
  createNumberAnswer,
  createRange,
  defineNoun,
  joinAsList,
  math,
  omitChineseNoun,
  text,
  toQuantity,
  type CountableNoun,
  type Problem,
  type Random,
} from '../../authoring';
import { FOODS } from './forms/story';
import {
  createGroupedPicture,
  createUndividedPicture,
} from './methods/pictures';

interface Params {
  maxTotal: number;
}

interface Sharing {
  total: number;
  groupCount: number;
  size: number;
  noun: CountableNoun;
}

const PLATE = defineNoun('plate', '盘', '');

function askShareSize({ total, groupCount, size, noun }: Sharing): Problem {
  const runningTotals = joinAsList(createRange(groupCount, total, groupCount));
  return {
    form: 'shareEqually',
    identity: `share:${total}÷${groupCount}`,
    prompt: {
      en: text`Share ${toQuantity(total, noun)} equally on ${toQuantity(groupCount, PLATE)}. How many go on each?`,
      zh: text`把${toQuantity(total, noun)}平均放在${groupCount}个盘子里，每盘放几${noun.measureWord}？`,
    },
    diagram: createUndividedPicture(noun, total),
    answer: createNumberAnswer(size, { unit: omitChineseNoun(noun) }),
    hint: {
      en: 'Put one on each plate, and go around again until none are left.',
      zh: '每盘先放一个，一轮一轮地分，直到分完。',
    },
    steps: [
      {
        en: text`Put one on each plate. Each round uses ${groupCount} more: ${runningTotals.en}.`,
        zh: text`每盘放一${noun.measureWord}，一轮分掉${groupCount}${noun.measureWord}：${runningTotals.zh}。`,
      },
      {
        en: text`That takes ${size} rounds, so each plate gets ${size}.`,
        zh: text`分${size}次正好分完，每盘有${size}${noun.measureWord}。`,
        equation: math`${total} ÷ ${groupCount} = ${size}`,
        diagram: createGroupedPicture(noun, groupCount, size),
      },
    ],
    slips: {
      confusedGroupCountAndSize: groupCount,
      subtractedInsteadOfDividing: total - groupCount,
    },
  };
}

function askGroupCount({ total, groupCount, size, noun }: Sharing): Problem {
  const counted = joinAsList(createRange(size, total, size));
  return {
    form: 'makeGroups',
    identity: `group:${total}÷${size}`,
    prompt: {
      en: text`There are ${toQuantity(total, noun)}. Put ${size} on each plate. How many plates do you fill?`,
      zh: text`有${toQuantity(total, noun)}，每${size}${noun.measureWord}放一盘，可以放几盘？`,
    },
    diagram: createUndividedPicture(noun, total),
    answer: createNumberAnswer(groupCount, { unit: PLATE }),
    hint: {
      en: text`Circle ${size} at a time, then count the circles.`,
      zh: text`每${size}${noun.measureWord}圈一圈，再数一数圈了几次。`,
    },
    steps: [
      {
        en: text`Count off ${size} at a time: ${counted.en}.`,
        zh: text`${size}个${size}个地数：${counted.zh}。`,
      },
      {
        en: text`That makes ${groupCount} groups.`,
        zh: text`${total}里面有${groupCount}个${size}。`,
        equation: math`${total} ÷ ${size} = ${groupCount}`,
        diagram: createGroupedPicture(noun, groupCount, size),
      },
    ],
    slips: {
      confusedGroupCountAndSize: size,
      subtractedInsteadOfDividing: total - size,
    },
  };
}

function askDivisionEquation({
  total,
  groupCount,
  size,
  noun,
}: Sharing): Problem {
  return {
    form: 'writeDivision',
    identity: `write:${total}÷${groupCount}`,
    prompt: {
      en: 'Each frame is one group. Write a division for these groups.',
      zh: '每个框里是一份。按图中的分法写一道除法算式。',
    },
    display: math`${total} ÷ □ = □`,
    diagram: createGroupedPicture(noun, groupCount, size),
    answer: createBoxesAnswer([groupCount, size], {
      alternatives: [[size, groupCount]],
      equivalents: 'reject',
    }),
    hint: {
      en: 'Count the groups, and count how many are in one group.',
      zh: '数一数平均分成了几份，每份有几个。',
    },
    steps: [
      {
        en: text`${total} is split into ${groupCount} equal groups, with ${size} in each.`,
        zh: text`把${total}平均分成${groupCount}份，每份是${size}。`,
        equation: math`${total} ÷ ${groupCount} = ${size}`,
      },
      {
        en: 'Check by putting the groups back together.',
        zh: '把各份合起来，用乘法验算。',
        equation: math`${groupCount} × ${size} = ${total}`,
      },
    ],
  };
}

export function generateEqualSharing(
  random: Random,
  { maxTotal }: Params,
): Problem {
  const [groupCount, size] = random.pickWhere(
    () => [random.pickInteger(2, 5), random.pickInteger(2, 6)],
    ([first, second]) => first * second <= maxTotal,
  );
  const sharing = {
    total: groupCount * size,
    groupCount,
    size,
    noun: random.pickOne(FOODS),
  };
  return random.pickOne([askShareSize, askGroupCount, askDivisionEquation])(
    sharing,
  );
}
