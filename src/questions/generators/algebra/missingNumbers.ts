import type { Expression, Step } from '../../authoring';

export function explainFilledBox(equation: Expression): Step {
  return {
    en: 'Put it in the box to check.',
    zh: '把它填进方框，检查一下。',
    equation,
  };
}
