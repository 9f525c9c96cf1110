import { router, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { PortfolioFields } from '@/components/portfolio/PortfolioFields';
import { SaveFooter } from '@/components/portfolio/SaveFooter';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Screen } from '@/components/ui/Screen';
import { getDefaultBaseCurrency } from '@/domain/portfolio/currencyOptions';
import { useEditSubmission } from '@/hooks/portfolio/useEditSubmission';
import { usePortfolioForm } from '@/hooks/portfolio/usePortfolioForm';
import { useServices } from '@/hooks/useServices';

export default function NewPortfolioScreen(): ReactElement {
  const { createId, locale } = useServices();
  const form = usePortfolioForm({ name: '', baseCurrency: getDefaultBaseCurrency(locale) });
  const submission = useEditSubmission(form.hasChanges);

  function createPortfolio(): void {
    const details = form.validateDetails();
    if (!details) return;
    const portfolioId = createId();
    submission.submitEdit({ kind: 'createPortfolio', portfolioId, ...details }, () =>
      router.replace(`/portfolio/${portfolioId}`),
    );
  }

  return (
    <Screen
      kind="pushed"
      footer={<SaveFooter {...submission} label="Create portfolio" onSave={createPortfolio} />}
    >
      <Stack.Screen options={{ title: 'New portfolio' }} />
      <PortfolioFields {...form.fieldProps} />
      <ConfirmDialog {...submission.discardDialogProps} />
    </Screen>
  );
}
