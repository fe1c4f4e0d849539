import {
  createChoiceAnswer,
  toSymbol,
  type ChoiceAnswerDraft,
} from '../../authoring';

type ComparisonSign = '<' | '=' | '>';

const SIGNS: ComparisonSign[] = ['<', '=', '>'];

export const SIGN_PROMPT = {
  en: 'Which sign goes in the circle?',
  zh: '比一比，圆圈里应该填什么符号？',
};

export function findSign(left: number, right: number): ComparisonSign {
  return SIGNS[Math.sign(left - right) + 1];
}

export function createSignAnswer(
  left: number,
  right: number,
): ChoiceAnswerDraft {
  return createChoiceAnswer(
    toSymbol(findSign(left, right)),
    SIGNS.map(toSymbol),
  );
}
