import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Try } from '../../practice/round';
import type { Question } from '../../questions/question';
import { Chalkboard } from '../board/Chalkboard';
import { BOARD_PADDING } from '../layout/boardMetrics';
import { WorkedSolution } from '../practice/WorkedSolution';

interface SolutionCardProps {
  question: Question;
  wrongTry: Try | undefined;
  /** Shown under the steps. */
  children: ReactNode;
}

export function SolutionCard({
  question,
  wrongTry,
  children,
}: SolutionCardProps) {
  return (
    <Chalkboard style={styles.card}>
      <WorkedSolution question={question} wrongTry={wrongTry} />
      {children}
    </Chalkboard>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: BOARD_PADDING,
    paddingVertical: 12,
  },
});
