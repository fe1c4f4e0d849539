import { createStore, type StoreApi } from 'zustand';
import type { Services } from '../services/Services';
import { OPEN_GATE } from '../storage/Repository';
import type { GateLock } from '../types/records';

export interface GateState {
  hasPass: boolean;
  lock: GateLock;
  loadLock: () => Promise<void>;
  /** 0 when the gate is open. */
  getLockSeconds: () => number;
  recordAnswer: (isCorrect: boolean) => void;
  revokePass: () => void;
}

export const MAX_WRONG_ANSWERS = 3;

const LOCK_DURATION_MS = 60_000;

export function createGateStore({
  repository,
  logError,
}: Services): StoreApi<GateState> {
  /** Bounds the lock when the wall clock is set back. */
  let monotonicDeadline = 0;

  return createStore<GateState>((set, get) => {
    function saveLock(lock: GateLock) {
      set({ lock });
      repository.saveGateLock(lock).catch(logError);
    }

    function startLock(lockedAt: number) {
      monotonicDeadline =
        performance.now() + LOCK_DURATION_MS - (Date.now() - lockedAt);
      saveLock({ wrongCount: 0, lockedAt });
    }

    return {
      hasPass: false,
      lock: OPEN_GATE,

      async loadLock() {
        try {
          const lock = await repository.loadGateLock();
          set({ lock });
          if (lock.lockedAt !== null) {
            startLock(Math.min(lock.lockedAt, Date.now()));
          }
        } catch (error) {
          logError(error);
        }
      },

      getLockSeconds() {
        const { lockedAt } = get().lock;
        if (lockedAt === null) {
          return 0;
        }
        const remainingMs = Math.min(
          lockedAt + LOCK_DURATION_MS - Date.now(),
          monotonicDeadline - performance.now(),
        );
        return Math.max(0, Math.ceil(remainingMs / 1000));
      },

      recordAnswer(isCorrect) {
        if (get().getLockSeconds() > 0) {
          return;
        }
        const wrongCount = isCorrect ? 0 : get().lock.wrongCount + 1;
        set({ hasPass: isCorrect });
        if (wrongCount < MAX_WRONG_ANSWERS) {
          saveLock({ wrongCount, lockedAt: null });
        } else {
          startLock(Date.now());
        }
      },

      revokePass: () => set({ hasPass: false }),
    };
  });
}
