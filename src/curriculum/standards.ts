import type { Topic } from '../types/curriculum';
import pepUnits from './pepUnits.json';

const UNIT_TITLES: Record<string, string> = pepUnits;
const GRADE_NUMERALS = '一二三四五六七八九';

/** The 人教版 units as book and title. Unit numbers differ between editions, so they are not shown. */
export function listPepUnitTitles({ pep }: Topic): string[] {
  return pep.map(unitId => {
    const [grade, volume] = unitId;
    return `${GRADE_NUMERALS[Number(grade) - 1]}年级${volume === 'A' ? '上' : '下'}册《${UNIT_TITLES[unitId]}》`;
  });
}
