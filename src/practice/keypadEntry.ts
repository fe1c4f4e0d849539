export const MAX_ENTRY_LENGTH = 14;

/** A digit, ".", "-", "/" or "backspace". */
export type KeypadKey = string;

export function isEntryFull(entry: string): boolean {
  return entry.replace('-', '').length >= MAX_ENTRY_LENGTH;
}

/** Applies one key. The minus key toggles the sign, and a key that cannot apply changes nothing. */
export function applyKey(entry: string, key: KeypadKey): string {
  if (key === 'backspace') {
    return entry.slice(0, -1);
  }
  if (key === '-') {
    return entry.startsWith('-') ? entry.slice(1) : `-${entry}`;
  }
  const isSecondPoint = key === '.' && /\.\d*$/.test(entry);
  const isMisplacedBar =
    key === '/' && (entry.includes('/') || !/\d/.test(entry));
  return isSecondPoint || isMisplacedBar || isEntryFull(entry)
    ? entry
    : entry + key;
}
