import { StyleSheet, Text } from 'react-native';
import { FONTS } from '../../config/theme';
import { splitFontRuns } from '../../wording/fontRuns';

interface FontRunsProps {
  text: string;
}

/** Goes inside a Text, and switches to the Chinese font where the Latin one has no glyph. */
export function FontRuns({ text }: FontRunsProps) {
  return splitFontRuns(text).map((run, index) =>
    run.isChineseFont ? (
      <Text key={index} style={styles.chinese}>
        {run.text}
      </Text>
    ) : (
      run.text
    ),
  );
}

const styles = StyleSheet.create({
  chinese: { fontFamily: FONTS.chinese },
});
