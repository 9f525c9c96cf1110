import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { PortfolioFallback } from '@/components/portfolio/PortfolioFallback';
import { PortfolioFields } from '@/components/portfolio/PortfolioFields';
import { SaveFooter } from '@/components/portfolio/SaveFooter';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Screen } from '@/components/ui/Screen';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { useEditSubmission } from '@/hooks/portfolio/useEditSubmission';
import { usePortfolioForm } from '@/hooks/portfolio/usePortfolioForm';
import { useRoutePortfolio } from '@/hooks/portfolio/useRoutePortfolio';
import { useGoBack } from '@/hooks/useGoBack';

function SettingsForm({ portfolio }: { portfolio: Portfolio }): ReactElement {
  const form = usePortfolioForm(portfolio);
  const goBack = useGoBack();
  const submission = useEditSubmission(form.hasChanges);

  function saveDetails(): void {
    if (!form.hasChanges) return submission.leaveScreen(goBack);
    const details = form.validateDetails();
    if (!details) return;
    submission.submitEdit(
      { kind: 'updatePortfolio', portfolioId: portfolio.id, ...details },
      goBack,
    );
  }

  return (
    <Screen
      kind="pushed"
      footer={<SaveFooter {...submission} label="Save changes" onSave={saveDetails} />}
    >
      <PortfolioFields {...form.fieldProps} />
      <ConfirmDialog {...submission.discardDialogProps} />
    </Screen>
  );
}

export default function PortfolioSettingsScreen(): ReactElement {
  const { portfolio, fallbackProps } = useRoutePortfolio();
  return (
    <>
      <Stack.Screen options={{ title: 'Edit portfolio' }} />
      {portfolio ? (
        <SettingsForm portfolio={portfolio} />
      ) : (
        <PortfolioFallback {...fallbackProps} />
      )}
    </>
  );
}
