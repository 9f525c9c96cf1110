import { useCallback, useMemo, useState } from 'react';
import type { CallableOutput } from '@/domain/api/contracts';
import type { ShareLink } from '@/domain/result/shareLink';
import { useAsyncAction } from '../useAsyncAction';
import { useAsyncValue, type AsyncValue } from '../useAsyncValue';
import { useErrorToast } from '../useErrorToast';
import { useServices } from '../useServices';
import { useSavedResults } from './useSavedResults';

type LinkPage = CallableOutput<'listShares'>;

interface ShareLinks {
  firstPage: AsyncValue<LinkPage>;
  /** The loaded links. A link to a saved result has that result's name. */
  links: ShareLink[];
  isLoadingMore: boolean;
  loadMore(): void;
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

  const nextPage = useAsyncAction(async (): Promise<void> => {
    const lastPage = pages.at(-1);
    const lastLink = lastPage?.links.at(-1);
    if (!lastPage?.hasMore || !lastLink) return;
    const { createdAt, token } = lastLink;
    const page = await api.call('listShares', { after: { createdAt, token } });
    setLaterPages((current) => [...current, page]);
  }, useErrorToast());

  async function revokeLink(token: string): Promise<void> {
    await api.call('revokeShare', { token });
    setRevokedTokens((current) => [...current, token]);
  }

  return {
    firstPage,
    links,
    isLoadingMore: nextPage.isPending,
    loadMore: nextPage.run,
    revokeLink,
  };
}
