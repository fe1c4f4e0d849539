import { accumulateProgress } from '../progress/accumulateProgress';
import { createTopicHistory } from '../progress/topicHistory';
import type { Progress, SessionLog, TopicHistory } from '../types/records';
import type { LearnerDirectory } from './LearnerDirectory';
import { packSummary, unpackSummary } from './packedSummary';
import { isPackedSummary, isSegment } from './schemas';
import {
  appendSegment,
  EMPTY_SUMMARY,
  listHistorySegments,
  listTopicSegments,
  subtractTopic,
  SUMMARY_NAME,
  type Summary,
} from './summary';

const SESSIONS_PER_SEGMENT = 10;

function getSegmentName(index: number): string {
  return `sessions-${index}.json`;
}

function omitTopic(
  sessions: readonly SessionLog[],
  topicId: string,
): SessionLog[] {
  return sessions.filter(session => session.topicId !== topicId);
}

async function findLastSegmentIndex(
  directory: LearnerDirectory,
): Promise<number> {
  const names = await directory.listNames();
  return names.reduce(
    (last, name) =>
      Math.max(last, Number(/^sessions-(\d+)/.exec(name)?.[1] ?? 0)),
    0,
  );
}

/**
 * A learner's sessions, in numbered segment files. Only the last segment is open and rewritten,
 * and the summary stands for all the others, so no everyday call grows with the history.
 */
export class SessionHistory {
  private constructor(
    private readonly directory: LearnerDirectory,
    private summary: Summary,
    private openSessions: SessionLog[],
  ) {}

  static async load(
    directory: LearnerDirectory,
    learnerId: string,
  ): Promise<SessionHistory> {
    const packed = await directory.load(SUMMARY_NAME, isPackedSummary);
    const summary = packed ? unpackSummary(packed, learnerId) : EMPTY_SUMMARY;
    const history = new SessionHistory(directory, summary, []);
    const [openSessions, isSummaryBehind] = await Promise.all([
      history.loadSegment(summary.segmentCount),
      history.hasSegmentAfterOpen(),
    ]);
    history.openSessions = openSessions;
    if (
      summary.segmentCount === 0 ||
      isSummaryBehind ||
      directory.hasFoundDamage
    ) {
      await history.summarizeSegmentsBefore(
        await findLastSegmentIndex(directory),
      );
    }
    return history;
  }

  getProgress(): Progress {
    return accumulateProgress(this.summary.progress, this.openSessions);
  }

  getLatestSession(): SessionLog | undefined {
    return this.openSessions.at(-1);
  }

  addSession(session: SessionLog): void {
    if (this.openSessions.length >= SESSIONS_PER_SEGMENT) {
      this.summary = appendSegment(this.summary, this.openSessions);
      this.directory.queueSave(SUMMARY_NAME, packSummary(this.summary));
      this.openSessions = [];
    }
    this.saveOpenSessions([...this.openSessions, session]);
  }

  updateLatestSession(update: (session: SessionLog) => SessionLog): void {
    const latest = this.getLatestSession();
    const updated = latest && update(latest);
    if (updated && updated !== latest) {
      this.saveOpenSessions([...this.openSessions.slice(0, -1), updated]);
    }
  }

  /** Changes nothing unless every segment that it needs could be read. */
  async removeTopic(topicId: string): Promise<void> {
    const changedSegments = new Map<number, SessionLog[]>();
    const removedSessions: SessionLog[] = [];
    for (const index of listTopicSegments(this.summary, topicId)) {
      const sessions = await this.loadSegment(index);
      const topicSessions = sessions.filter(
        session => session.topicId === topicId,
      );
      if (topicSessions.length > 0) {
        changedSegments.set(index, omitTopic(sessions, topicId));
        removedSessions.push(...topicSessions);
      }
    }
    // Sessions are missing after an interrupted reset or damage, and only then is the summary rebuilt.
    this.summary =
      subtractTopic(this.summary, topicId, removedSessions) ??
      (await this.summarizeWithoutTopic(topicId));
    this.openSessions = omitTopic(this.openSessions, topicId);
    changedSegments.set(this.summary.segmentCount, this.openSessions);
    changedSegments.forEach((sessions, index) =>
      this.directory.queueOverwrite(getSegmentName(index), sessions),
    );
    this.directory.queueOverwrite(SUMMARY_NAME, packSummary(this.summary));
    this.directory.queueRemovalOfDamagedCopies(JSON.stringify(topicId));
  }

  async loadTopicHistory(topicId: string): Promise<TopicHistory> {
    const segments = await Promise.all(
      listHistorySegments(this.summary, topicId).map(index =>
        this.loadSegment(index),
      ),
    );
    return createTopicHistory(
      [...segments.flat(), ...this.openSessions],
      topicId,
    );
  }

  private async hasSegmentAfterOpen(): Promise<boolean> {
    return (
      (await this.directory.load(
        getSegmentName(this.summary.segmentCount + 1),
        isSegment,
      )) !== undefined
    );
  }

  /** Brings a missing or outdated summary up to date. */
  private async summarizeSegmentsBefore(openIndex: number): Promise<void> {
    if (this.summary.segmentCount >= openIndex) {
      return;
    }
    while (this.summary.segmentCount < openIndex) {
      this.summary = appendSegment(
        this.summary,
        await this.loadSegment(this.summary.segmentCount),
      );
    }
    this.openSessions = await this.loadSegment(openIndex);
    this.directory.queueSave(SUMMARY_NAME, packSummary(this.summary));
  }

  private async summarizeWithoutTopic(topicId: string): Promise<Summary> {
    let summary = EMPTY_SUMMARY;
    while (summary.segmentCount < this.summary.segmentCount) {
      const sessions = await this.loadSegment(summary.segmentCount);
      summary = appendSegment(summary, omitTopic(sessions, topicId));
    }
    return summary;
  }

  private async loadSegment(index: number): Promise<SessionLog[]> {
    return (await this.directory.load(getSegmentName(index), isSegment)) ?? [];
  }

  private saveOpenSessions(sessions: SessionLog[]): void {
    this.openSessions = sessions;
    this.directory.queueSave(
      getSegmentName(this.summary.segmentCount),
      sessions,
    );
  }
}
