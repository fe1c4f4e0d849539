import {
  createNumberAnswer,
  joinSentences,
  math,
  text,
  type Problem,
  type Sentence,
  type ShapeDiagram,
  type Value,
} from '../../authoring';
import { extendFigure } from './figureMarks';

type FigureQuestion = Pick<Problem, 'prompt' | 'diagram' | 'answer'>;

/** The prompt states the figure's description, then `request`. */
export function createFigurePrompt(
  figure: ShapeDiagram,
  request: Sentence,
): Pick<Problem, 'prompt' | 'diagram'> {
  const { en, zh } = joinSentences([figure.description, request]);
  return { prompt: { en, zh: text`如图，${zh}` }, diagram: figure };
}

export function createAngleQuestion(
  figure: ShapeDiagram,
  vertices: string,
  degrees: number,
  name = vertices,
): FigureQuestion {
  const angle = math`∠${name}`;
  return {
    ...createFigurePrompt(
      extendFigure(figure, { angles: [{ vertices, label: math`?` }] }),
      { en: text`Find ${angle}.`, zh: text`求${angle}的度数。` },
    ),
    answer: createNumberAnswer(degrees, { layout: math`${angle} = □°` }),
  };
}

/** For elementary grades, where angles are not yet named by three letters. */
export function createMarkedAngleQuestion(
  figure: ShapeDiagram,
  vertices: string,
  degrees: number,
): FigureQuestion {
  return {
    ...createFigurePrompt(
      extendFigure(figure, { angles: [{ vertices, label: math`?` }] }),
      {
        en: 'Find the angle with the question mark.',
        zh: '标问号的角是多少度？',
      },
    ),
    answer: createNumberAnswer(degrees, { layout: math`□°` }),
  };
}

export function createLengthQuestion(
  figure: ShapeDiagram,
  ends: string,
  length: Value,
  { hasQuestionMark = true } = {},
): FigureQuestion {
  const label = hasQuestionMark ? math`?` : undefined;
  return {
    ...createFigurePrompt(
      extendFigure(figure, { segments: [{ ends, label, color: 'yellow' }] }),
      { en: text`Find ${math`${ends}`}.`, zh: text`求${math`${ends}`}的长。` },
    ),
    answer: createNumberAnswer(length, { layout: math`${ends} = □` }),
  };
}

export function createVariableQuestion(
  figure: ShapeDiagram,
  value: number,
): FigureQuestion {
  return {
    ...createFigurePrompt(figure, {
      en: text`Find ${math`x`}.`,
      zh: text`求${math`x`}的值。`,
    }),
    answer: createNumberAnswer(value, { layout: math`x = □` }),
  };
}

export function createAreaQuestion(
  figure: ShapeDiagram,
  triangle: string,
  area: Value,
): FigureQuestion {
  return {
    ...createFigurePrompt(figure, {
      en: text`Find the area of ${math`△${triangle}`}.`,
      zh: text`求${math`△${triangle}`}的面积。`,
    }),
    answer: createNumberAnswer(area),
  };
}

export function createPerimeterQuestion(
  figure: ShapeDiagram,
  triangle: string,
  perimeter: Value,
): FigureQuestion {
  return {
    ...createFigurePrompt(figure, {
      en: text`Find the perimeter of ${math`△${triangle}`}.`,
      zh: text`求${math`△${triangle}`}的周长。`,
    }),
    answer: createNumberAnswer(perimeter),
  };
}
