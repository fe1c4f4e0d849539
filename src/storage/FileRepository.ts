import { EMPTY_PROGRESS } from '../progress/accumulateProgress';
import { EMPTY_TOPIC_HISTORY } from '../progress/topicHistory';
import type {
  Attempt,
  GateLock,
  Learner,
  Progress,
  Session,
  TopicHistory,
} from '../types/records';
import { DocumentFiles } from './DocumentFiles';
import type { FileSystem } from './FileSystem';
import { DELETED_SUFFIX, LearnerDirectory } from './LearnerDirectory';
import { LearnerRecords, PROFILE_NAME } from './LearnerRecords';
import {
  OPEN_GATE,
  type Repository,
  type SessionEnd,
  type StorageProblem,
} from './Repository';
import { isGateLock, isProfile } from './schemas';
import type { SessionHistory } from './SessionHistory';
import { TaskQueue } from './TaskQueue';

const LEARNERS_DIRECTORY = 'learners';
const GATE_PATH = 'gate.json';

/** The Repository on JSON files, with a directory for each learner. */
export class FileRepository implements Repository {
  private readonly tasks = new TaskQueue();
  private readonly gateTasks = new TaskQueue();
  private readonly problems = new Set<StorageProblem>();
  private readonly documents: DocumentFiles;
  /** Whatever holds changes that are not on disk yet, by learner id. */
  private readonly unflushed = new Map<
    string,
    LearnerRecords | LearnerDirectory
  >();
  private recordsById?: Map<string, LearnerRecords>;

  constructor(private readonly fileSystem: FileSystem) {
    this.documents = new DocumentFiles(fileSystem);
  }

  listLearners(): Promise<Learner[]> {
    return this.tasks.run(async () =>
      [...(await this.loadRecords()).values()]
        .map(({ profile }) => profile.learner)
        .sort((left, right) =>
          left.createdAt + left.id < right.createdAt + right.id ? -1 : 1,
        ),
    );
  }

  saveLearner(learner: Learner): Promise<void> {
    return this.tasks.run(async () => {
      const recordsById = await this.loadRecords();
      const records =
        recordsById.get(learner.id) ?? this.createRecords(learner);
      recordsById.set(learner.id, records);
      records.updateProfile({ learner });
      await this.flushChanges(learner.id, records);
    });
  }

  deleteLearner(learnerId: string): Promise<void> {
    return this.tasks.run(async () => {
      (await this.loadRecords()).delete(learnerId);
      const directory = this.openDirectory(learnerId);
      directory.queueDeletion();
      await this.flushChanges(learnerId, directory);
    });
  }

  startSession(session: Session): Promise<void> {
    return this.editRecords(session.learnerId, records =>
      records.startSession(session),
    );
  }

  recordAttempt(attempt: Attempt): Promise<void> {
    return this.editRecords(attempt.learnerId, records =>
      records.recordAttempt(attempt),
    );
  }

  completeSession(end: SessionEnd): Promise<void> {
    return this.editRecords(end.learnerId, records =>
      records.completeSession(end),
    );
  }

  async markActiveSessionsQuit(): Promise<void> {
    const learners = await this.listLearners();
    await Promise.all(
      learners.map(({ id }) =>
        this.editRecords(id, records => records.quitActiveSession()),
      ),
    );
  }

  resetTopic(learnerId: string, topicId: string): Promise<void> {
    return this.editRecords(learnerId, records => records.resetTopic(topicId));
  }

  progressFor({ id }: Pick<Learner, 'id'>): Promise<Progress> {
    return this.tasks.run(
      async () => (await this.loadHistory(id))?.getProgress() ?? EMPTY_PROGRESS,
    );
  }

  loadTopicHistory(learnerId: string, topicId: string): Promise<TopicHistory> {
    return this.tasks.run(
      async () =>
        (await this.loadHistory(learnerId))?.loadTopicHistory(topicId) ??
        EMPTY_TOPIC_HISTORY,
    );
  }

  loadGateLock(): Promise<GateLock> {
    return this.gateTasks.run(
      async () =>
        (await this.documents.load(GATE_PATH, isGateLock)) ?? OPEN_GATE,
    );
  }

  saveGateLock(lock: GateLock): Promise<void> {
    return this.gateTasks.run(async () => {
      // Loading first rejects for a file that must not be replaced.
      await this.documents.load(GATE_PATH, isGateLock);
      await this.documents.save(GATE_PATH, lock);
    });
  }

  takeProblems(): StorageProblem[] {
    const problems = [...this.problems];
    this.problems.clear();
    return problems;
  }

  private async loadHistory(
    learnerId: string,
  ): Promise<SessionHistory | undefined> {
    const records = (await this.loadRecords()).get(learnerId);
    const history = await records?.loadHistory();
    // Stores a summary that loading has rebuilt. If that fails, the learner's next write retries it.
    await Promise.allSettled([records?.flush()]);
    return history;
  }

  private editRecords(
    learnerId: string,
    edit: (records: LearnerRecords) => void,
  ): Promise<void> {
    return this.tasks.run(async () => {
      const records = (await this.loadRecords()).get(learnerId);
      if (records) {
        edit(records);
        await this.flushChanges(learnerId, records);
      }
    });
  }

  /** Also retries every earlier failure, but rejects only when this learner's changes fail. */
  private async flushChanges(
    learnerId: string,
    holder: LearnerRecords | LearnerDirectory,
  ): Promise<void> {
    this.unflushed.set(learnerId, holder);
    const errorsById = new Map<string, unknown>();
    for (const [id, pending] of [...this.unflushed]) {
      try {
        await pending.flush();
        this.unflushed.delete(id);
      } catch (error) {
        errorsById.set(id, error);
      }
    }
    if (errorsById.has(learnerId)) {
      throw errorsById.get(learnerId);
    }
  }

  private openDirectory(learnerId: string): LearnerDirectory {
    return new LearnerDirectory(
      this.fileSystem,
      `${LEARNERS_DIRECTORY}/${learnerId}`,
      problem => this.problems.add(problem),
    );
  }

  private createRecords(learner: Learner): LearnerRecords {
    const profile = {
      learner,
      hasActiveSession: false,
      resettingTopicId: null,
    };
    const directory = this.openDirectory(learner.id);
    // An extra first save gives a new profile a backup from the start.
    directory.queueSave(PROFILE_NAME, profile);
    return new LearnerRecords(directory, profile);
  }

  private async loadRecords(): Promise<Map<string, LearnerRecords>> {
    if (!this.recordsById) {
      const names = await this.fileSystem.list(LEARNERS_DIRECTORY);
      // One learner's failure is reported as a problem and must not keep the others from loading.
      const results = await Promise.allSettled(
        names.map(name => this.loadDirectory(name)),
      );
      const loaded = results.flatMap(result =>
        result.status === 'fulfilled' ? (result.value ?? []) : [],
      );
      this.recordsById = new Map(
        loaded.map(records => [records.profile.learner.id, records]),
      );
    }
    return this.recordsById;
  }

  private async loadDirectory(
    name: string,
  ): Promise<LearnerRecords | undefined> {
    if (name.endsWith(DELETED_SUFFIX)) {
      await this.fileSystem.remove(`${LEARNERS_DIRECTORY}/${name}`);
      return undefined;
    }
    const directory = this.openDirectory(name);
    const profile = await directory.load(PROFILE_NAME, isProfile);
    return profile && new LearnerRecords(directory, profile);
  }
}
