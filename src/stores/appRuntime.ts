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

export function createAppRuntime(services: Services): AppRuntime {
  const noticeStore = createNoticeStore(services);
  const learnerStore = createLearnerStore(services, noticeStore);
  return {
    services,
    voiceQueue: new VoiceQueue(services.speaker, services.logError),
    noticeStore,
    learnerStore,
    sessionStore: createSessionStore(services, learnerStore, noticeStore),
    gateStore: createGateStore(services),
  };
}
