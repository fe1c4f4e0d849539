import { createRange } from '../../src/math/integers';
import { findDayTally } from '../../src/progress/dailyTotals';
import { addDays } from '../../src/progress/dates';
import { FORMAT_VERSION } from '../../src/storage/migrations';
import { MemoryFileSystem } from '../fakes/MemoryFileSystem';
import { launchRepository, readState, TOPIC_IDS } from './repositoryCalls';

function indexTalliesByDate(dailyTotals) {
  const dates = Object.keys(dailyTotals).flatMap(month =>
    createRange(0, 30).map(offset => addDays(`${month}-01`, offset)),
  );
  return Object.fromEntries(
    dates.map(date => [date, findDayTally(dailyTotals, date)]),
  );
}

/** A repository's state as fixtures record it, with each trend beside its topic's totals. */
async function readFixtureState(repository) {
  return (await readState(repository)).map(
    ({ learner, progress, histories }) => {
      const topics = Object.entries(progress.topics).map(
        ([topicId, totals]) => {
          const trend = histories[TOPIC_IDS.indexOf(topicId)].trend.map(
            ({ date, tally }) => ({ date, ...tally }),
          );
          return [topicId, { ...totals, trend }];
        },
      );
      return {
        learner,
        progress: {
          topics: Object.fromEntries(topics),
          days: indexTalliesByDate(progress.days),
        },
        misses: histories.map(({ misses }) => misses),
      };
    },
  );
}

function joinHistoryFiles(files) {
  return Object.entries(files)
    .filter(([path]) => !path.includes('profile'))
    .join();
}

// A fixture holds the files that a release wrote and the records in them. It is never regenerated.
describe.each(createRange(1, FORMAT_VERSION))(
  'data stored in format %i',
  version => {
    const { files, state, gateLock } = require(
      `./fixtures/format-${version}.json`,
    );

    test('opens whole', async () => {
      const repository = await launchRepository(new MemoryFileSystem(files));
      expect(await readFixtureState(repository)).toMatchObject(state);
      expect(await repository.loadGateLock()).toEqual(gateLock);
      expect(repository.takeProblems()).toEqual([]);
    });

    test('is still whole after this release has saved over it', async () => {
      const fileSystem = new MemoryFileSystem(files);
      const repository = await launchRepository(fileSystem);
      for (const { learner } of await readState(repository)) {
        await repository.saveLearner(learner);
      }
      expect(
        await readFixtureState(await launchRepository(fileSystem)),
      ).toMatchObject(state);
    });

    test('has its summaries stored in the current format once it is read', async () => {
      const fileSystem = new MemoryFileSystem(files);
      await readState(await launchRepository(fileSystem));
      const summaryVersions = [...fileSystem.files]
        .filter(([path]) => path.endsWith('summary.json'))
        .map(([, text]) => JSON.parse(text))
        .filter(({ data }) => data.segmentCount > 0)
        .map(({ formatVersion }) => formatVersion);
      expect(new Set(summaryVersions)).toEqual(new Set([FORMAT_VERSION]));
    });

    test('keeps no record of a topic that is reset', async () => {
      const fileSystem = new MemoryFileSystem(files);
      const repository = await launchRepository(fileSystem);
      for (const { learner } of state) {
        await repository.resetTopic(learner.id, 'slope');
      }
      expect(joinHistoryFiles(files)).toContain('slope');
      expect(joinHistoryFiles(fileSystem.snapshotFiles())).not.toContain(
        'slope',
      );
    });
  },
);
