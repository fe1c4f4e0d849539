import type { KeyListener } from '../../src/services/Services';

const KEY_NAMES: Partial<Record<string, string>> = {
  Backspace: 'backspace',
  Enter: 'enter',
  ArrowLeft: 'left',
  ArrowRight: 'right',
  '。': '.',
  '−': '-',
};

/** After Tab, Enter presses the focused control. After typing or a click, it checks the answer. */
let isFocusFromTab = false;

addEventListener('pointerdown', () => (isFocusFromTab = false), true);
addEventListener(
  'keydown',
  ({ key }) => (isFocusFromTab ||= key === 'Tab'),
  true,
);

function readKey({
  key,
  ctrlKey,
  metaKey,
  altKey,
}: KeyboardEvent): string | undefined {
  if (ctrlKey || metaKey || altKey || (key === 'Enter' && isFocusFromTab)) {
    return undefined;
  }
  const character = key.normalize('NFKC');
  return /^[\d./-]$/.test(character) ? character : KEY_NAMES[key];
}

export function subscribeToKeys(listener: KeyListener): () => void {
  function handleKeyDown(event: KeyboardEvent) {
    const key = readKey(event);
    if (key && listener(key)) {
      isFocusFromTab = false;
      event.preventDefault();
      event.stopImmediatePropagation();
    }
  }
  addEventListener('keydown', handleKeyDown, true);
  return () => removeEventListener('keydown', handleKeyDown, true);
}
