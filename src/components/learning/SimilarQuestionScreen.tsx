import { useState } from 'react';
import { useGoBack, type ScreenProps } from '../../hooks/useAppNavigation';
import { useDisplay } from '../../hooks/useDisplay';
import { useLearner } from '../../hooks/useLearner';
import { useSimilarQuestion } from '../../hooks/useSimilarQuestion';
import { startRound, submitResponse } from '../../practice/round';
import { getPraiseKey } from '../../voice/praise';
import { LanguageButton } from '../common/LanguageButton';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { RoundPlayer } from '../practice/RoundPlayer';

/** One unscored question like a missed one. */
export function SimilarQuestionScreen({
  route,
}: ScreenProps<'SimilarQuestion'>) {
  const { translate } = useDisplay();
  const { grade } = useLearner();
  const goBack = useGoBack();
  const question = useSimilarQuestion(route.params);
  const [round, setRound] = useState(() => startRound(question));
  return (
    <Screen isFullWidth>
      <RoundPlayer
        header={
          <ScreenHeader
            title={translate('review.similarTitle')}
            subtitle={translate('review.notScored')}
          >
            <LanguageButton />
          </ScreenHeader>
        }
        round={round}
        praise={translate(getPraiseKey(1, grade, question.seed))}
        nextLabel={translate('review.done')}
        onSubmit={response =>
          setRound(submitResponse(round, response, Date.now()))
        }
        onNext={goBack}
      />
    </Screen>
  );
}
