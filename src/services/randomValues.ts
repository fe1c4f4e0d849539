import { MAX_SEED } from '../math/random';

export function createRandomSeed(): number {
  return Math.floor(Math.random() * MAX_SEED);
}

/** A version 4 UUID. Ids never leave the device, so they need no cryptographic source. */
export function createUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(
    /[xy]/g,
    placeholder => {
      const digit = Math.floor(Math.random() * 16);
      return (placeholder === 'x' ? digit : 8 + (digit % 4)).toString(16);
    },
  );
}
