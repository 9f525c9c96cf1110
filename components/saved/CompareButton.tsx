import type { ReactElement } from 'react';
import { MIN_COMPARED_COUNT } from '@/domain/result/comparison';
import { Button } from '../ui/Button';

export interface CompareButtonProps {
  resultCount: number;
  onPress(): void;
}

export function CompareButton({ resultCount, onPress }: CompareButtonProps): ReactElement {
  const hasEnoughResults = resultCount >= MIN_COMPARED_COUNT;
  return (
    <Button
      icon="columns"
      label={hasEnoughResults ? `Compare ${resultCount} results` : 'Compare'}
      isDisabled={!hasEnoughResults}
      onPress={onPress}
    />
  );
}
