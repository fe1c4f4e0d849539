import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { COLORS, type ColorName } from '../../config/theme';

interface StretchedMarkProps {
  mark: keyof typeof MARK_PATHS;
  color: ColorName;
  strokeWidth: number;
  style: StyleProp<ViewStyle>;
}

const MARK_PATHS = {
  radical: 'M5 62L25 54L52 92L98 0',
  brace: 'M85 3Q45 3 45 18L45 38Q45 50 10 50Q45 50 45 62L45 82Q45 97 85 97',
  arc: 'M4 90Q50 -50 96 90',
  tilde: 'M14 80Q30 -10 50 50T86 20',
  '(': 'M85 2Q-25 50 85 98',
  ')': 'M15 2Q125 50 15 98',
  '[': 'M90 2H35V98H90',
  ']': 'M10 2H65V98H10',
  '|': 'M50 2V98',
};

/** A sign that stretches to fit the maths it encloses. */
export function StretchedMark({
  mark,
  color,
  strokeWidth,
  style,
}: StretchedMarkProps) {
  return (
    <View style={style}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Path
          d={MARK_PATHS[mark]}
          fill="none"
          stroke={COLORS[color]}
          strokeWidth={strokeWidth}
          strokeLinejoin="round"
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  );
}
