import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { COLORS } from '../../config/theme';

interface InkLayerProps {
  strokes: readonly string[];
}

export const InkLayer = memo(function InkLayer({ strokes }: InkLayerProps) {
  const data = strokes.join('');
  return (
    data !== '' && (
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Path
          d={data}
          fill="none"
          stroke={COLORS.lilac}
          strokeWidth={2.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    )
  );
});
