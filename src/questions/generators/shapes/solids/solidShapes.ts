import type { SolidDiagram } from '../../../../figures/diagrams/common/solid/solidDiagram';
import {
  createChoiceAnswer,
  pickForLevel,
  Random,
  type GeneratorContext,
  type Problem,
} from '../../../authoring';
import { pickOthers } from '../selection';
import {
  BASIC_SOLID_KINDS,
  BASIC_SOLIDS,
  type BasicSolidKind,
} from './basicSolids';
import { getKindName, pickSolidFigure } from './solidCatalog';

const TOUCH_HINT = {
  en: 'Imagine holding each one. Is it flat, round or pointy? Can it roll?',
  zh: '想象摸一摸：它是平平的、圆圆的，还是尖尖的？能不能滚？',
};

/** An option's description is spoken, so it must not repeat a name that the prompt asks for. */
function pickUnnamedFigure(random: Random, kind: BasicSolidKind): SolidDiagram {
  return {
    ...pickSolidFigure(random, kind),
    description: BASIC_SOLIDS[kind].appearance,
  };
}

function createSolidChoice(
  random: Random,
  kind: BasicSolidKind,
  pickFigure: typeof pickUnnamedFigure = pickSolidFigure,
) {
  const { trait, similarSolidKind } = BASIC_SOLIDS[kind];
  const name = getKindName(kind);
  const correct = pickFigure(random, kind);
  // A cube is a cuboid, so it is never offered against one.
  const otherKinds = pickOthers(
    random,
    BASIC_SOLID_KINDS,
    kind,
    similarSolidKind,
    kind === 'cuboid' ? 'cube' : undefined,
  );
  return {
    answer: createChoiceAnswer(
      correct,
      otherKinds.map(other => pickFigure(random, other)),
    ),
    hint: TOUCH_HINT,
    steps: [
      {
        en: `This one ${trait.en}. It is a ${name.en}.`,
        zh: `这个图形${trait.zh}，它是${name.zh}。`,
      },
    ],
    slips: {
      confusedSimilarSolids:
        similarSolidKind && pickFigure(random, similarSolidKind),
    },
  };
}

function askByName(random: Random, kind: BasicSolidKind): Problem {
  const name = getKindName(kind);
  const [example] = BASIC_SOLIDS[kind].objects;
  return {
    form: 'byName',
    prompt: { en: `Tap the ${name.en}.`, zh: `哪一个是${name.zh}？点一点它。` },
    ...createSolidChoice(random, kind, pickUnnamedFigure),
    hint: {
      en: `A ${name.en} is shaped like ${example.en}.`,
      zh: `想一想${example.zh}的样子，它就是${name.zh}。`,
    },
    identity: `name ${kind}`,
    hidesNumberWords: true,
  };
}

function askLikeObject(random: Random, kind: BasicSolidKind): Problem {
  const object = random.pickOne(BASIC_SOLIDS[kind].objects);
  return {
    form: 'likeObject',
    prompt: {
      en: `Which one looks most like ${object.en}?`,
      zh: `哪个图形最像${object.zh}？`,
    },
    ...createSolidChoice(random, kind),
    identity: object.en,
  };
}

function askByTrait(random: Random, kind: BasicSolidKind): Problem {
  const { trait } = BASIC_SOLIDS[kind];
  return {
    form: 'byTrait',
    prompt: { en: `Which one ${trait.en}?`, zh: `哪个图形${trait.zh}？` },
    ...createSolidChoice(random, kind),
    identity: `trait ${kind}`,
  };
}

export function generateSolidShapes(
  random: Random,
  _params: object,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askByName, askLikeObject],
    [askByTrait],
  )(random, random.pickOne(BASIC_SOLID_KINDS));
}
