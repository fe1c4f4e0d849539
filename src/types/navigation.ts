import type { Level } from './curriculum';
import type { Currency } from './language';

/** Names a question by what is needed to build it again. */
export interface QuestionParams {
  topicId: string;
  seed: number;
  level: Level;
  currency: Currency;
}

export type RootStackParams = {
  Profiles: undefined;
  AddLearner: undefined;
  EditLearner: undefined;
  Home: undefined;
  Browser: undefined;
  Search: undefined;
  Stickers: undefined;
  Practice: undefined;
  Example: QuestionParams;
  Summary: undefined;
  Review: undefined;
  SimilarQuestion: QuestionParams;
  Progress: undefined;
  TopicProgress: { learnerId: string; topicId: string };
  Settings: undefined;
  About: undefined;
};
