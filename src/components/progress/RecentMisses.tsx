import { useMemo, useState } from 'react';
import { useDisplay } from '../../hooks/useDisplay';
import { useToday } from '../../hooks/useToday';
import { rebuildMiss } from '../../practice/rebuildMiss';
import { formatRelativeDate } from '../../progress/formatDate';
import type { Topic } from '../../types/curriculum';
import type { MissedAttempt } from '../../types/records';
import { ChalkText } from '../common/ChalkText';
import { SolutionCard } from '../learning/SolutionCard';
import { QuestionScope } from '../practice/QuestionScope';

interface RecentMissesProps {
  topic: Topic;
  attempts: readonly MissedAttempt[];
}

export function RecentMisses({ topic, attempts }: RecentMissesProps) {
  const { translate } = useDisplay();
  const today = useToday();
  const [openTermId, setOpenTermId] = useState<string>();
  const misses = useMemo(
    () => attempts.flatMap(attempt => rebuildMiss(topic, attempt) ?? []),
    [topic, attempts],
  );

  return (
    <QuestionScope openTermId={openTermId} onOpenTerm={setOpenTermId}>
      <ChalkText role="heading" aria-level={2} size={17} isBold>
        {translate('progress.misses')}
      </ChalkText>
      {misses.length === 0 && (
        <ChalkText color="dim">{translate('progress.noMisses')}</ChalkText>
      )}
      {misses.map(({ attempt, question, wrongTry }) => (
        <SolutionCard key={attempt.id} question={question} wrongTry={wrongTry}>
          <ChalkText size={12} color="dim">
            {formatRelativeDate(attempt.localDate, today, translate)}
          </ChalkText>
        </SolutionCard>
      ))}
    </QuestionScope>
  );
}
