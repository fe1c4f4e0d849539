import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../config/theme';
import { useDisplay } from '../../hooks/useDisplay';
import { listEquations, type Step } from '../../questions/problem';
import { ChalkText } from '../common/ChalkText';
import { MAX_NOTE_WIDTH } from '../layout/boardMetrics';
import { DiagramView } from './DiagramView';
import type { BoxRenderer } from './MathRow';
import { MathText } from './MathText';

interface StepListProps {
  steps: readonly Step[];
  /** Renders the box in the last equation of the last step. */
  renderBox?: BoxRenderer;
}

export function StepList({ steps, renderBox }: StepListProps): ReactNode {
  const { language, translate, typeScale } = useDisplay();
  const badgeSize = 24 * typeScale;
  return steps.map((step, index) => (
    <View key={index} testID="step" style={styles.step}>
      <View style={styles.row}>
        <View
          accessible
          role="img"
          aria-label={translate('practice.step', { position: index + 1 })}
          style={[styles.badge, { width: badgeSize, height: badgeSize }]}
        >
          <ChalkText size={13} color="sky" allowFontScaling={false}>
            {index + 1}
          </ChalkText>
        </View>
        <View style={styles.body}>
          <MathText
            line={step[language]}
            size={15}
            color={step.equation ? 'dim' : 'chalk'}
          />
          {listEquations(step).map((equation, equationIndex, equations) => (
            <MathText
              key={equationIndex}
              line={equation}
              size={18}
              renderBox={
                index === steps.length - 1 &&
                equationIndex === equations.length - 1
                  ? renderBox
                  : undefined
              }
            />
          ))}
        </View>
      </View>
      {step.diagram && <DiagramView diagram={step.diagram} />}
    </View>
  ));
}

const styles = StyleSheet.create({
  step: { width: '100%', maxWidth: MAX_NOTE_WIDTH, gap: 4 },
  row: { flexDirection: 'row', gap: 8 },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: COLORS.sky,
    borderRadius: RADII.pill,
  },
  body: { flex: 1, gap: 4, paddingTop: 1 },
});
