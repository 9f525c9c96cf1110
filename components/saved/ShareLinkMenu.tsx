import { useState, type ReactElement } from 'react';
import type { ShareLink } from '@/domain/result/shareLink';
import { ActionSheet } from '../ui/ActionSheet';
import { ConfirmDialog } from '../ui/ConfirmDialog';

export interface ShareLinkMenuProps {
  /** The menu is open while this is defined. */
  link: ShareLink | undefined;
  onShare(token: string): void;
  onPreview(token: string): void;
  onRevoke(token: string): void;
  onClose(): void;
}

/** A link's menu, with the confirmation of its revocation. */
export function ShareLinkMenu({
  link,
  onShare,
  onPreview,
  onRevoke,
  onClose,
}: ShareLinkMenuProps): ReactElement {
  const [linkToRevoke, setLinkToRevoke] = useState<ShareLink>();

  return (
    <>
      <ActionSheet
        isVisible={link !== undefined}
        title={link?.name ?? ''}
        onClose={onClose}
        actions={[
          { label: 'Share again', icon: 'share', onPress: () => link && onShare(link.token) },
          { label: 'See what they see', icon: 'eye', onPress: () => link && onPreview(link.token) },
          {
            label: 'Stop sharing',
            icon: 'slash',
            isDestructive: true,
            onPress: () => setLinkToRevoke(link),
          },
        ]}
      />
      <ConfirmDialog
        isVisible={linkToRevoke !== undefined}
        title={`Stop sharing “${linkToRevoke?.name}”?`}
        message="The link stops working for everyone who has it. Sharing the result again makes a new link."
        confirmLabel="Stop sharing"
        isDestructive
        onConfirm={() => linkToRevoke && onRevoke(linkToRevoke.token)}
        onClose={() => setLinkToRevoke(undefined)}
      />
    </>
  );
}
