import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { colors } from '@/constants/colors';
import { typography } from '@/constants/typography';
import { LISTED_EXCHANGES } from '@/domain/portfolio/holding';
import type { ExchangeChoice } from '@/domain/portfolio/holdingForm';

const EXCHANGE_CHOICES: readonly ExchangeChoice[] = [...LISTED_EXCHANGES, 'Other'];

export type ExchangePickerProps = {
  value: ExchangeChoice;
  onChange: (exchange: ExchangeChoice) => void;
  style?: StyleProp<TextStyle>;
};

/** The native picker: a wheel on iOS and a dropdown on Android. */
export function ExchangePicker({ value, onChange, style }: ExchangePickerProps): ReactElement {
  return (
    <Picker
      accessibilityLabel="Exchange"
      mode="dropdown"
      selectedValue={value}
      onValueChange={(exchange) => onChange(exchange)}
      dropdownIconColor={colors.textSecondary}
      itemStyle={styles.wheelItem}
      style={style}
    >
      {EXCHANGE_CHOICES.map((exchange) => (
        <Picker.Item key={exchange} label={exchange} value={exchange} style={styles.dropdownItem} />
      ))}
    </Picker>
  );
}

const styles = StyleSheet.create({
  // The iOS wheel's text is black by default.
  wheelItem: { color: colors.textPrimary },
  // The Android popup follows the system theme, so each item sets both of its colours.
  dropdownItem: {
    color: colors.textPrimary,
    backgroundColor: colors.card,
    fontSize: typography.bodyLarge.fontSize,
  },
});
