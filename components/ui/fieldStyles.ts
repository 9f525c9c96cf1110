import { StyleSheet } from 'react-native';

import { colors } from '@/constants/colors';
import { radii, sizes } from '@/constants/layout';

/** The input box that TextField and SelectField share. */
export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.input,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.actionText },
  invalid: { borderColor: colors.loss },
});
