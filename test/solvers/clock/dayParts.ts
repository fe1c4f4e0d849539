import { findUnique } from '../search';

const DAY_PARTS = [
  { sky: 'risingSun', pattern: /morning|wake|breakfast|out of our pajamas/i },
  { sky: 'highSun', pattern: /noon|lunch/i },
  {
    sky: 'moonAndStars',
    pattern: /night|to bed|flashlight|fireworks|fireflies/i,
  },
];

export function solveDayPart({ text }) {
  const mentioned = findUnique(DAY_PARTS, ({ pattern }) => pattern.test(text));
  const index = DAY_PARTS.indexOf(mentioned) + (text.includes('next') ? 1 : 0);
  return ({ diagram }) =>
    diagram.view === DAY_PARTS[index % DAY_PARTS.length].sky;
}
