import { useEffect, useState } from 'react';
import { EMPTY_TOPIC_HISTORY } from '../progress/topicHistory';
import type { TopicHistory } from '../types/records';
import { useRuntime } from './useRuntime';

/** Undefined while loading. An unreadable history is reported, and counts as empty. */
export function useTopicHistory(
  learnerId: string,
  topicId: string,
): TopicHistory | undefined {
  const { services, noticeStore } = useRuntime();
  const [history, setHistory] = useState<TopicHistory>();
  useEffect(() => {
    async function loadHistory() {
      try {
        setHistory(
          await services.repository.loadTopicHistory(learnerId, topicId),
        );
      } catch (error) {
        services.logError(error);
        setHistory(EMPTY_TOPIC_HISTORY);
      }
      noticeStore.getState().collectProblems();
    }
    loadHistory();
  }, [services, noticeStore, learnerId, topicId]);
  return history;
}
