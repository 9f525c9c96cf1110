import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { BenefitList } from './BenefitList';
import { PaywallFrame } from './PaywallFrame';

export type ProStatusProps = { onManage: () => void; onClose: () => void };

export function ProStatus({ onManage, onClose }: ProStatusProps): ReactElement {
  return (
    <PaywallFrame
      title="You have Pro"
      subtitle="Your subscription is active on this account."
      onClose={onClose}
      footer={
        <>
          <Button variant="pro" label="Continue" onPress={onClose} />
          <Button variant="text" label="Manage subscription" onPress={onManage} />
        </>
      }
    >
      <BenefitList />
    </PaywallFrame>
  );
}
