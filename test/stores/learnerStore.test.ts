import { setImmediate as waitForPendingPromises } from 'node:timers/promises';
import { startAppRuntime } from '../../src/stores/appRuntime';
import { MemoryRepository } from '../fakes/MemoryRepository';

test('a learner who could not be saved stays usable, and the failure is shown', async () => {
  const repository = new MemoryRepository();
  const { learnerStore, noticeStore } = startAppRuntime({
    repository,
    logError: jest.fn(),
  });
  await waitForPendingPromises();
  repository.shouldFailNextWrite = true;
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
  const { learnerStore } = startAppRuntime({
    repository,
    logError: jest.fn(),
  });
  await waitForPendingPromises();
  expect(learnerStore.getState().status).toBe('failed');
});
