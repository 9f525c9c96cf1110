import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/layout';

/** Keeps a long paste from growing beyond the space above the keyboard. */
const PASTE_FIELD_HEIGHT = 132;

export type SourceStepProps = {
  pastedText: string;
  errorMessage: string | null;
  isReadingFile: boolean;
  onChangeText: (text: string) => void;
  onChooseFile: () => void;
  onPreviewText: () => void;
};

export function SourceStep({
  pastedText,
  errorMessage,
  isReadingFile,
  onChangeText,
  onChooseFile,
  onPreviewText,
}: SourceStepProps): ReactElement {
  const hasText = pastedText.trim() !== '';

  function previewText(): void {
    Keyboard.dismiss();
    onPreviewText();
  }

  return (
    <Screen kind="pushed" footer={hasText && <Button label="Preview rows" onPress={previewText} />}>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <Card style={styles.card}>
        <View style={styles.introduction}>
          <IconTile icon="file-text" />
          <View style={styles.text}>
            <AppText role="heading" variant="rowTitle">
              From your broker
            </AppText>
            <AppText tone="secondary">
              Export your holdings as CSV or TSV. The file is read on this phone and never uploaded.
            </AppText>
          </View>
        </View>
        <Button
          variant={hasText ? 'secondary' : 'primary'}
          icon="upload"
          label="Choose a file"
          isLoading={isReadingFile}
          onPress={onChooseFile}
        />
      </Card>
      <TextField
        label="Or paste rows"
        placeholder={'BHP.AX 10 45\nVAS.AX 85 104.62\nBTC-USD 0.015 89640'}
        hint="Copy from a spreadsheet, or type a ticker, quantity and price on each line."
        multiline
        value={pastedText}
        onChangeText={onChangeText}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        inputStyle={styles.input}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  introduction: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  input: { height: PASTE_FIELD_HEIGHT },
});
