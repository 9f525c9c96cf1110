import type { ReactElement } from 'react';

import { toneColors } from '@/constants/colors';

import { BottomSheet } from './BottomSheet';
import { GroupedList } from './GroupedList';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { SelectionIndicator } from './SelectionIndicator';
import { useCloseThenRun } from './useCloseThenRun';

export type SheetAction = {
  label: string;
  /** Called after the sheet has closed. */
  onPress: () => void;
  icon?: IconName;
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** When defined, the row is a radio button. */
  isSelected?: boolean;
};

export type ActionSheetProps = {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
  onClose: () => void;
};

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  const { closeThenRun, runDeferredAction } = useCloseThenRun(sheetProps.onClose);
  return (
    <BottomSheet {...sheetProps} onClosed={runDeferredAction}>
      <GroupedList>
        {actions.map(
          ({ label, onPress, icon, description, isDestructive, isDisabled, isSelected }, index) => {
            const tone = isDestructive ? 'loss' : 'primary';
            return (
              <ListRow
                key={index}
                role={isSelected === undefined ? 'button' : 'radio'}
                aria-checked={isSelected}
                title={label}
                titleTone={tone}
                subtitle={description}
                leading={icon && <Icon name={icon} color={toneColors[tone]} />}
                trailing={
                  isSelected !== undefined && <SelectionIndicator isSelected={isSelected} />
                }
                disabled={isDisabled}
                onPress={() => closeThenRun(onPress)}
              />
            );
          },
        )}
      </GroupedList>
    </BottomSheet>
  );
}
