import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { createBrowserServices } from './browser/createBrowserServices';
import { createIndexedDbFileSystem } from './browser/createIndexedDbFileSystem';
import { addSampleFamily } from './sample/addSampleFamily';

const query = new URLSearchParams(location.search);
const isSample = query.has('sample');
const fileSystem = createIndexedDbFileSystem(
  isSample ? 'chalktrail-sample' : 'chalktrail',
);

if (isSample && (await fileSystem.list('')).length === 0) {
  await addSampleFamily(fileSystem);
}

createRoot(document.getElementById('root')!).render(
  <App services={createBrowserServices(fileSystem, query)} />,
);
