import type { Language } from '../types/language';

export const SPEECH_RATES = [0.5, 0.75, 1, 1.25, 1.5];

export interface Speaker {
  /** Resolves when the line has been spoken or stopped. `rate` 1 is normal speed. */
  speak(text: string, language: Language, rate: number): Promise<void>;
  stop(): void;
  isAvailable(language: Language): Promise<boolean>;
}
