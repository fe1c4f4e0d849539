import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE } from '../../config/theme';
import { ChalkText } from '../common/ChalkText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export interface LicenseNotice {
  names: string[];
  /** An SPDX identifier. */
  license: string;
  paragraphs: string[];
}

interface LicenseRowProps {
  notice: LicenseNotice;
}

/** Expands to the license's full text. */
export function LicenseRow({
  notice: { names, license, paragraphs },
}: LicenseRowProps) {
  const [isExpanded, setExpanded] = useState(false);
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setExpanded(!isExpanded)}
        style={styles.row}
      >
        <View style={styles.text}>
          <ChalkText size={14}>{names.join(', ')}</ChalkText>
          <ChalkText size={12} color="dim">
            {license}
          </ChalkText>
        </View>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={24}
          color="dim"
        />
      </Touchable>
      {isExpanded &&
        paragraphs.map((paragraph, index) => (
          <ChalkText key={index} size={12} color="dim">
            {paragraph}
          </ChalkText>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH_SIZE.standard,
  },
  text: { flex: 1 },
});
