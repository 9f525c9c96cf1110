import type { ReactElement, Ref } from 'react';
import { StyleSheet } from 'react-native';
import { TextField, type TextFieldHandle } from '@/components/ui/TextField';
import { MAX_PROMPT_LENGTH } from '@/domain/scenario/scenario';

const INPUT_MIN_HEIGHT = 94;

export type PromptFieldProps = {
  prompt: string;
  error: string | null;
  onChange: (prompt: string) => void;
  ref: Ref<TextFieldHandle>;
};

export function PromptField({ prompt, error, onChange, ref }: PromptFieldProps): ReactElement {
  return (
    <TextField
      ref={ref}
      label="Scenario"
      isLabelHidden
      multiline
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      placeholder="China cuts steel output by a fifth, and the Australian dollar falls to 55 US cents."
      hint="Pick a preset and edit it, or describe any event yourself."
      value={prompt}
      error={error}
      characterLimit={MAX_PROMPT_LENGTH}
      inputStyle={styles.input}
      onChangeText={onChange}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: INPUT_MIN_HEIGHT },
});
