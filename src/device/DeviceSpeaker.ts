import { Platform } from 'react-native';
import Tts, { type TtsEvent } from 'react-native-tts';
import { TaskQueue } from '../storage/TaskQueue';
import type { Language } from '../types/language';
import type { Speaker } from '../voice/Speaker';
import type { Utterance } from '../voice/VoiceQueue';
import {
  initializeEngine,
  setEngineRate,
  setEngineVoice,
} from './speechEngine';

type EndEventName = 'tts-finish' | 'tts-cancel' | 'tts-error';

interface SpeechRequest extends Utterance {
  /** Set once the text is sent to the engine. */
  utteranceId?: Promise<string | number>;
  resolve: () => void;
  reject: (error: unknown) => void;
}

/** The system's speech engine. Create one for the process: its listeners are never removed. */
export class DeviceSpeaker implements Speaker {
  /** The engine has one current voice, so a voice change must not overlap the set-up of a request. */
  private readonly engineTasks = new TaskQueue();
  private isEngineReady = false;
  private engineLanguage?: Language;
  private currentRequest?: SpeechRequest;

  constructor(private readonly logError: (error: unknown) => void) {
    this.subscribeToEnd('tts-finish', request => request.resolve());
    this.subscribeToEnd('tts-cancel', request => request.resolve());
    // The iOS module has no error event, and reports a listener for one as an error.
    if (Platform.OS === 'android') {
      this.subscribeToEnd('tts-error', request =>
        request.reject(
          new Error(`Speech synthesis failed for language ${request.language}`),
        ),
      );
    }
  }

  /** Resolves without speaking when `language` has no voice. */
  async speak(text: string, language: Language, rate: number): Promise<void> {
    this.currentRequest?.resolve();
    try {
      await new Promise<void>((resolve, reject) => {
        this.currentRequest = { text, language, rate, resolve, reject };
        this.sendRequest(this.currentRequest).catch(reject);
      });
    } catch (error) {
      // The voice may have been uninstalled, so the next request selects one again.
      this.engineLanguage = undefined;
      throw error;
    }
  }

  stop(): void {
    this.currentRequest?.resolve();
    this.currentRequest = undefined;
    if (this.isEngineReady) {
      const onWordBoundary = false;
      Tts.stop(onWordBoundary).catch(this.logError);
    }
  }

  /** Asks the engine on every call, because a voice can be installed while the app runs. */
  async isAvailable(language: Language): Promise<boolean> {
    return (
      (await this.waitForEngine()) &&
      this.engineTasks.run(() => this.switchLanguage(language))
    );
  }

  private async waitForEngine(): Promise<boolean> {
    if (!this.isEngineReady && (await initializeEngine())) {
      this.isEngineReady = true;
    }
    return this.isEngineReady;
  }

  private async switchLanguage(language: Language): Promise<boolean> {
    const hasVoice = await setEngineVoice(language);
    this.engineLanguage = hasVoice ? language : undefined;
    return hasVoice;
  }

  private async sendRequest(request: SpeechRequest): Promise<void> {
    if (!(await this.waitForEngine())) {
      request.resolve();
      return;
    }
    await this.engineTasks.run(async () => {
      const hasVoice =
        this.engineLanguage === request.language ||
        (await this.switchLanguage(request.language));
      // Speech at the wrong rate is better than none.
      await setEngineRate(request.rate).catch(this.logError);
      if (hasVoice && request === this.currentRequest) {
        // `Tts.speak` returns a promise, although its declared type is the id itself.
        request.utteranceId = Promise.resolve(Tts.speak(request.text));
        await request.utteranceId;
      } else {
        request.resolve();
      }
    });
  }

  /** An event can arrive before `Tts.speak` has resolved, or belong to an earlier utterance. */
  private subscribeToEnd(
    eventName: EndEventName,
    settleRequest: (request: SpeechRequest) => void,
  ): void {
    Tts.addListener(eventName, (event: TtsEvent<EndEventName>) => {
      const request = this.currentRequest;
      request?.utteranceId?.then(utteranceId => {
        if (utteranceId === event.utteranceId) {
          settleRequest(request);
        }
      }, request.reject);
    });
  }
}
