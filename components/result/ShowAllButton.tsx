import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';

export type ShowAllButtonProps = {
  /** Follows "Show all": `50 holdings`. */
  countText: string;
  isShowingAll: boolean;
  onChange: (isShowingAll: boolean) => void;
};

export function ShowAllButton({
  countText,
  isShowingAll,
  onChange,
}: ShowAllButtonProps): ReactElement {
  return (
    <Button
      variant="text"
      size="compact"
      icon={isShowingAll ? 'chevron-up' : 'chevron-down'}
      label={isShowingAll ? 'Show fewer' : `Show all ${countText}`}
      onPress={() => onChange(!isShowingAll)}
    />
  );
}
