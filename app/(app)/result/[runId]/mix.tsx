import type { ReactElement } from 'react';
import { MixEditor } from '@/components/mix/MixEditor';
import { ResultFallback } from '@/components/result/ResultFallback';
import { useRouteResult } from '@/hooks/useRouteResult';

export default function MixScreen(): ReactElement {
  const route = useRouteResult();
  if (!route.isReady) return <ResultFallback {...route.fallbackProps} />;
  return <MixEditor key={route.result.runId} view={route.view} />;
}
