import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { GroupedRow } from './GroupedRow';

export type GroupedListProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** Renders each direct child as one row of a grouped card. */
export function GroupedList({ children, style }: GroupedListProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={style}>
      {rows.map((row, index) => (
        <GroupedRow key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}
