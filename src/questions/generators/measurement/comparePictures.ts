import {
  createChoiceAnswer,
  type Bilingual,
  type Diagram,
  type Problem,
  type Random,
  type Sentence,
} from '../../authoring';

interface Superlative extends Bilingual {
  form: string;
}

interface PictureComparison {
  /** From the least to the greatest. */
  pictures: Diagram[];
  least: Superlative;
  greatest: Superlative;
  hint: Sentence;
  /** Why the least and the greatest picture is the answer. */
  reasons: [least: Sentence, greatest: Sentence];
}

export interface ComparisonParams {
  optionCount: number;
}

export function askExtremePicture(
  random: Random,
  { pictures, least, greatest, hint, reasons }: PictureComparison,
): Problem {
  const isGreatest = random.pickBoolean();
  const ordered = isGreatest ? [...pictures].reverse() : pictures;
  const { form, en, zh } = isGreatest ? greatest : least;
  return {
    form,
    prompt: { en: `Tap the ${en}.`, zh: `点一点${zh}。` },
    answer: createChoiceAnswer(ordered[0], ordered),
    hint,
    steps: [reasons[isGreatest ? 1 : 0]],
    slips: {
      choseOppositeMeasure: ordered.at(-1),
      comparedOnlySomeObjects: ordered[1],
    },
    hidesNumberWords: true,
  };
}
