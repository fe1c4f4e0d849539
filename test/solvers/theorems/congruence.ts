// A part of △ABC is a side, such as "AB", or the vertex of an angle, such as "A".

const MATCHING_VERTICES = { A: 'D', B: 'E', C: 'F' };

/** The parts of △ABC that carry the same mark as their match in △DEF. */
function listMarkedParts({ segments = [], angles = [] }) {
  const marks = Object.fromEntries([
    ...segments.map(({ ends, tickCount }) => [ends, tickCount]),
    ...angles.map(({ vertices, arcCount, isRight }) => [
      vertices[1],
      isRight ? 'right' : arcCount,
    ]),
  ]);
  return ['AB', 'BC', 'AC', 'A', 'B', 'C'].filter(part => {
    const match = part.replace(/./g, vertex => MATCHING_VERTICES[vertex]);
    return marks[part] && marks[part] === marks[match];
  });
}

/** The test that uses exactly these three parts, or null. */
function findTestName(parts, hasRightAngle) {
  const sides = parts.filter(part => part.length === 2);
  const vertices = parts.filter(part => part.length === 1);
  const isIncluded = sides.every(side =>
    vertices.every(vertex => side.includes(vertex)),
  );
  if (new Set(parts).size !== 3 || sides.length === 0) {
    return null;
  }
  if (sides.length === 3) {
    return 'SSS';
  }
  if (sides.length === 1) {
    return isIncluded ? 'ASA' : 'AAS';
  }
  if (isIncluded) {
    return 'SAS';
  }
  return hasRightAngle ? 'HL' : null;
}

export function solveCongruenceTest({ form, text, diagram }) {
  const parts = listMarkedParts(diagram);
  const hasRightAngle = diagram.angles.some(({ isRight }) => isRight);
  if (form === 'nameTest') {
    return findTestName(parts, hasRightAngle);
  }
  const expectedName = text.match(/completes the (\w+) test/)?.[1] ?? null;
  return ({ expression }) =>
    findTestName([...parts, expression.items[0].name], hasRightAngle) ===
    expectedName;
}
