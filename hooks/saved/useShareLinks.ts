import { useCallback, useMemo, useState } from 'react';
import type { CallableOutput } from '@/domain/api/contracts';
import type { ShareLink } from '@/domain/result/shareLink';
import { useAsyncAction } from '../useAsyncAction';
import { useAsyncValue, type AsyncValue } from '../useAsyncValue';
import { useServices } from '../useServices';
import { useSavedResults } from './useSavedResults';

type LinkPage = CallableOutput<'listShares'>;

interface ShareLinks {
  firstPage: AsyncValue<LinkPage>;
  /** The loaded links. A link to a saved result has that result's name. */
  links: ShareLink[];
  nextPageStatus: 'idle' | 'loading' | 'failed';
  loadNextPage(): void;
  revokeLink(token: string): Promise<void>;
}

export function useShareLinks(): ShareLinks {
  const { api } = useServices();
  const savedResults = useSavedResults();
  const firstPage = useAsyncValue(
    useCallback(() => api.call('listShares', { after: null }), [api]),
  );
  const [laterPages, setLaterPages] = useState<LinkPage[]>([]);
  const [revokedTokens, setRevokedTokens] = useState<string[]>([]);

  const pages = useMemo(
    () => (firstPage.status === 'ready' ? [firstPage.value, ...laterPages] : []),
    [firstPage, laterPages],
  );
  const links = useMemo(() => {
    const savedNames = new Map(savedResults.map(({ runId, name }) => [runId, name]));
    return pages
      .flatMap((page) => page.links)
      .filter(({ token }) => !revokedTokens.includes(token))
      .map((link) => ({ ...link, name: savedNames.get(link.runId) ?? link.name }));
  }, [pages, revokedTokens, savedResults]);

  const nextPage = useAsyncAction(async ({ createdAt, token }: ShareLink): Promise<void> => {
    const page = await api.call('listShares', { after: { createdAt, token } });
    setLaterPages((current) => [...current, page]);
  });

  function loadNextPage(): void {
    const lastPage = pages.at(-1);
    const lastLink = lastPage?.links.at(-1);
    if (lastPage?.hasMore && lastLink) void nextPage.run(lastLink);
  }

  async function revokeLink(token: string): Promise<void> {
    await api.call('revokeShare', { token });
    setRevokedTokens((current) => [...current, token]);
  }

  const settledStatus = nextPage.error ? 'failed' : 'idle';
  return {
    firstPage,
    links,
    nextPageStatus: nextPage.isPending ? 'loading' : settledStatus,
    loadNextPage,
    revokeLink,
  };
}
