import { type ReactElement, type Ref, useImperativeHandle, useRef, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  type TextStyle,
  View,
} from 'react-native';

import { colors } from '@/constants/colors';
import { sizes, spacing } from '@/constants/layout';
import { MAX_FONT_SCALE, typography } from '@/constants/typography';

import { AppText } from './AppText';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { fieldStyles } from './fieldStyles';

const MULTILINE_MIN_HEIGHT = 84;
/** Longer text scrolls inside the input, which keeps the caret above the keyboard. */
const MULTILINE_MAX_HEIGHT = 132;

export type TextFieldHandle = {
  /** Also scrolls to a field that already has the focus. */
  focus: () => void;
};

export type TextFieldProps = Omit<TextInputProps, 'style'> &
  Omit<FieldFrameProps, 'children' | 'isKeptInView' | 'revealCount'> & {
    value: string;
    /** Shows a character counter. Unlike `maxLength`, it never truncates pasted text. */
    characterLimit?: number;
    inputStyle?: StyleProp<TextStyle>;
    ref?: Ref<TextFieldHandle>;
  };

export function TextField({
  label,
  isLabelHidden,
  containerRef,
  error,
  hint,
  style,
  characterLimit,
  inputStyle,
  onFocus,
  onBlur,
  ref,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const [revealCount, setRevealCount] = useState(0);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(
    ref,
    () => ({
      focus(): void {
        inputRef.current?.focus();
        setRevealCount((count) => count + 1);
      },
    }),
    [],
  );
  const characterCount = inputProps.value.length;

  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      isKeptInView={isFocused}
      revealCount={revealCount}
      containerRef={containerRef}
      error={error}
      hint={hint}
      style={style}
    >
      <View
        style={[fieldStyles.box, isFocused && fieldStyles.focused, !!error && fieldStyles.invalid]}
      >
        <TextInput
          ref={inputRef}
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? hint}
          keyboardAppearance="dark"
          placeholderTextColor={colors.placeholder}
          selectionColor={colors.actionFill}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
          {...inputProps}
        />
        {characterLimit !== undefined && (
          <AppText
            variant="caption"
            tone={characterCount > characterLimit ? 'loss' : 'secondary'}
            align="right"
            style={styles.counter}
          >
            {`${characterCount} / ${characterLimit}`}
          </AppText>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.input - 2 * fieldStyles.box.borderWidth,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    color: colors.textPrimary,
    fontSize: typography.bodyLarge.fontSize,
    fontVariant: ['tabular-nums'],
    // The box's border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: MULTILINE_MIN_HEIGHT,
    maxHeight: MULTILINE_MAX_HEIGHT,
    lineHeight: typography.bodyLarge.lineHeight,
    textAlignVertical: 'top',
  },
  counter: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
