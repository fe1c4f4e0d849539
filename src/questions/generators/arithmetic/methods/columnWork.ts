import type { ColumnDiagram } from '../../../../figures/diagrams/arithmetic/column';
import type { Step } from '../../../authoring';
import { sliceLastDigits } from '../placeValue';

/** What a written method does in one column. */
export interface ColumnWork {
  step: Step;
  /** Whether the column carries or borrows. */
  isRegrouped: boolean;
  /** Every carry or borrow written up to and including this column. */
  marks: Pick<ColumnDiagram, 'carries' | 'regroupedDigits'>;
}

export const COLUMN_INSTRUCTION = {
  en: 'Work it out in columns.',
  zh: '用竖式计算。',
};

/** The steps of `columns`, each showing the work so far if it regroups. The caller shows the finished work. */
export function explainColumns(
  setup: ColumnDiagram,
  columns: ColumnWork[],
  result: string,
): Step[] {
  return columns.map(({ step, isRegrouped, marks }, column) =>
    isRegrouped && column < columns.length - 1
      ? {
          ...step,
          diagram: {
            ...setup,
            ...marks,
            result: sliceLastDigits(result, column + 1),
          },
        }
      : step,
  );
}

export function createCompletedColumns(
  setup: ColumnDiagram,
  columns: ColumnWork[],
  result: string,
): ColumnDiagram {
  return { ...setup, ...columns[columns.length - 1].marks, result };
}

/** The integer with `values` in its columns, from the right. */
export function joinColumnValues(values: number[]): number {
  return values.reduce(
    (total, value, column) => total + value * 10 ** column,
    0,
  );
}
