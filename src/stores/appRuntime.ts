import type { StoreApi } from 'zustand';
import type { Services } from '../services/Services';
import { VoiceQueue } from '../voice/VoiceQueue';
import { createGateStore, type GateState } from './gateStore';
import { createLearnerStore, type LearnerState } from './learnerStore';
import { createNoticeStore, type NoticeState } from './noticeStore';
import { createSessionStore, type SessionState } from './sessionStore';

/** The services and the app-wide state that is built on them. */
export interface AppRuntime {
  services: Services;
  voiceQueue: VoiceQueue;
  noticeStore: StoreApi<NoticeState>;
  learnerStore: StoreApi<LearnerState>;
  sessionStore: StoreApi<SessionState>;
  gateStore: StoreApi<GateState>;
}

/** Also starts reading the stored data, so that the reads overlap the first render. */
export function startAppRuntime(services: Services): AppRuntime {
  const noticeStore = createNoticeStore(services);
  const learnerStore = createLearnerStore(services, noticeStore);
  const gateStore = createGateStore(services);
  learnerStore.getState().loadLearners();
  gateStore.getState().loadLock();
  return {
    services,
    voiceQueue: new VoiceQueue(services.speaker, services.logError),
    noticeStore,
    learnerStore,
    sessionStore: createSessionStore(services, learnerStore, noticeStore),
    gateStore,
  };
}
