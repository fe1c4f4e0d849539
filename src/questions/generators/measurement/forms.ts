import type { GeneratorContext, Problem, Random } from '../../authoring';

type FormBuilder<Params> = (random: Random, params: Params) => Problem;

/** Picks one of `basicForms`, or at the full level one of both lists. A form in both is twice as likely. */
export function pickForm<Params = void>(
  random: Random,
  { level }: GeneratorContext,
  basicForms: readonly FormBuilder<Params>[],
  advancedForms: readonly FormBuilder<Params>[],
): FormBuilder<Params> {
  return random.pickOne(
    level === 'easy' ? basicForms : [...basicForms, ...advancedForms],
  );
}
