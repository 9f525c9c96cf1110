import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';

export interface RequestStatusProps {
  isSlow: boolean;
  error: string | null;
}

/** Says that a request is slow or has failed, and is empty otherwise. */
export function RequestStatus({ isSlow, error }: RequestStatusProps): ReactElement | null {
  if (isSlow) {
    return <Banner isPinned tone="info" icon="clock" message="This is taking longer than usual…" />;
  }
  return error ? <Banner isPinned tone="error" message={error} /> : null;
}
