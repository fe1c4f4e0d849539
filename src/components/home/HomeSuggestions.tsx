import { StyleSheet, View } from 'react-native';
import { findTopic } from '../../curriculum/catalog';
import { useDisplay } from '../../hooks/useDisplay';
import { useLearner } from '../../hooks/useLearner';
import {
  findNextUnpracticed,
  recommendTopic,
} from '../../progress/recommendation';
import { MAX_STARS } from '../../progress/sessionLog';
import type { Progress } from '../../types/records';
import { TopicTile } from './TopicTile';
import { UpNextRow } from './UpNextRow';

interface HomeSuggestionsProps {
  progress: Progress;
}

export function HomeSuggestions({ progress }: HomeSuggestionsProps) {
  const { translate, isLandscape } = useDisplay();
  const { grade, lastTopicId } = useLearner();
  const lastTopic = lastTopicId === null ? undefined : findTopic(lastTopicId);
  const lastResult = lastTopic && progress.topics[lastTopic.id]?.lastSession;
  const { topic: recommended, reason } = recommendTopic(grade, progress);
  const { accuracy, stars } = progress.topics[recommended.id] ?? {};
  const isMastered = accuracy === 1 || stars === MAX_STARS;
  const upNext = findNextUnpracticed(grade, progress);
  return (
    <>
      <View style={[styles.tiles, isLandscape && styles.sideBySide]}>
        {lastTopic && (
          <TopicTile
            heading={translate('home.continue')}
            topic={lastTopic}
            note={
              lastResult
                ? translate('home.lastTime', {
                    correct: lastResult.correct,
                    total: lastResult.attempts,
                  })
                : translate('home.resume')
            }
          />
        )}
        <TopicTile
          isHighlighted
          isAlone={!lastTopic}
          heading={translate('home.recommended')}
          topic={recommended}
          note={translate(isMastered ? 'home.mastered' : `home.${reason}`)}
        />
      </View>
      {upNext && upNext !== recommended && <UpNextRow topic={upNext} />}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexGrow: 1, gap: 8 },
  sideBySide: { flexDirection: 'row' },
});
