import {
  constructTriangleFromAngles,
  createChoiceAnswer,
  math,
  pickForLevel,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
  type ShapeDiagram,
  type Step,
} from '../../authoring';
import {
  classifyParts,
  CRITERION_PARTS,
  describeEquality,
  GENERAL_CRITERIA,
  getCriterionName,
  markParts,
  PART_INDEXES,
  pickParts,
  type Criterion,
} from './congruenceCriteria';
import { createFigure, extendFigure, markRightAngle } from './figureMarks';
import { createFigurePrompt } from './figureQuestions';
import { constructTrianglePair } from './triangles';

interface Params {
  criteria: Criterion[];
}

const HINT = {
  en: 'Count the sides and the angles, then check which part lies between the other two.',
  zh: '先数有几组边、几组角，再看是不是夹角或夹边。',
};

const CONFUSABLE_CRITERIA: Partial<Record<Criterion, Criterion>> = {
  ASA: 'AAS',
  AAS: 'ASA',
  HL: 'SAS',
};

const HYPOTENUSE_AND_LEG = [1, 3];

function createMarkedPair(
  random: Random,
  partIndexes: number[],
  isRight = false,
): ShapeDiagram {
  const triangle = isRight
    ? constructTriangleFromAngles(random.pickInteger(35, 55, 20), 90)
    : constructTriangleFromAngles(
        random.pickInteger(70, 80, 5),
        random.pickInteger(40, 45, 5),
      );
  const figure = createFigure(random, {
    ...constructTrianglePair(random, triangle),
    ...markParts(partIndexes),
    description: {
      en: text`Equal parts of ${math`△ABC`} and ${math`△DEF`} are marked alike.`,
      zh: text`${math`△ABC`}和${math`△DEF`}中，标记相同的边或角相等。`,
    },
  });
  return extendFigure(figure, {
    angles: isRight ? ['ACB', 'DFE'].map(markRightAngle) : [],
  });
}

function explainCriterion(criterion: Criterion): Step {
  const parts = CRITERION_PARTS[criterion];
  return {
    en: text`These are ${parts.en}, so the test is ${getCriterionName(criterion)}.`,
    zh: text`${parts.zh}分别相等，判定依据是${getCriterionName(criterion)}。`,
  };
}

function askCriterion(random: Random, { criteria }: Params): Problem {
  const criterion = random.pickOne(criteria);
  const isRight = criterion === 'HL';
  const partIndexes = isRight
    ? HYPOTENUSE_AND_LEG
    : pickParts(random, criterion);
  const confusable = CONFUSABLE_CRITERIA[criterion];
  return {
    form: 'nameTest',
    ...createFigurePrompt(createMarkedPair(random, partIndexes, isRight), {
      en: 'Which congruence test uses exactly these parts?',
      zh: '直接用这些条件判定全等，依据是什么？',
    }),
    answer: createChoiceAnswer(
      getCriterionName(criterion),
      GENERAL_CRITERIA.map(getCriterionName),
    ),
    hint: HINT,
    steps: [
      {
        en: 'Read the marks.',
        zh: '读出图中的条件。',
        equation: [
          ...(isRight ? [math`∠C = ∠F = 90°`] : []),
          ...partIndexes.map(describeEquality),
        ],
      },
      explainCriterion(criterion),
    ],
    slips: {
      misjudgedIncludedPart: confusable && getCriterionName(confusable),
    },
    identity: `name ${criterion} ${partIndexes}`,
  };
}

function askMissingCondition(random: Random): Problem {
  const criterion = random.pickOne(GENERAL_CRITERIA);
  const [missing, ...given] = random.shuffleItems(pickParts(random, criterion));
  const classifyWith = (partIndex: number) =>
    classifyParts([...given, partIndex]);
  const wrongParts = PART_INDEXES.filter(
    partIndex =>
      !given.includes(partIndex) && classifyWith(partIndex) !== criterion,
  );
  const misplaced = wrongParts.find(partIndex => partIndex % 2 === missing % 2);
  const name = getCriterionName(criterion);
  return {
    form: 'missingCondition',
    ...createFigurePrompt(createMarkedPair(random, given), {
      en: text`Which extra fact completes the ${name} test?`,
      zh: text`要直接用${name}判定全等，还需添加哪个条件？`,
    }),
    answer: createChoiceAnswer(
      describeEquality(missing),
      wrongParts.map(describeEquality),
    ),
    hint: HINT,
    steps: [
      {
        en: 'The marks give two pairs of equal parts.',
        zh: '图中已有两个条件。',
        equation: given.map(describeEquality),
      },
      {
        en: text`${name} needs ${CRITERION_PARTS[criterion].en}, so add this.`,
        zh: text`${name}要求${CRITERION_PARTS[criterion].zh}分别相等，所以添加这个条件。`,
        equation: describeEquality(missing),
      },
    ],
    slips: {
      misjudgedIncludedPart:
        misplaced === undefined ? undefined : describeEquality(misplaced),
    },
    identity: `missing ${criterion} ${Math.min(...given)} ${Math.max(...given)}`,
  };
}

function askInsufficientCondition(random: Random): Problem {
  const criterion = random.pickOne(['SSA', 'SSA', 'AAA']);
  const [extra, ...given] = random.shuffleItems(pickParts(random, criterion));
  const sufficient = PART_INDEXES.filter(
    partIndex =>
      !given.includes(partIndex) &&
      GENERAL_CRITERIA.includes(classifyParts([...given, partIndex])),
  );
  return {
    form: 'insufficientCondition',
    ...createFigurePrompt(createMarkedPair(random, given), {
      en: 'Which extra fact is not enough to prove them congruent?',
      zh: '添加哪个条件后，仍不能判定它们全等？',
    }),
    answer: createChoiceAnswer(
      describeEquality(extra),
      sufficient.map(describeEquality),
    ),
    hint: {
      en: 'Add each fact in turn and try to name a congruence test.',
      zh: '把每个条件分别添上，看能不能找到对应的判定方法。',
    },
    steps: [
      ...sufficient.map(partIndex => {
        const name = getCriterionName(classifyParts([...given, partIndex]));
        return {
          en: text`With ${describeEquality(partIndex)}, the test is ${name}.`,
          zh: text`添加${describeEquality(partIndex)}，可用${name}判定。`,
        };
      }),
      {
        en: text`With ${describeEquality(extra)} you have ${CRITERION_PARTS[criterion].en}, which does not prove congruence.`,
        zh: text`添加${describeEquality(extra)}，只有${CRITERION_PARTS[criterion].zh}分别相等，不能判定全等。`,
      },
    ],
    slips: {
      overlookedCongruenceTest: describeEquality(random.pickOne(sufficient)),
    },
    identity: `insufficient ${Math.min(...given)} ${Math.max(...given)}`,
  };
}

export function generateCongruenceTests(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askCriterion],
    [askMissingCondition, askInsufficientCondition],
  )(random, params);
}
