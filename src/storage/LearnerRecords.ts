import { appendAttempt, closeSession } from '../progress/sessionLog';
import type { Attempt, Session } from '../types/records';
import type { LearnerDirectory } from './LearnerDirectory';
import type { SessionEnd } from './Repository';
import type { Profile } from './schemas';
import { SessionHistory } from './SessionHistory';

type HistoryEdit = (history: SessionHistory) => void | Promise<void>;

export const PROFILE_NAME = 'profile.json';

/** One learner's profile and history. Edits wait in memory for as long as the history cannot be read. */
export class LearnerRecords {
  private history?: SessionHistory;
  private readonly pendingEdits: HistoryEdit[] = [];

  constructor(
    readonly directory: LearnerDirectory,
    public profile: Profile,
  ) {
    if (profile.resettingTopicId !== null) {
      this.resetTopic(profile.resettingTopicId);
    }
  }

  updateProfile(changes: Partial<Profile>): void {
    this.profile = { ...this.profile, ...changes };
    this.directory.queueSave(PROFILE_NAME, this.profile);
  }

  startSession(session: Session): void {
    this.pendingEdits.push(history => {
      this.updateProfile({ hasActiveSession: true });
      history.updateLatestSession(latest => closeSession(latest, 'quit'));
      history.addSession({ ...session, attempts: [] });
    });
  }

  recordAttempt(attempt: Attempt): void {
    this.pendingEdits.push(history =>
      history.updateLatestSession(latest => appendAttempt(latest, attempt)),
    );
  }

  completeSession({ id, status, endedAt }: SessionEnd): void {
    this.pendingEdits.push(history => {
      if (history.getLatestSession()?.id === id) {
        history.updateLatestSession(latest =>
          closeSession(latest, status, endedAt),
        );
        this.updateProfile({ hasActiveSession: false });
      }
    });
  }

  quitActiveSession(): void {
    if (this.profile.hasActiveSession) {
      this.pendingEdits.push(history => {
        history.updateLatestSession(latest => closeSession(latest, 'quit'));
        this.updateProfile({ hasActiveSession: false });
      });
    }
  }

  resetTopic(topicId: string): void {
    this.pendingEdits.push(async history => {
      this.updateProfile({ resettingTopicId: topicId });
      await history.removeTopic(topicId);
      this.profile = { ...this.profile, resettingTopicId: null };
      this.directory.queueOverwrite(PROFILE_NAME, this.profile);
    });
  }

  /** The history with every pending edit applied. */
  async loadHistory(): Promise<SessionHistory> {
    this.history ??= await SessionHistory.load(
      this.directory,
      this.profile.learner.id,
    );
    while (this.pendingEdits.length > 0) {
      await this.pendingEdits[0](this.history);
      this.pendingEdits.shift();
    }
    return this.history;
  }

  async flush(): Promise<void> {
    // Profile changes go first, so that an unreadable history does not hold them up.
    await this.directory.flush();
    if (this.pendingEdits.length > 0) {
      await this.loadHistory();
      await this.directory.flush();
    }
  }
}
