import { setImmediate as waitForPendingPromises } from 'node:timers/promises';
import { createAppRuntime } from '../../src/stores/appRuntime';
import { MemoryRepository } from '../fakes/MemoryRepository';

test('a learner who could not be saved stays usable, and the failure is shown', async () => {
  const repository = Object.assign(new MemoryRepository(), {
    shouldFailNextWrite: true,
  });
  const { learnerStore, noticeStore } = createAppRuntime({
    repository,
    logError: jest.fn(),
  });
  learnerStore
    .getState()
    .addLearner({ name: 'Mia', grade: 'G3', language: 'en' });
  await waitForPendingPromises();
  expect(learnerStore.getState().learners).toMatchObject([{ name: 'Mia' }]);
  expect(noticeStore.getState().notices).toEqual(['saveFailed']);
});

test('a launch that cannot list the learners fails instead of showing an empty app', async () => {
  const repository = Object.assign(new MemoryRepository(), {
    listLearners: () => Promise.reject(new Error('EIO')),
  });
  const { learnerStore } = createAppRuntime({
    repository,
    logError: jest.fn(),
  });
  await learnerStore.getState().loadLearners();
  expect(learnerStore.getState().status).toBe('failed');
});
