export const SESSION_LENGTH = 10;

export const NEXT_QUESTION_DELAY_MS = 1200;

export const DOUBLE_TAP_MS = 500;

/** How long a young learner may do nothing before the prompt is repeated. */
export const HESITATION_DELAY_MS = 15_000;

/** Fewer attempts than this say too little about a topic. */
export const MIN_SIGNIFICANT_ATTEMPTS = 5;
