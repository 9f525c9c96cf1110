import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { colors } from '@/constants/colors';
import { iconSizes } from '@/constants/layout';

export interface AccountRowProps {
  icon: IconName;
  title: string;
  /** Where the row leads. A row without a destination performs an action. */
  destination?: 'screen' | 'external';
  isDestructive?: boolean;
  isLoading?: boolean;
  onPress(): void;
}

export function AccountRow({
  icon,
  title,
  destination,
  isDestructive = false,
  isLoading = false,
  onPress,
}: AccountRowProps): ReactElement {
  const isExternal = destination === 'external';
  return (
    <ListRow
      role={isExternal ? 'link' : 'button'}
      aria-label={title}
      aria-busy={isLoading}
      title={title}
      titleTone={isDestructive ? 'loss' : 'primary'}
      leading={<Icon name={icon} color={isDestructive ? colors.loss : colors.textSecondary} />}
      trailing={
        <>
          {isLoading && <ActivityIndicator color={colors.textSecondary} aria-hidden />}
          {isExternal && (
            <Icon name="arrow-up-right" size={iconSizes.md} color={colors.textSecondary} />
          )}
        </>
      }
      hasChevron={destination === 'screen'}
      onPress={() => onPress()}
    />
  );
}
