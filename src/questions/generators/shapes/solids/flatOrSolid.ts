import {
  createChoiceAnswer,
  pickForLevel,
  Random,
  type GeneratorContext,
  type Problem,
} from '../../../authoring';
import { BASIC_KINDS } from '../flat/basicShapes';
import { createSmallOption, pickUprightFigure } from '../flat/flatFigures';
import { FLAT_SHAPES } from '../flat/flatShapes';
import type { FlatKind } from '../flat/outlines';
import { pickOthers } from '../selection';
import { BASIC_SOLID_KINDS, BASIC_SOLIDS } from './basicSolids';
import {
  createSolidFigure,
  getKindName,
  pickSolidFigure,
  type SolidKind,
} from './solidCatalog';

const FLAT_OR_SOLID_HINT = {
  en: 'A flat shape is like a drawing on paper. A solid is thick, like a block you can hold.',
  zh: '平面图形像画在纸上的画；立体图形像积木，可以拿在手里。',
};

/** How a base appears in an oblique drawing of its solid. */
const FORESHORTENED_KINDS: Partial<Record<FlatKind, FlatKind>> = {
  circle: 'oval',
  rectangle: 'parallelogram',
};

/** `others` are shapes that no face of the solid has. */
const BASE_FACES: readonly {
  kind: SolidKind;
  face: FlatKind;
  others: FlatKind[];
}[] = [
  { kind: 'cube', face: 'square', others: ['circle', 'triangle', 'hexagon'] },
  {
    kind: 'cuboid',
    face: 'rectangle',
    others: ['circle', 'triangle', 'parallelogram'],
  },
  { kind: 'cylinder', face: 'circle', others: ['oval', 'triangle', 'square'] },
  { kind: 'cone', face: 'circle', others: ['oval', 'triangle', 'square'] },
  {
    kind: 'triangularPrism',
    face: 'triangle',
    others: ['circle', 'hexagon', 'oval'],
  },
];

function askSolid(random: Random): Problem {
  const kind = random.pickOne(BASIC_SOLID_KINDS);
  const { similarFlatKind } = BASIC_SOLIDS[kind];
  const name = getKindName(kind);
  const correct = pickSolidFigure(random, kind);
  return {
    form: 'solid',
    prompt: { en: 'Tap the solid shape.', zh: '哪个是立体图形？点一点它。' },
    answer: createChoiceAnswer(
      correct,
      pickOthers<FlatKind>(random, BASIC_KINDS, similarFlatKind).map(other =>
        pickUprightFigure(random, other),
      ),
    ),
    hint: FLAT_OR_SOLID_HINT,
    steps: [
      {
        en: `A ${name.en} takes up space, so it is solid. The others are flat.`,
        zh: `${name.zh}可以拿在手里，是立体图形。别的都是平面图形。`,
      },
    ],
    slips: { confusedFlatAndSolid: pickUprightFigure(random, similarFlatKind) },
    identity: `solid ${kind}`,
  };
}

function askFlat(random: Random): Problem {
  const [solidKind, ...otherKinds] = random.shuffleItems(BASIC_SOLID_KINDS);
  const kind = BASIC_SOLIDS[solidKind].similarFlatKind;
  const { name } = FLAT_SHAPES[kind];
  const correct = pickUprightFigure(random, kind);
  return {
    form: 'flat',
    prompt: { en: 'Tap the flat shape.', zh: '哪个是平面图形？点一点它。' },
    answer: createChoiceAnswer(
      correct,
      otherKinds.map(other => pickSolidFigure(random, other)),
    ),
    hint: FLAT_OR_SOLID_HINT,
    steps: [
      {
        en: `A ${name.en} lies flat on paper. The others are solid.`,
        zh: `${name.zh}画在纸上，平平的，是平面图形。别的都是立体图形。`,
      },
    ],
    slips: { confusedFlatAndSolid: pickSolidFigure(random, solidKind) },
    identity: `flat ${kind}`,
  };
}

function askBaseFace(random: Random): Problem {
  const { kind, face, others } = random.pickOne(BASE_FACES);
  const { name } = FLAT_SHAPES[face];
  const foreshortenedKind = FORESHORTENED_KINDS[face];
  return {
    form: 'baseFace',
    prompt: {
      en: 'Stamp the bottom of this block on paper. What shape do you get?',
      zh: '用这块积木的底面在纸上印一下，会印出哪个图形？',
    },
    diagram: createSolidFigure(kind, 'yellow'),
    answer: createChoiceAnswer(
      createSmallOption(face),
      others.map(createSmallOption),
    ),
    hint: {
      en: 'Imagine picking it up and looking underneath.',
      zh: '想象把它拿起来，看看底下是什么样子。',
    },
    steps: [
      {
        en: `The bottom of this block is a flat ${name.en}.`,
        zh: `这块积木的底面是平平的${name.zh}。`,
      },
    ],
    slips: {
      choseForeshortenedShape:
        foreshortenedKind && createSmallOption(foreshortenedKind),
    },
  };
}

export function generateFlatOrSolid(
  random: Random,
  _params: object,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askSolid, askFlat],
    [askBaseFace],
  )(random);
}
