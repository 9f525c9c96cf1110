import { router, Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ResultSummaryList } from '@/components/saved/ResultSummaryList';
import { ShareLinkMenu } from '@/components/saved/ShareLinkMenu';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadFailure } from '@/components/ui/LoadFailure';
import { NextPageFooter } from '@/components/ui/NextPageFooter';
import { Screen } from '@/components/ui/Screen';
import { screenStyles } from '@/components/ui/screenStyles';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { spacing } from '@/constants/layout';
import { getShareUrl } from '@/domain/result/shareLink';
import { formatDate } from '@/domain/textFormat';
import { useShareLinks } from '@/hooks/saved/useShareLinks';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/lib/toast';

export default function LinksScreen(): ReactElement {
  const { sharing, config, locale } = useServices();
  const { firstPage, links, nextPageStatus, loadNextPage, revokeLink } = useShareLinks();
  const isOnline = useIsOnline();
  const showErrorToast = useErrorToast();
  const [menuRunId, setMenuRunId] = useState<string | null>(null);

  function shareLink(token: string): void {
    sharing.shareLink(getShareUrl(config.publicBaseUrl, token)).catch(showErrorToast);
  }

  const stopSharing = useOnlineAction((token: string): void => {
    revokeLink(token).then(
      () => showToast({ tone: 'success', message: 'No longer shared' }),
      showErrorToast,
    );
  });

  function renderPlaceholder(): ReactElement {
    if (firstPage.status === 'loading') return <SkeletonList label="Loading your links" />;
    if (firstPage.status === 'failed') {
      return (
        <LoadFailure
          subject="your links"
          errorCode={firstPage.errorCode}
          isOnline={isOnline}
          onRetry={firstPage.retry}
        />
      );
    }
    return (
      <EmptyState
        icon="link"
        title="Nothing is shared"
        message="Open a result and tap Share. Its link appears here, so you can stop sharing later."
      />
    );
  }

  return (
    <Screen kind="pushed" isScrollable={false}>
      <Stack.Screen options={{ title: 'Shared links' }} />
      <ResultSummaryList
        summaries={links}
        describeDate={({ createdAt }) => `shared ${formatDate(createdAt, locale, new Date())}`}
        onPress={setMenuRunId}
        onOpenMenu={setMenuRunId}
        onEndReached={nextPageStatus === 'failed' ? undefined : loadNextPage}
        contentContainerStyle={screenStyles.content}
        ListEmptyComponent={renderPlaceholder()}
        ListHeaderComponent={
          links.length > 0 ? (
            <AppText tone="secondary" style={styles.introduction}>
              Anyone with one of these links can read that result, without your amounts or email.
            </AppText>
          ) : null
        }
        ListFooterComponent={
          <NextPageFooter subject="older links" status={nextPageStatus} onRetry={loadNextPage} />
        }
      />
      <ShareLinkMenu
        link={links.find(({ runId }) => runId === menuRunId)}
        onShare={shareLink}
        onPreview={(token) => router.navigate(`/s/${token}`)}
        onRevoke={stopSharing}
        onClose={() => setMenuRunId(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { marginBottom: spacing.lg },
});
