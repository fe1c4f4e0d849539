import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { COLORS, FONTS, RADII } from '../../config/theme';
import { useDisplay } from '../../hooks/useDisplay';

interface TextFieldProps extends TextInputProps {
  label: string;
  hasError?: boolean;
}

/** Pass `defaultValue`, not `value`: rewriting the text would break an input method's composition. */
export function TextField({
  label,
  hasError,
  style,
  ...props
}: TextFieldProps) {
  const { typeScale, touchSize } = useDisplay();
  return (
    <TextInput
      aria-label={label}
      autoCorrect={false}
      autoComplete="off"
      keyboardAppearance="dark"
      disableFullscreenUI
      placeholderTextColor={COLORS.dim}
      selectionColor={COLORS.yellow}
      {...props}
      style={[
        styles.field,
        hasError && styles.invalid,
        { fontSize: 17 * typeScale, minHeight: touchSize },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    minWidth: 0,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderWidth: 2,
    borderColor: COLORS.dim,
    borderRadius: RADII.key,
    backgroundColor: COLORS.board,
    color: COLORS.chalk,
    fontFamily: FONTS.regular,
  },
  invalid: { borderColor: COLORS.coral },
});
