/** The 32-bit FNV-1a hash of the UTF-16 code units, in base 36. */
export function hashText(text: string): string {
  /* eslint-disable no-bitwise -- FNV-1a is defined on 32-bit integers */
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(36);
  /* eslint-enable no-bitwise */
}
