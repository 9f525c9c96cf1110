import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { fieldStyles } from '@/components/ui/fieldStyles';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { CODE_LENGTH } from '@/domain/account/signIn';

const LABEL = 'Sign-in code';
const CELL_INDEXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);
/** iOS delivers no touches to a view whose opacity is 0.01 or less. */
const INPUT_OPACITY = 0.02;

export interface CodeFieldProps {
  code: string;
  error: string | null;
  onChangeText(text: string): void;
  onSubmit(): void;
}

/** Draws one cell for each digit under a single invisible input, so paste and autofill work. */
export function CodeField({ code, error, onChangeText, onSubmit }: CodeFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const focusedIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : null;

  return (
    <FieldFrame label={LABEL} isKeptInView={isFocused} error={error}>
      <View>
        <View aria-hidden style={styles.cells}>
          {CELL_INDEXES.map((index) => (
            <View
              key={index}
              style={[
                fieldStyles.box,
                styles.cell,
                !!error && fieldStyles.invalid,
                index === focusedIndex && fieldStyles.focused,
              ]}
            >
              <AppText variant="heading">{code[index] ?? ' '}</AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={LABEL}
          aria-invalid={!!error}
          accessibilityHint={error ?? undefined}
          value={code}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance="dark"
          caretHidden
          submitBehavior="submit"
          onChangeText={onChangeText}
          onSubmitEditing={() => onSubmit()}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.lg },
  input: { ...StyleSheet.absoluteFill, opacity: INPUT_OPACITY, color: colors.card },
});
