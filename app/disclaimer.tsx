import type { ReactElement } from 'react';
import { DisclaimerContent } from '@/components/account/DisclaimerContent';
import { LegalLinks } from '@/components/account/LegalLinks';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { usePublicPages } from '@/hooks/usePublicPages';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';

export default function DisclaimerScreen(): ReactElement {
  const { aiProviderName } = useServices().config;
  const { acceptDisclaimer } = useSession();
  const { openTerms, openPrivacy } = usePublicPages();

  return (
    <Screen
      kind="headerless"
      footer={
        <>
          <Button label="I understand and agree" onPress={acceptDisclaimer} />
          <LegalLinks onOpenTerms={openTerms} onOpenPrivacy={openPrivacy} />
        </>
      }
    >
      <DisclaimerContent aiProviderName={aiProviderName} />
    </Screen>
  );
}
