import { createStore, type StoreApi } from 'zustand';
import type { Services } from '../services/Services';
import type { StorageProblem } from '../storage/Repository';

type Notice = StorageProblem | 'saveFailed';

export interface NoticeState {
  notices: Notice[];
  dismissNotice: (notice: Notice) => void;
  /** Shows any problem that the repository has met. */
  collectProblems: () => void;
  /** Shows "could not save" if `write` rejects, and clears it if `write` succeeds. Never rejects. */
  trackWrite: (write: Promise<void>) => Promise<void>;
}

export function createNoticeStore({
  repository,
  logError,
}: Services): StoreApi<NoticeState> {
  return createStore<NoticeState>((set, get) => {
    function showNotice(notice: Notice) {
      if (!get().notices.includes(notice)) {
        set({ notices: [...get().notices, notice] });
      }
    }

    return {
      notices: [],
      dismissNotice(notice) {
        if (get().notices.includes(notice)) {
          set({ notices: get().notices.filter(shown => shown !== notice) });
        }
      },
      collectProblems: () => repository.takeProblems().forEach(showNotice),
      async trackWrite(write) {
        try {
          await write;
          get().dismissNotice('saveFailed');
        } catch (error) {
          logError(error);
          showNotice('saveFailed');
        }
        get().collectProblems();
      },
    };
  });
}
