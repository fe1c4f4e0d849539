import {
  COUNTABLE_NOUNS,
  createChoiceAnswer,
  createRange,
  joinAsList,
  sortAscending,
  text,
  toQuantity,
  type Diagram,
  type Problem,
  type Random,
} from '../../authoring';
import {
  COUNTER_COLORS,
  createGroupPicture,
  type CountRange,
} from './counting';
import {
  createMatchedRows,
  explainMatching,
  MATCHING_PAIRS,
  ROW_COLORS,
} from './matching';

function askExtremeGroup(
  random: Random,
  { minCount, maxCount }: CountRange,
  isMore: boolean,
): Problem {
  const noun = random.pickOne(COUNTABLE_NOUNS);
  const color = random.pickOne(COUNTER_COLORS);
  const counts = sortAscending(
    random.pickMany(createRange(minCount, maxCount), 4),
  );
  const pictures = counts.map(count => createGroupPicture(noun, count, color));
  const lastIndex = counts.length - 1;
  const [targetIndex, oppositeIndex] = isMore ? [lastIndex, 0] : [0, lastIndex];
  const word = isMore
    ? { en: 'most', zh: '最多' }
    : { en: 'fewest', zh: '最少' };
  const countList = joinAsList(counts.slice(0, lastIndex));
  const target = toQuantity(counts[targetIndex], noun);
  return {
    form: isMore ? 'findMost' : 'findFewest',
    identity: `${word.en}:${counts}`,
    prompt: {
      en: `Tap the group with the ${word.en} ${noun.other}.`,
      zh: `哪一组的${noun.zh}${word.zh}？`,
    },
    answer: createChoiceAnswer(pictures[targetIndex], pictures),
    hint: {
      en: `Count each group. Which one ends on the ${isMore ? 'biggest' : 'smallest'} number?`,
      zh: `每一组都数一数，哪一组数到的数最${isMore ? '大' : '小'}？`,
    },
    steps: [
      {
        en: text`Count each group. The groups have ${countList.en} and ${counts[lastIndex]}.`,
        zh: text`数一数，这几组从少到多是${countList.zh}和${counts[lastIndex]}。`,
      },
      {
        en: text`The group with ${target} has the ${word.en}.`,
        zh: text`有${target}的这一组${word.zh}。`,
      },
    ],
    slips: { confusedMostAndFewest: pictures[oppositeIndex] },
  };
}

function askRow(random: Random, params: CountRange, isMore: boolean): Problem {
  const largerCount = random.pickInteger(3, Math.min(7, params.maxCount));
  const counts = random.shuffleItems([
    largerCount,
    largerCount - random.pickInteger(1, 2),
  ]);
  const nouns = random.pickOne(MATCHING_PAIRS);
  const largerIndex = counts.indexOf(largerCount);
  const [larger, smaller] = [nouns[largerIndex], nouns[1 - largerIndex]];
  const pictures = nouns.map<Diagram>((noun, index) => ({
    type: 'picture',
    noun,
    color: ROW_COLORS[index],
  }));
  const targetIndex = isMore ? largerIndex : 1 - largerIndex;
  const word = isMore ? { en: 'more', zh: '多' } : { en: 'fewer', zh: '少' };
  return {
    form: isMore ? 'rowWithMore' : 'rowWithFewer',
    identity: `${word.en}:${counts}`,
    prompt: {
      en: `Are there ${word.en} ${nouns[0].other} or ${word.en} ${nouns[1].other}?`,
      zh: `比一比，${nouns[0].zh}${word.zh}还是${nouns[1].zh}${word.zh}？`,
    },
    diagram: createMatchedRows(nouns, counts),
    answer: createChoiceAnswer(pictures[targetIndex], pictures),
    hint: {
      en: `Match each one on top with one below. Which row ${isMore ? 'has some left over' : 'runs out first'}?`,
      zh: `上下一个对一个，哪一行${isMore ? '有多出来的' : '不够'}？`,
    },
    steps: [
      explainMatching(nouns, counts),
      {
        en: `The ${smaller.other} run out first, so there are ${word.en} ${nouns[targetIndex].other}.`,
        zh: `${larger.zh}有多出来的，所以${nouns[targetIndex].zh}${word.zh}。`,
      },
    ],
    slips: { confusedMostAndFewest: pictures[1 - targetIndex] },
  };
}

export function generateMoreAndFewer(
  random: Random,
  params: CountRange,
): Problem {
  return random.pickOne([askExtremeGroup, askExtremeGroup, askRow])(
    random,
    params,
    random.pickBoolean(),
  );
}
