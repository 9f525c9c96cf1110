import { router } from 'expo-router';
import { useState } from 'react';
import { renderResultDocument } from '@/domain/html/resultDocument';
import { MAX_NAME_LENGTH } from '@/domain/name';
import type { Report } from '@/domain/result/report';
import type { ScenarioResult } from '@/domain/result/result';
import { getPdfFileName } from '@/domain/result/resultFileName';
import { createSharedResult } from '@/domain/result/sharedResult';
import { getShareUrl } from '@/domain/result/shareLink';
import { showToast } from '@/lib/toast';
import { useComparisonCandidates } from './saved/useComparisonCandidates';
import { useSavedResults } from './saved/useSavedResults';
import { useAsyncAction } from './useAsyncAction';
import { useErrorToast } from './useErrorToast';
import { useIsOnline } from './useIsOnline';
import { useOnlineAction } from './useOnlineAction';
import { useServices } from './useServices';
import { useUserStores } from './useUserStores';

type OverlayName = 'save' | 'share' | 'compare' | 'report';

interface ResultActions {
  savedName: string | null;
  menuActions: {
    label: string;
    icon: 'file-text' | 'flag';
    description: string;
    onPress(): void;
  }[];
  /** Spread onto `ResultActionFooter`. */
  footerProps: {
    isOnline: boolean;
    visibleOverlay: OverlayName | null;
    onOpenOverlay(name: OverlayName): void;
    onCloseOverlay(): void;
    save: { isSaved: boolean; initialName: string; onSubmit(name: string): Promise<void> };
    share: { isPending: boolean; onShare(): void; onOpenLinks(): void };
    compare: ReturnType<typeof useComparisonCandidates> & { onCompare(runIds: string[]): void };
    report: { onSubmit(report: Report): Promise<void> };
  };
}

export function useResultActions(result: ScenarioResult): ResultActions {
  const { runId } = result;
  const { api, sharing, config, locale, crashReporter } = useServices();
  const { results } = useUserStores();
  const isOnline = useIsOnline();
  const showErrorToast = useErrorToast();
  const savedName = useSavedResults().find((saved) => saved.runId === runId)?.name ?? null;
  const [visibleOverlay, setVisibleOverlay] = useState<OverlayName | null>(null);
  const comparison = useComparisonCandidates(runId, visibleOverlay === 'compare');
  const openOnlineOverlay = useOnlineAction((name: OverlayName) => setVisibleOverlay(name));

  const linkShare = useAsyncAction(async (): Promise<void> => {
    const { link } = await api.call('createShare', { runId });
    await sharing.shareLink(getShareUrl(config.publicBaseUrl, link.token));
  }, showErrorToast);

  const pdfExport = useAsyncAction(
    async (): Promise<void> => {
      const html = renderResultDocument(createSharedResult(result), { locale });
      await sharing.sharePdf(html, getPdfFileName(result));
    },
    (error) => {
      crashReporter.reportError(error);
      showToast({ tone: 'error', message: 'We couldn’t create the PDF. Please try again.' });
    },
  );

  async function saveResult(name: string): Promise<void> {
    await results.getState().saveResult(runId, name);
    showToast({ tone: 'success', message: `Saved as “${name}”` });
  }

  async function reportResult(report: Report): Promise<void> {
    await api.call('reportResult', { runId, ...report });
    showToast({ tone: 'success', message: 'Report sent. Thank you.' });
  }

  return {
    savedName,
    menuActions: [
      {
        label: 'Export as PDF',
        icon: 'file-text',
        description: 'Percentages and reasoning, without your amounts',
        onPress: pdfExport.run,
      },
      {
        label: 'Report this result',
        icon: 'flag',
        description: 'Tell us about offensive or misleading AI text',
        onPress: () => openOnlineOverlay('report'),
      },
    ],
    footerProps: {
      isOnline,
      visibleOverlay,
      onOpenOverlay: (name) =>
        name === 'compare' ? setVisibleOverlay(name) : openOnlineOverlay(name),
      onCloseOverlay: () => setVisibleOverlay(null),
      save: {
        isSaved: savedName !== null,
        initialName: savedName ?? result.assumptions.title.slice(0, MAX_NAME_LENGTH),
        onSubmit: saveResult,
      },
      share: {
        isPending: linkShare.isPending,
        onShare: linkShare.run,
        onOpenLinks: () => router.navigate('/links'),
      },
      compare: {
        ...comparison,
        onCompare: (otherRunIds) =>
          router.navigate(`/compare?runIds=${[runId, ...otherRunIds].join()}`),
      },
      report: { onSubmit: reportResult },
    },
  };
}
