import { useState } from 'react';
import { getTitle, getTopic } from '../../curriculum/catalog';
import {
  useGoBack,
  useStartPractice,
  type ScreenProps,
} from '../../hooks/useAppNavigation';
import { useDisplay } from '../../hooks/useDisplay';
import { useLearnerStore } from '../../hooks/useRuntime';
import { useTopicHistory } from '../../hooks/useTopicHistory';
import { isSignificant, listFrequentSlips } from '../../progress/overview';
import { Button } from '../common/Button';
import { ChalkText } from '../common/ChalkText';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { RoundButton } from '../common/RoundButton';
import { Spinner } from '../common/Spinner';
import { GateGuard } from '../gate/GateGuard';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ScreenScroll } from '../layout/ScreenScroll';
import { AccuracyChart } from './AccuracyChart';
import { RecentMisses } from './RecentMisses';
import { SlipsCard } from './SlipsCard';
import { StandardsCard } from './StandardsCard';
import { TotalsTiles } from './TotalsTiles';

export function TopicProgressScreen({ route }: ScreenProps<'TopicProgress'>) {
  const { learnerId, topicId } = route.params;
  const { language, translate } = useDisplay();
  const goBack = useGoBack();
  const startPractice = useStartPractice();
  const learner = useLearnerStore(state =>
    state.learners.find(({ id }) => id === learnerId),
  );
  const progress = useLearnerStore(
    state => state.progressByLearnerId[learnerId],
  );
  const history = useTopicHistory(learnerId, topicId);
  const resetTopic = useLearnerStore(state => state.resetTopic);
  const [resetStatus, setResetStatus] = useState<
    'idle' | 'confirming' | 'running'
  >('idle');
  const topic = getTopic(topicId);
  const title = getTitle(topic, language);
  const topicProgress =
    typeof progress === 'object' ? progress.topics[topicId] : undefined;

  async function confirmReset() {
    setResetStatus('running');
    await resetTopic(learnerId, topicId);
    goBack();
  }

  const resetDialog = resetStatus === 'confirming' &&
    learner &&
    topicProgress && (
      <ConfirmDialog
        isDestructive
        title={translate('progress.resetTitle')}
        message={translate('progress.resetMessage', {
          name: learner.name,
          count: topicProgress.attempts,
          topic: title,
        })}
        confirmLabel={translate('progress.resetConfirm')}
        onConfirm={confirmReset}
        onCancel={() => setResetStatus('idle')}
      />
    );

  return (
    <GateGuard purpose="progress" dialog={resetDialog}>
      <Screen>
        <ScreenHeader
          title={title}
          subtitle={`${learner?.name} · ${translate(`grades.${topic.gradeId}`)}`}
        >
          {resetStatus !== 'running' && (
            <RoundButton
              icon="eraser"
              label={translate('progress.reset')}
              onPress={() => setResetStatus('confirming')}
            />
          )}
        </ScreenHeader>
        {learner && topicProgress && history && resetStatus !== 'running' ? (
          <ScreenScroll>
            <TotalsTiles totals={topicProgress} />
            {!isSignificant(topicProgress) && (
              <ChalkText size={13} color="dim" isCentered>
                {translate('progress.tooEarly')}
              </ChalkText>
            )}
            <AccuracyChart
              title={translate('progress.trend')}
              entries={history.trend}
            />
            <Button
              variant="main"
              icon="play"
              label={translate('progress.practice')}
              onPress={() => startPractice(topic, learner)}
            />
            <SlipsCard
              slips={listFrequentSlips([{ ...topicProgress, topic }])}
              learner={learner}
            />
            <StandardsCard topic={topic} />
            <RecentMisses topic={topic} attempts={history.misses} />
          </ScreenScroll>
        ) : (
          <Spinner />
        )}
      </Screen>
    </GateGuard>
  );
}
