export const MISSING_NUMBER_PROMPT = {
  en: 'Find the missing number.',
  zh: '在方框里填上合适的数。',
};
