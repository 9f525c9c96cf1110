import { useMemo } from 'react';
import { ERROR_MESSAGES } from '@/domain/errorMessages';
import { getErrorCode } from '@/domain/errors';
import type { Holding } from '@/domain/portfolio/holding';
import { moveHoldingId } from '@/domain/portfolio/holdingOrder';
import { reportUnexpectedError } from '@/lib/reportUnexpectedError';
import type { CrashReporter } from '@/lib/services';
import { showToast } from '@/lib/toast';
import type { SyncStore } from '@/stores/sync/syncState';
import { useServices } from '../useServices';
import { useUserStores } from '../useUserStores';

/** No action rejects: a failure is shown as a toast. */
interface PortfolioActions {
  moveHolding: (holdingId: string, index: number) => Promise<void>;
  /** Offers Undo, which restores the holding at its former index. */
  deleteHolding: (holdingId: string) => Promise<void>;
  deletePortfolio: () => Promise<void>;
}

function createPortfolioActions(
  sync: SyncStore,
  portfolioId: string,
  crashReporter: CrashReporter,
): PortfolioActions {
  const { submitEdit } = sync.getState();

  // Undo can outlive the screen, so the holdings are read from the store at each use.
  function getHoldings(): Holding[] {
    return sync.getState().portfolios.find(({ id }) => id === portfolioId)?.holdings ?? [];
  }

  function showFailure(error: unknown): void {
    reportUnexpectedError(crashReporter, error);
    showToast({ tone: 'error', message: ERROR_MESSAGES[getErrorCode(error)] });
  }

  function moveHolding(holdingId: string, index: number): Promise<void> {
    const currentIds = getHoldings().map(({ id }) => id);
    const holdingIds = moveHoldingId(currentIds, holdingId, index);
    return submitEdit({ kind: 'reorderHoldings', portfolioId, holdingIds });
  }

  async function restoreHolding(holding: Holding, index: number): Promise<void> {
    await submitEdit({ kind: 'upsertHoldings', portfolioId, holdings: [holding] });
    await moveHolding(holding.id, index);
  }

  async function deleteHolding(holdingId: string): Promise<void> {
    const index = getHoldings().findIndex(({ id }) => id === holdingId);
    const holding = getHoldings()[index];
    if (!holding) return;
    await submitEdit({ kind: 'deleteHolding', portfolioId, holdingId });
    showToast({
      tone: 'success',
      message: `${holding.ticker} deleted`,
      action: {
        label: 'Undo',
        onPress: () => void restoreHolding(holding, index).catch(showFailure),
      },
    });
  }

  async function deletePortfolio(): Promise<void> {
    await submitEdit({ kind: 'deletePortfolio', portfolioId });
    showToast({ tone: 'success', message: 'Portfolio deleted' });
  }

  return {
    moveHolding: (holdingId, index) => moveHolding(holdingId, index).catch(showFailure),
    deleteHolding: (holdingId) => deleteHolding(holdingId).catch(showFailure),
    deletePortfolio: () => deletePortfolio().catch(showFailure),
  };
}

export function usePortfolioActions(portfolioId: string): PortfolioActions {
  const { sync } = useUserStores();
  const { crashReporter } = useServices();
  return useMemo(
    () => createPortfolioActions(sync, portfolioId, crashReporter),
    [sync, portfolioId, crashReporter],
  );
}
