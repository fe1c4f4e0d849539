/** Maps the field names listed in `text` to their two-digit values. Empty if `code` is not six digits. */
function parseCode(text, code) {
  const names = text.match(/the (\w+), (\w+) and (\w+) in that order/).slice(1);
  const fields = code.match(/^(\d\d)(\d\d)(\d\d)$/)?.slice(1) ?? [];
  return Object.fromEntries(
    fields.map((field, index) => [names[index], Number(field)]),
  );
}

export function solveMatchingCode({ text }) {
  const expectedFields = [...text.matchAll(/(\w+) (\d+)/g)];
  return choice => {
    const fields = parseCode(text, choice.text);
    return expectedFields.every(
      ([, name, value]) => fields[name] === Number(value),
    );
  };
}

export function solveCodeField({ text, display }) {
  const [, name] = text.match(/What is the (\w+) number/);
  return parseCode(text, display.written.en)[name];
}
