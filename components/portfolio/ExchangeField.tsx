import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { fieldStyles } from '@/components/ui/fieldStyles';
import { SelectField } from '@/components/ui/SelectField';
import { colors } from '@/constants/colors';
import { sizes, spacing } from '@/constants/layout';
import { typography } from '@/constants/typography';
import type { ExchangeChoice } from '@/domain/portfolio/holdingForm';
import { ExchangePicker } from './ExchangePicker';

export type ExchangeFieldProps = {
  value: ExchangeChoice;
  onChange: (exchange: ExchangeChoice) => void;
  style?: StyleProp<ViewStyle>;
};

/** The dropdown fits inside the field. The iOS wheel does not, so there it opens in a sheet. */
export function ExchangeField({ value, onChange, style }: ExchangeFieldProps): ReactElement {
  // The wheel reports each row at which it rests, so its value is applied only on Done.
  const [wheelValue, setWheelValue] = useState<ExchangeChoice | null>(null);

  function applyWheelValue(): void {
    onChange(wheelValue ?? value);
    setWheelValue(null);
  }

  if (Platform.OS !== 'ios') {
    return (
      <FieldFrame label="Exchange" style={style}>
        <View style={[fieldStyles.box, styles.box]}>
          <ExchangePicker value={value} onChange={onChange} style={styles.dropdown} />
        </View>
      </FieldFrame>
    );
  }
  return (
    <>
      <SelectField
        label="Exchange"
        value={value}
        onPress={() => setWheelValue(value)}
        style={style}
      />
      <BottomSheet
        isVisible={wheelValue !== null}
        title="Exchange"
        isScrollable={false}
        onClose={() => setWheelValue(null)}
        footer={<Button label="Done" onPress={applyWheelValue} />}
      >
        <ExchangePicker value={wheelValue ?? value} onChange={setWheelValue} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  box: { overflow: 'hidden', paddingHorizontal: Platform.select({ web: spacing.md }) },
  dropdown: {
    minHeight: sizes.input - 2 * fieldStyles.box.borderWidth,
    borderWidth: 0,
    color: colors.textPrimary,
    backgroundColor: colors.card,
    fontSize: typography.bodyLarge.fontSize,
    fontFamily: 'System',
  },
});
