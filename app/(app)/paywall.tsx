import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { BenefitList } from '@/components/paywall/BenefitList';
import { PaywallFrame } from '@/components/paywall/PaywallFrame';
import { PaywallTerms } from '@/components/paywall/PaywallTerms';
import { PlanPicker } from '@/components/paywall/PlanPicker';
import { PlanSkeleton } from '@/components/paywall/PlanSkeleton';
import { PlansUnavailable } from '@/components/paywall/PlansUnavailable';
import { ProStatus } from '@/components/paywall/ProStatus';
import { Banner } from '@/components/ui/Banner';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { describePaywallReason, PAYWALL_NOTICES } from '@/domain/account/paywallText';
import { useCheckout } from '@/hooks/paywall/useCheckout';
import { useStorePlans } from '@/hooks/paywall/useStorePlans';
import { useAccount } from '@/hooks/useAccount';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePublicPages } from '@/hooks/usePublicPages';
import { useSubscriptionActions } from '@/hooks/useSubscriptionActions';

export default function PaywallScreen(): ReactElement {
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  const goBack = useGoBack();
  const isPro = useAccount()?.plan === 'pro';
  const isOnline = useIsOnline();
  const plans = useStorePlans();
  const { activity, notice, unverifiedReceipt, submitRequest } = useCheckout(goBack);
  const { openSubscriptionSettings } = useSubscriptionActions();
  const { openTerms, openPrivacy } = usePublicPages();
  const [selectedPlanId, setSelectedPlanId] = useState<string | null>(null);

  const availablePlans = plans.status === 'ready' ? plans.value : [];
  const selectedPlan =
    availablePlans.find(({ id }) => id === selectedPlanId) ?? availablePlans.at(0);

  function getMainAction(): ButtonProps {
    if (unverifiedReceipt) {
      return {
        label: 'Switch on Pro',
        isLoading: activity === 'verify',
        onPress: () => submitRequest({ kind: 'verify', receipt: unverifiedReceipt }),
      };
    }
    if (notice === PAYWALL_NOTICES.pending) return { label: 'Done', onPress: goBack };
    if (plans.status === 'failed') {
      return { label: 'Try again', icon: 'refresh-cw', variant: 'secondary', onPress: plans.retry };
    }
    if (!selectedPlan) return { label: 'Loading prices…', isDisabled: true, onPress: () => {} };
    const { id, displayPrice, period } = selectedPlan;
    const isPurchasing = activity === 'purchase';
    return {
      label: isPurchasing
        ? 'Completing your purchase…'
        : `Subscribe for ${displayPrice} a ${period}`,
      isLoading: isPurchasing,
      onPress: () => submitRequest({ kind: 'purchase', planId: id }),
    };
  }

  if (isPro) return <ProStatus onManage={openSubscriptionSettings} onClose={goBack} />;
  return (
    <PaywallFrame
      title="Squall Pro"
      subtitle={describePaywallReason(reason)}
      onClose={goBack}
      footer={
        <>
          {notice && <Banner isPinned {...notice} />}
          <Button
            variant="pro"
            {...getMainAction()}
            isUnavailable={!isOnline || activity === 'restore'}
          />
        </>
      }
      terms={
        <PaywallTerms
          isRestoring={activity === 'restore'}
          onRestore={() => submitRequest({ kind: 'restore' })}
          onOpenTerms={openTerms}
          onOpenPrivacy={openPrivacy}
        />
      }
    >
      <BenefitList />
      {plans.status === 'loading' && <PlanSkeleton />}
      {plans.status === 'failed' && <PlansUnavailable />}
      {plans.status === 'ready' && (
        <PlanPicker
          plans={availablePlans}
          selectedPlanId={selectedPlan?.id}
          isDisabled={activity !== null || unverifiedReceipt !== null}
          onSelect={setSelectedPlanId}
        />
      )}
    </PaywallFrame>
  );
}
