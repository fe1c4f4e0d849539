import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../config/theme';
import {
  findNearestGridPoint,
  getCellSize,
  toScenePoint,
  type CoordPlaneDiagram,
} from '../../figures/diagrams/common/coordPlane/coordPlaneDiagram';
import { toCoordinates } from '../../figures/diagrams/common/coordPlane/describeCoordPlane';
import { movePoint } from '../../figures/vectors';
import { useDisplay } from '../../hooks/useDisplay';
import { useResponse } from '../../hooks/useResponse';
import { MathText } from '../board/MathText';
import { ChalkText } from '../common/ChalkText';
import { RoundButton } from '../common/RoundButton';
import { KEY_GAP } from '../layout/boardMetrics';

interface PointSteppersProps {
  plane: CoordPlaneDiagram;
}

const ARROWS = [
  { name: 'left', icon: 'arrow-left', direction: 180 },
  { name: 'up', icon: 'arrow-up', direction: 270 },
  { name: 'down', icon: 'arrow-down', direction: 90 },
  { name: 'right', icon: 'arrow-right', direction: 0 },
] as const;

/** Shows the chosen point, and moves it one cell at a time without dragging. */
export function PointSteppers({ plane }: PointSteppersProps) {
  const { translate, isLandscape } = useDisplay();
  const point = useResponse(state => state.response.point);
  const setResponse = useResponse(state => state.setResponse);

  function stepPoint(direction: number) {
    const target = movePoint(
      toScenePoint(plane, point ?? [0, 0]),
      direction,
      getCellSize(plane),
    );
    setResponse({ point: findNearestGridPoint(plane, target) });
  }

  return (
    <View style={[styles.steppers, !isLandscape && styles.row]}>
      <View testID="chosen-point" aria-live="polite" style={styles.readout}>
        {point ? (
          <MathText
            line={toCoordinates(point)}
            size={isLandscape ? 24 : 17}
            isCentered
          />
        ) : (
          <ChalkText size={14} color="dim" isCentered>
            {translate('point.yours')}
          </ChalkText>
        )}
      </View>
      <View style={[styles.steppers, styles.row]}>
        {ARROWS.map(({ name, icon, direction }) => (
          <RoundButton
            key={name}
            icon={icon}
            label={translate(`point.${name}`)}
            onPress={() => stepPoint(direction)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  steppers: { justifyContent: 'space-evenly', gap: KEY_GAP },
  row: { flexDirection: 'row' },
  readout: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 48,
    justifyContent: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: COLORS.yellow,
    borderRadius: RADII.key,
  },
});
