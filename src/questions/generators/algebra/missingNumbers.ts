import type { Expression, Step } from '../../authoring';

export const MISSING_NUMBER_PROMPT = {
  en: 'Find the missing number.',
  zh: '方框里应该填几？',
};

export function explainFilledBox(equation: Expression): Step {
  return {
    en: 'Put it in the box to check.',
    zh: '把它填进方框，检查一下。',
    equation,
  };
}
