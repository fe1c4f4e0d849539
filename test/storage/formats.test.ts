import { createRange } from '../../src/math/integers';
import { FORMAT_VERSION } from '../../src/storage/DocumentFiles';
import { MemoryFileSystem } from '../fakes/MemoryFileSystem';
import { launchRepository, readState } from './repositoryCalls';

// A fixture holds the files that a release wrote and the records in them. It is never regenerated.
test.each(createRange(1, FORMAT_VERSION))(
  'data stored in format %i opens whole',
  async version => {
    const { files, state, gateLock } = require(
      `./fixtures/format-${version}.json`,
    );
    const repository = await launchRepository(new MemoryFileSystem(files));
    expect(await readState(repository)).toMatchObject(state);
    expect(await repository.loadGateLock()).toEqual(gateLock);
    expect(repository.takeProblems()).toEqual([]);
  },
);
