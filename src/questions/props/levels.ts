import type { Random } from '../../math/random';
import type { Level } from '../../types/curriculum';

/** Picks from `basic`, or at the full level from both lists. An item in both is twice as likely. */
export function pickForLevel<const Basic, const Advanced = Basic>(
  random: Random,
  level: Level,
  basic: readonly Basic[],
  advanced: readonly Advanced[],
): Basic | Advanced {
  return random.pickOne<Basic | Advanced>(
    level === 'easy' ? basic : [...basic, ...advanced],
  );
}
