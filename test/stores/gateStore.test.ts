import { createGateStore } from '../../src/stores/gateStore';
import { MemoryRepository } from '../fakes/MemoryRepository';

const MS_PER_DAY = 86_400_000;

let repository;
let gate;

async function launchGate() {
  const store = createGateStore({ repository });
  await store.getState().loadLock();
  return store;
}

beforeEach(async () => {
  jest.useFakeTimers();
  repository = new MemoryRepository();
  gate = await launchGate();
  [false, false, false].forEach(gate.getState().recordAnswer);
});

test('a right answer does not open a locked gate', () => {
  gate.getState().recordAnswer(true);
  expect(gate.getState().hasPass).toBe(false);
});

test('a relaunch continues the countdown', async () => {
  jest.advanceTimersByTime(20_000);
  expect((await launchGate()).getState().getLockSeconds()).toBe(40);
});

test('setting the clock back does not extend the lock', () => {
  jest.setSystemTime(Date.now() - MS_PER_DAY);
  jest.advanceTimersByTime(60_000);
  expect(gate.getState().getLockSeconds()).toBe(0);
});

test('setting the clock back before a relaunch leaves at most 60 seconds', async () => {
  jest.setSystemTime(Date.now() - MS_PER_DAY);
  expect((await launchGate()).getState().getLockSeconds()).toBe(60);
});
