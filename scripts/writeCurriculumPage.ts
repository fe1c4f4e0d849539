// `npm run curriculum`
import { writeFileSync } from 'node:fs';
import {
  createCurriculumPage,
  CURRICULUM_PAGE_PATH,
} from './support/curriculumPage';

writeFileSync(CURRICULUM_PAGE_PATH, createCurriculumPage());
