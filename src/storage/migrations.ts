import { packSummary } from './packedSummary';
import { EMPTY_SUMMARY, SUMMARY_NAME } from './summary';

export const FORMAT_VERSION = 3;

/** The data of the file at `path` in the current format, or undefined for an unknown `formatVersion`. */
export function migrateData(
  path: string,
  formatVersion: unknown,
  data: unknown,
): unknown {
  switch (formatVersion) {
    case 1:
    case 2:
      // Only the summary differs. An empty one is rebuilt from the segments.
      return path.endsWith(SUMMARY_NAME) ? packSummary(EMPTY_SUMMARY) : data;
    case FORMAT_VERSION:
      return data;
    default:
      return undefined;
  }
}
