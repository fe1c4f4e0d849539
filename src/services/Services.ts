import type { Repository } from '../storage/Repository';
import type { Language } from '../types/language';
import type { Speaker } from '../voice/Speaker';

export interface ScreenReader {
  isEnabled(): boolean;
  announce(text: string): void;
}

/** Returns whether the key was used. Keys are keypad keys, "enter", "left" and "right". */
export type KeyListener = (key: string) => boolean;

/** Everything that the app needs from the device it runs on. */
export interface Services {
  repository: Repository;
  speaker: Speaker;
  screenReader: ScreenReader;
  deviceLanguage: Language;
  /** Opens the share sheet. It may never settle, so nothing waits for it. */
  shareText(text: string): Promise<void>;
  logError(error: unknown): void;
  /** For an exception that escapes an event handler or timer. Returns the function that unsubscribes. */
  subscribeToFatalErrors(listener: () => void): () => void;
  /** A seed for a new session or gate question. */
  createSeed(): number;
  /** Absent where there are no hardware key events. Returns the function that unsubscribes. */
  subscribeToKeys?(listener: KeyListener): () => void;
}
