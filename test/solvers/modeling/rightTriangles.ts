import { collectNodes, evaluate, isClose } from '../evaluate';

/** The side whose length the story gives, and the side that it asks for. */
const STORY_SIDES = {
  boatDistance: ['opposite', 'adjacent'],
  cableLength: ['opposite', 'hypotenuse'],
  flightPath: ['adjacent', 'hypotenuse'],
  kiteHeight: ['hypotenuse', 'opposite'],
  slideReach: ['hypotenuse', 'adjacent'],
  towerHeight: ['adjacent', 'opposite'],
};

/** A triangle similar to the story's, completed from one stated ratio by the Pythagorean theorem. */
function buildTriangle({ items: [call, ratioNode] }) {
  const ratio = evaluate(ratioNode);
  const otherLeg = Math.sqrt(1 - ratio ** 2);
  return {
    sin: { opposite: ratio, adjacent: otherLeg, hypotenuse: 1 },
    cos: { opposite: otherLeg, adjacent: ratio, hypotenuse: 1 },
    tan: { opposite: ratio, adjacent: 1, hypotenuse: Math.hypot(1, ratio) },
  }[call.name];
}

/** Every stated ratio must lead to the same length, because a learner may start from any of them. */
export function solveRightTriangle({ form, values, numbers: [givenLength] }) {
  const [givenSide, requestedSide] = STORY_SIDES[form];
  const lengths = collectNodes(values)
    .filter(({ kind }) => kind === 'relation')
    .map(buildTriangle)
    .map(sides => (givenLength * sides[requestedSide]) / sides[givenSide]);
  if (!lengths.every(length => isClose(length, lengths[0]))) {
    throw new Error(`The stated ratios give different lengths: ${lengths}`);
  }
  return lengths[0];
}
