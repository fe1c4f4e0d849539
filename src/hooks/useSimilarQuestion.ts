import { useState } from 'react';
import { getTopic } from '../curriculum/catalog';
import { pickSimilarQuestion } from '../questions/pickQuestion';
import { buildQuestion, type Question } from '../questions/question';
import type { QuestionParams } from '../types/navigation';
import { useRuntime } from './useRuntime';

/** A different question of the same kind as `original`, picked once. */
export function useSimilarQuestion(original: QuestionParams): Question {
  const { createSeed } = useRuntime().services;
  const [question] = useState(() => {
    const topic = getTopic(original.topicId);
    return pickSimilarQuestion(
      topic,
      buildQuestion(topic, original),
      createSeed(),
    );
  });
  return question;
}
