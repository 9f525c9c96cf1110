import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { describeEdit } from '@/domain/portfolio/editText';
import { ERROR_MESSAGES } from '@/domain/errorMessages';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import type { RejectedEdit } from '@/domain/sync/queue';
import type { TrackedRun } from '@/domain/scenario/trackedRun';
import { useLocale } from '@/hooks/useLocale';

export type ComposerNoticesProps = {
  portfolio: Portfolio;
  isPortfolioSubstituted: boolean;
  rejectedEdits: readonly RejectedEdit[];
  unfinishedRun: TrackedRun | undefined;
  onAddHolding: () => void;
  onDismissRejectedEdit: (id: string) => void;
  onOpenRun: (run: TrackedRun) => void;
};

/** What the user should know before analysing `portfolio`. The parent sets the gap. */
export function ComposerNotices({
  portfolio,
  isPortfolioSubstituted,
  rejectedEdits,
  unfinishedRun,
  onAddHolding,
  onDismissRejectedEdit,
  onOpenRun,
}: ComposerNoticesProps): ReactElement {
  const locale = useLocale();
  return (
    <>
      {unfinishedRun && (
        <Banner
          tone="info"
          icon="loader"
          message={`An analysis of “${unfinishedRun.portfolioName}” is still in progress.`}
          action={{ label: 'View progress', onPress: () => onOpenRun(unfinishedRun) }}
        />
      )}
      {isPortfolioSubstituted && (
        <Banner
          tone="info"
          message={`The original portfolio has been deleted, so this will run on “${portfolio.name}”.`}
        />
      )}
      {portfolio.holdings.length === 0 && (
        <Banner
          tone="warning"
          message="This portfolio has nothing to analyse yet."
          action={{ label: 'Add a holding', onPress: onAddHolding }}
        />
      )}
      {rejectedEdits
        .filter(({ edit }) => edit.portfolioId === portfolio.id)
        .map((rejectedEdit) => (
          <Banner
            key={rejectedEdit.id}
            tone="error"
            title={`Not saved, so not analysed: ${ERROR_MESSAGES[rejectedEdit.errorCode]}`}
            message={describeEdit(rejectedEdit, locale)}
            onDismiss={() => onDismissRejectedEdit(rejectedEdit.id)}
          />
        ))}
    </>
  );
}
