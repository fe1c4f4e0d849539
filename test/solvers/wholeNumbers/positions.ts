function listNamesFromFlag(diagramText) {
  const names = diagramText.match(/: (.+)\./)[1].split(', ');
  return (names[0] === 'flag' ? names : names.reverse()).slice(1);
}

export function solveMemberAtPosition({ text, numbers, diagramText }) {
  const names = listNamesFromFlag(diagramText);
  const positionsByWord = {
    first: 1,
    middle: (names.length + 1) / 2,
    last: names.length,
  };
  const position = numbers[0] ?? positionsByWord[text.match(/(\w+)\?$/)[1]];
  return choice => choice.diagram.noun.one === names[position - 1];
}

export function solveCountAhead({ text, diagramText }) {
  return listNamesFromFlag(diagramText).findIndex(name =>
    text.endsWith(`the ${name}?`),
  );
}

export function solvePosition(view) {
  return solveCountAhead(view) + 1;
}
