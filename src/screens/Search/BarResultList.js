import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { BarRow, BarRowsSkeleton } from '../../components/BarRow.js';
import { ErrorState } from '../../components/ErrorState.js';
import { Notice } from '../../components/Notice.js';
import { OfflineNotice } from '../../components/OfflineNotice.js';
import { SlowNotice } from '../../components/SlowNotice.js';
import { useOpenBar } from '../../hooks/useOpenBar.js';
import { GUTTER, SPACING } from '../../theme.js';
import { LinkBarcodeButton } from '../Submissions/LinkBarcodeButton.js';
import { useResultListProps } from './useResultListProps.js';

function ResultNotices({ results }) {
  const { bars, fallbackError, error, isNextPageError, isFetching, refetch } = results;
  const hasRefreshFailed = Boolean(bars && error && !isNextPageError);
  const noticeProps = { onRetry: refetch, style: styles.notice };
  return (
    <>
      {isFetching && <SlowNotice style={styles.notice} />}
      {fallbackError && (
        <OfflineNotice
          subject="only bars saved on this phone"
          error={fallbackError}
          {...noticeProps}
        />
      )}
      {hasRefreshFailed && (
        <OfflineNotice subject="earlier results" error={error} {...noticeProps} />
      )}
    </>
  );
}

function NextPageState({ results }) {
  if (!results.isNextPageError || results.isFetching) return <BarRowsSkeleton rowCount={2} />;
  return (
    <Notice
      isError
      message="Couldn't load more bars."
      action={{ label: 'Retry', onPress: results.fetchNextPage }}
      style={styles.notice}
    />
  );
}

/**
 * The rows of `results` (from `useBarSearch`) in every state. `footer` follows the last page. With
 * an `unmatchedBarcode`, each row offers to link that barcode to its bar.
 */
export function BarResultList({
  results,
  header,
  emptyState,
  footer,
  unmatchedBarcode,
  onBarcodeLinked,
  onOpenBar,
}) {
  const { bars, error, hasNextPage } = results;
  const openBar = useOpenBar();
  const listProps = useResultListProps({ resetKey: results.resultKey, refresh: results.refetch });

  function renderRow({ item: bar }) {
    return (
      <>
        <BarRow bar={bar} onPress={onOpenBar ?? openBar} />
        {Boolean(unmatchedBarcode) && (
          <LinkBarcodeButton bar={bar} barcode={unmatchedBarcode} onLinked={onBarcodeLinked} />
        )}
      </>
    );
  }

  function renderEmptyState() {
    if (bars) return emptyState;
    if (!error) return <BarRowsSkeleton />;
    return (
      <ErrorState isInline title="Couldn't load bars" error={error} onRetry={results.refetch} />
    );
  }

  function renderFooter() {
    if (hasNextPage) return <NextPageState results={results} />;
    return bars?.length > 0 ? footer : null;
  }

  return (
    <FlashList
      {...listProps}
      data={bars}
      renderItem={renderRow}
      ListHeaderComponent={
        <>
          {header}
          <ResultNotices results={results} />
        </>
      }
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={renderFooter()}
      onEndReached={() => hasNextPage && !results.isNextPageError && results.fetchNextPage()}
      onEndReachedThreshold={1}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: GUTTER.list, marginVertical: SPACING.xs },
});
