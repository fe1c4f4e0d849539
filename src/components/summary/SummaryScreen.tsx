import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SESSION_LENGTH } from '../../config/practice';
import { getTitle } from '../../curriculum/catalog';
import { useDisplay } from '../../hooks/useDisplay';
import { useSessionStore } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { useSpeech } from '../../hooks/useSpeech';
import { listOutcomes } from '../../practice/session';
import { roundToPercent } from '../../progress/overview';
import {
  countFirstTryCorrect,
  countStars,
  measureStreaks,
} from '../../progress/sessionLog';
import { getTone } from '../../voice/praise';
import { speakLine } from '../../wording/speakLine';
import { BoardScroll } from '../board/BoardScroll';
import { ChalkText } from '../common/ChalkText';
import { StatTiles } from '../common/StatTiles';
import { BoardLayout } from '../layout/BoardLayout';
import { Screen } from '../layout/Screen';
import { StarRow } from '../rewards/StarRow';
import { NewSticker } from './NewSticker';
import { ScoreRing } from './ScoreRing';
import { SummaryActions } from './SummaryActions';

const HEADLINES = ['stars0', 'stars1', 'stars2', 'stars3'] as const;

export function SummaryScreen() {
  const { language, translate, isShort } = useDisplay();
  const { queueSpeech } = useSpeech();
  // Kept from the first render, because Retry replaces the session while this screen slides away.
  const [session] = useState(useSession());
  const newStickers = useSessionStore(state => state.newStickers);
  const outcomes = listOutcomes(session);
  const correctCount = outcomes.filter(({ correct }) => correct).length;
  const starCount = countStars(outcomes);
  const firstTryCount = countFirstTryCorrect(outcomes);
  // Second tries earn no stars, but a good score still deserves a good word.
  const headlineIndex = Math.max(starCount, Math.floor(correctCount / 4));
  const headline = translate(
    `summary.${getTone(session.learnerGrade)}.${HEADLINES[headlineIndex]}`,
  );

  const speakResult = useEffectEvent(() => {
    queueSpeech(headline);
    queueSpeech(
      speakLine(
        translate('summary.score', {
          correct: correctCount,
          total: SESSION_LENGTH,
        }),
        language,
      ),
    );
    newStickers.forEach(({ name }) =>
      queueSpeech(translate('rewards.newSticker', { name: name[language] })),
    );
  });
  useEffect(() => speakResult(), []);

  return (
    <Screen isFullWidth>
      <BoardLayout
        board={
          <BoardScroll isCompact>
            <View style={styles.heading}>
              <StarRow isAnimated count={starCount} size={isShort ? 42 : 56} />
              <ChalkText role="heading" size={22} isBold isCentered>
                {headline}
              </ChalkText>
              <ChalkText size={14} color="dim" isCentered>
                {getTitle(session.topic, language)}
              </ChalkText>
            </View>
            <ScoreRing correctCount={correctCount} />
            {firstTryCount < correctCount && (
              <ChalkText size={13} color="dim">
                {translate('summary.firstTry', { count: firstTryCount })}
              </ChalkText>
            )}
            {newStickers.map(sticker => (
              <NewSticker key={sticker.icon} sticker={sticker} />
            ))}
          </BoardScroll>
        }
        controls={
          <>
            <StatTiles
              stats={[
                {
                  value: `${roundToPercent(correctCount, SESSION_LENGTH)}%`,
                  label: translate('summary.accuracy'),
                },
                {
                  value: measureStreaks(outcomes).bestStreak,
                  label: translate('summary.bestStreak'),
                  icon: 'fire',
                  color: 'yellow',
                },
              ]}
            />
            <SummaryActions
              topic={session.topic}
              missedCount={SESSION_LENGTH - correctCount}
            />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', maxWidth: '100%', paddingTop: 4 },
});
