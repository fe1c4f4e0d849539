import { useEffect, useState } from 'react';
import { useDisplay } from '../../hooks/useDisplay';
import { useRuntime } from '../../hooks/useRuntime';
import { useToday } from '../../hooks/useToday';
import { rebuildMiss, type RebuiltMiss } from '../../practice/rebuildMiss';
import { formatRelativeDate } from '../../progress/formatDate';
import type { Topic } from '../../types/curriculum';
import { ChalkText } from '../common/ChalkText';
import { Spinner } from '../common/Spinner';
import { SolutionCard } from '../learning/SolutionCard';
import { QuestionScope } from '../practice/QuestionScope';

interface RecentMissesProps {
  learnerId: string;
  topic: Topic;
}

export function RecentMisses({ learnerId, topic }: RecentMissesProps) {
  const { translate } = useDisplay();
  const { services, noticeStore } = useRuntime();
  const today = useToday();
  const [misses, setMisses] = useState<RebuiltMiss[]>();
  const [openTermId, setOpenTermId] = useState<string>();

  useEffect(() => {
    async function loadMisses() {
      try {
        const attempts = await services.repository.listRecentMisses(
          learnerId,
          topic.id,
        );
        setMisses(
          attempts.flatMap(attempt => rebuildMiss(topic, attempt) ?? []),
        );
      } catch (error) {
        services.logError(error);
        setMisses([]);
      }
      noticeStore.getState().collectProblems();
    }
    loadMisses();
  }, [services, noticeStore, learnerId, topic]);

  return (
    <QuestionScope openTermId={openTermId} onOpenTerm={setOpenTermId}>
      <ChalkText role="heading" aria-level={2} size={17} isBold>
        {translate('progress.misses')}
      </ChalkText>
      {misses === undefined && <Spinner />}
      {misses?.length === 0 && (
        <ChalkText color="dim">{translate('progress.noMisses')}</ChalkText>
      )}
      {misses?.map(({ attempt, question, wrongTry }) => (
        <SolutionCard key={attempt.id} question={question} wrongTry={wrongTry}>
          <ChalkText size={12} color="dim">
            {formatRelativeDate(attempt.localDate, today, translate)}
          </ChalkText>
        </SolutionCard>
      ))}
    </QuestionScope>
  );
}
