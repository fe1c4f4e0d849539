import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDisplay } from '../../hooks/useDisplay';
import type { Try } from '../../practice/round';
import type { Question } from '../../questions/question';
import { Chalkboard } from '../board/Chalkboard';
import { getBoardPadding } from '../layout/boardMetrics';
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
  const padding = getBoardPadding(useDisplay());
  return (
    <Chalkboard style={[styles.card, { padding }]}>
      <WorkedSolution question={question} wrongTry={wrongTry} />
      {children}
    </Chalkboard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 12 },
});
