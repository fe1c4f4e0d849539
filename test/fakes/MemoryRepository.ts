import {
  accumulateProgress,
  EMPTY_PROGRESS,
} from '../../src/progress/accumulateProgress';
import { appendAttempt, closeSession } from '../../src/progress/sessionLog';
import { createTopicHistory } from '../../src/progress/topicHistory';
import { OPEN_GATE } from '../../src/storage/Repository';

/** The Repository in memory. It has no cache: progress is always rebuilt from every session. */
export class MemoryRepository {
  learners = new Map();
  sessions = [];
  gateLock = OPEN_GATE;
  shouldFailNextWrite = false;

  async listLearners() {
    return [...this.learners.values()];
  }

  saveLearner(learner) {
    this.learners.set(learner.id, learner);
    return this.finishWrite();
  }

  deleteLearner(learnerId) {
    this.learners.delete(learnerId);
    return this.removeSessions(session => session.learnerId === learnerId);
  }

  startSession(session) {
    const write = this.updateSessions(other =>
      other.learnerId === session.learnerId
        ? closeSession(other, 'quit')
        : other,
    );
    if (this.learners.has(session.learnerId)) {
      this.sessions.push({ ...session, attempts: [] });
    }
    return write;
  }

  recordAttempt(attempt) {
    return this.updateSessions(session => appendAttempt(session, attempt));
  }

  completeSession({ id, status, endedAt }) {
    return this.updateSessions(session =>
      session.id === id ? closeSession(session, status, endedAt) : session,
    );
  }

  markActiveSessionsQuit() {
    return this.updateSessions(session => closeSession(session, 'quit'));
  }

  resetTopic(learnerId, topicId) {
    return this.removeSessions(
      session => session.learnerId === learnerId && session.topicId === topicId,
    );
  }

  async progressFor({ id }) {
    return accumulateProgress(
      EMPTY_PROGRESS,
      this.sessions.filter(({ learnerId }) => learnerId === id),
    );
  }

  async loadTopicHistory(learnerId, topicId) {
    return createTopicHistory(
      this.sessions.filter(session => session.learnerId === learnerId),
      topicId,
    );
  }

  async loadGateLock() {
    return this.gateLock;
  }

  saveGateLock(lock) {
    this.gateLock = lock;
    return this.finishWrite();
  }

  takeProblems() {
    return [];
  }

  updateSessions(update) {
    this.sessions = this.sessions.map(update);
    return this.finishWrite();
  }

  removeSessions(predicate) {
    this.sessions = this.sessions.filter(session => !predicate(session));
    return this.finishWrite();
  }

  async finishWrite() {
    if (this.shouldFailNextWrite) {
      this.shouldFailNextWrite = false;
      throw new Error('ENOSPC');
    }
  }
}
