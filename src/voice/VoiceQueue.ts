import type { Language } from '../types/language';
import type { Speaker } from './Speaker';

export interface Utterance {
  text: string;
  language: Language;
  rate: number;
  /** Finishes even if its screen is left, as praise does when the summary opens. */
  outlastsScreen?: boolean;
}

const TIMEOUT_BASE_MS = 3000;
/** About twice the time that a character takes at normal speed. */
const TIMEOUT_MS_PER_CHARACTER: Record<Language, number> = { en: 140, zh: 500 };

/** Speaks one line at a time, and moves on after a timeout if the engine never reports the end. */
export class VoiceQueue {
  private waiting: Utterance[] = [];
  private current?: Utterance & { timeout: ReturnType<typeof setTimeout> };

  constructor(
    private readonly speaker: Speaker,
    private readonly logError: (error: unknown) => void,
  ) {}

  enqueue(utterance: Utterance): void {
    this.waiting.push(utterance);
    if (!this.current) {
      this.speakNext();
    }
  }

  /** Stops the current line and drops the waiting ones. */
  flush(): void {
    this.waiting = [];
    if (this.current) {
      clearTimeout(this.current.timeout);
      this.current = undefined;
      this.speaker.stop();
    }
  }

  flushOnLeavingScreen(): void {
    if (this.current?.outlastsScreen) {
      this.waiting = [];
    } else {
      this.flush();
    }
  }

  private speakNext(): void {
    const utterance = this.waiting.shift();
    if (!utterance) {
      this.current = undefined;
      return;
    }
    const { text, language, rate } = utterance;
    const finishLine = () => {
      if (this.current === line) {
        clearTimeout(line.timeout);
        this.speakNext();
      }
    };
    const timeoutMs =
      TIMEOUT_BASE_MS +
      (text.length * TIMEOUT_MS_PER_CHARACTER[language]) / rate;
    const line = { ...utterance, timeout: setTimeout(finishLine, timeoutMs) };
    this.current = line;
    this.speaker
      .speak(text, language, rate)
      .catch(this.logError)
      .finally(finishLine);
  }
}
