import {
  accumulateProgress,
  EMPTY_PROGRESS,
} from '../../src/progress/accumulateProgress';
import { FileRepository } from '../../src/storage/FileRepository';
import { MemoryFileSystem } from '../fakes/MemoryFileSystem';
import { createTestLearner } from '../fakes/records';
import {
  applyCalls,
  createFilesFromCalls,
  createHistoryCalls,
  createRandomCalls,
  getExpectedState,
  launchRepository,
  readState,
} from './repositoryCalls';

const SCENARIOS = {
  'every kind of call': [
    ...createHistoryCalls(11),
    ...createHistoryCalls(1, createTestLearner({ id: 'other' })),
    ['resetTopic', 'learner-1', 'perimeter'],
    ['deleteLearner', 'learner-1'],
  ],
  'random calls': createRandomCalls(3, 40),
};

/** The files left by a kill at each change that `run` makes, then the files left by a full run. */
async function listKillOutcomes(files, platform, run) {
  const outcomes = [];
  for (let isKilled = true; isKilled;) {
    const fileSystem = Object.assign(new MemoryFileSystem(files, platform), {
      changeLimit: outcomes.length,
    });
    await Promise.allSettled([run(fileSystem)]);
    outcomes.push(fileSystem.snapshotFiles());
    isKilled = fileSystem.isKilled;
  }
  return outcomes;
}

async function recoverState(fileSystem) {
  return readState(await launchRepository(fileSystem));
}

function rebuildProgress(fileSystem, learnerId) {
  const segmentPaths = fileSystem
    .listPathsUnder(`learners/${learnerId}`)
    .filter(path => /sessions-\d\.json$/.test(path));
  return accumulateProgress(
    EMPTY_PROGRESS,
    segmentPaths
      .sort()
      .flatMap(path => JSON.parse(fileSystem.files.get(path)).data),
  );
}

describe.each(['ios', 'android'])('with the move rule of %s', platform => {
  test.each(Object.keys(SCENARIOS))(
    'a kill in %s, and another in recovery, leaves each call done or not done',
    async name => {
      const calls = SCENARIOS[name];
      let files = {};
      for (const [index, call] of calls.entries()) {
        const stateBefore = await getExpectedState(calls.slice(0, index));
        const stateAfter = await getExpectedState(calls.slice(0, index + 1));
        const outcomes = await listKillOutcomes(files, platform, fileSystem =>
          applyCalls(new FileRepository(fileSystem), [call]),
        );
        files = outcomes.at(-1);
        const checkedSnapshots = new Set();
        for (const killedFiles of [...outcomes].reverse()) {
          const allowedStates =
            killedFiles === files ? [stateAfter] : [stateBefore, stateAfter];
          for (const recoveredFiles of await listKillOutcomes(
            killedFiles,
            platform,
            recoverState,
          )) {
            const snapshot = JSON.stringify(
              Object.entries(recoveredFiles).sort(),
            );
            if (checkedSnapshots.has(snapshot)) {
              continue;
            }
            checkedSnapshots.add(snapshot);
            const fileSystem = new MemoryFileSystem(recoveredFiles, platform);
            const state = await recoverState(fileSystem);
            expect(allowedStates).toContainEqual(state);
            expect(state.map(({ progress }) => progress)).toEqual(
              state.map(({ learner }) =>
                rebuildProgress(fileSystem, learner.id),
              ),
            );
          }
        }
      }
    },
    120_000,
  );

  test('a reset that a kill interrupts leaves no backup of the topic once it is finished', async () => {
    const outcomes = await listKillOutcomes(
      await createFilesFromCalls(createHistoryCalls(25)),
      platform,
      fileSystem =>
        new FileRepository(fileSystem).resetTopic('learner-1', 'slope'),
    );
    const pathsWithTopic = [];
    for (const killedFiles of outcomes) {
      const fileSystem = new MemoryFileSystem(killedFiles, platform);
      const [{ progress }] = await recoverState(fileSystem);
      if (!progress.topics.slope) {
        pathsWithTopic.push(
          [...fileSystem.files]
            .filter(
              ([path, text]) =>
                !path.includes('profile') && text.includes('slope'),
            )
            .map(([path]) => path),
        );
      }
    }
    expect(pathsWithTopic.length).toBeGreaterThan(20);
    expect(pathsWithTopic.flat()).toEqual([]);
  });
});
