import { useEffect, useMemo, useState } from 'react';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useDisplay } from '../../hooks/useDisplay';
import { useLearner } from '../../hooks/useLearner';
import { useLearnerStore } from '../../hooks/useRuntime';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDate } from '../../progress/formatDate';
import { createOverview } from '../../progress/overview';
import { EmptyState } from '../common/EmptyState';
import { LoadFailure } from '../common/LoadFailure';
import { OptionGroup } from '../common/OptionGroup';
import { RoundButton } from '../common/RoundButton';
import { Spinner } from '../common/Spinner';
import { GateGuard } from '../gate/GateGuard';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ExportDialog } from './ExportDialog';
import { OverviewList } from './OverviewList';

export function ProgressScreen({ navigation }: ScreenProps<'Progress'>) {
  const { translate } = useDisplay();
  const activeLearner = useLearner();
  const learners = useLearnerStore(state => state.learners);
  const loadProgress = useLearnerStore(state => state.loadProgress);
  const selectLearner = useLearnerStore(state => state.selectLearner);
  const [learnerId, setLearnerId] = useState(activeLearner.id);
  const [isExporting, setExporting] = useState(false);
  const learner = learners.find(({ id }) => id === learnerId) ?? activeLearner;
  const progress = useLearnerStore(
    state => state.progressByLearnerId[learnerId],
  );
  const today = useToday();
  const overview = useMemo(
    () =>
      typeof progress === 'object'
        ? createOverview(progress, today)
        : undefined,
    [progress, today],
  );

  useEffect(() => {
    if (progress === undefined) {
      loadProgress(learnerId);
    }
  }, [progress, learnerId, loadProgress]);

  function openBrowser() {
    selectLearner(learnerId);
    navigation.replace('Browser');
  }

  function renderBody() {
    if (!overview) {
      return progress === 'failed' ? (
        <LoadFailure onRetry={() => loadProgress(learnerId)} />
      ) : (
        <Spinner />
      );
    }
    return overview.topicCount > 0 ? (
      <OverviewList key={learnerId} overview={overview} learner={learner} />
    ) : (
      <EmptyState
        icon="chart-bar"
        title={translate('progress.emptyTitle')}
        message={translate('progress.emptyMessage')}
        action={{ label: translate('home.browse'), onPress: openBrowser }}
      />
    );
  }

  return (
    <GateGuard
      purpose="progress"
      dialog={
        isExporting &&
        overview && (
          <ExportDialog
            overview={overview}
            learner={learner}
            onClose={() => setExporting(false)}
          />
        )
      }
    >
      <Screen>
        <ScreenHeader
          title={translate('progress.title', { name: learner.name })}
          subtitle={
            overview?.lastPracticedDate &&
            translate('progress.lastPracticed', {
              date: formatRelativeDate(
                overview.lastPracticedDate,
                today,
                translate,
              ),
            })
          }
        >
          {overview && overview.topicCount > 0 && (
            <RoundButton
              icon="share-variant"
              label={translate('export.action')}
              onPress={() => setExporting(true)}
            />
          )}
        </ScreenHeader>
        {learners.length > 1 && (
          <OptionGroup
            variant="chips"
            label={translate('progress.learner')}
            options={learners.map(({ id, name }) => ({
              value: id,
              label: name,
            }))}
            selectedValue={learnerId}
            onSelect={setLearnerId}
          />
        )}
        {renderBody()}
      </Screen>
    </GateGuard>
  );
}
