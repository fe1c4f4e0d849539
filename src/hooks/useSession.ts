import type { PracticeSession } from '../practice/session';
import { useSessionStore } from './useRuntime';

export function useSession(): PracticeSession {
  const session = useSessionStore(state => state.session);
  if (!session) {
    throw new Error('useSession requires a session started with startSession');
  }
  return session;
}
