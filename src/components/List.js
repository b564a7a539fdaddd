import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useColors } from '../theme';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { RefreshFailureBanner } from './RefreshFailureBanner';
import { Skeleton } from './Skeleton';
import { useRefreshControl } from './useRefreshControl';

const getItemId = item => item.id;

/**
 * A list of cards with its loading, error, no-results and empty states.
 * Other props go to FlashList.
 * @param {object} props
 * @param {any[] | undefined} props.items Undefined until the first load ends.
 * @param {(item: any, index: number) => import('react').ReactNode} props.renderItem
 * @param {object} props.empty The props of the EmptyState.
 * @param {string} [props.searchText] When set, an empty list reads "No results".
 * @param {() => Promise<unknown>} [props.onRefresh] Serves pull to refresh and Retry.
 * @param {number} [props.bottomInset] Space to keep clear for a floating button.
 */
export function List({
  items,
  renderItem,
  empty,
  error,
  searchText,
  onRefresh,
  onRetry = onRefresh,
  isLoadingMore = false,
  header,
  footer,
  bottomInset = 0,
  ...listProps
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const hasItems = items?.length > 0;

  function renderEmptyList() {
    if (error) {
      return <ErrorState error={error} onRetry={onRetry} />;
    }
    if (!items) {
      return <Skeleton />;
    }
    if (searchText) {
      return (
        <EmptyState
          icon="search-outline"
          title={t('search.noResultsTitle')}
          message={t('search.noResultsMessage', { searchText })}
        />
      );
    }
    return <EmptyState {...empty} />;
  }

  return (
    <>
      {hasItems && error && <RefreshFailureBanner onRetry={onRetry} />}
      <FlashList
        data={items}
        keyExtractor={getItemId}
        renderItem={({ item, index }) => (
          <View style={styles.item}>{renderItem(item, index)}</View>
        )}
        ListHeaderComponent={
          header ? <View style={styles.header}>{header}</View> : null
        }
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={
          <>
            {isLoadingMore && (
              <ActivityIndicator
                aria-label={t('loading')}
                color={colors.primary}
                style={styles.spinner}
              />
            )}
            {footer}
          </>
        }
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // The default keeps the previous first row in place, which hides rows added above it.
        maintainVisibleContentPosition={{ disabled: true }}
        tabIndex={0}
        contentContainerStyle={{
          ...styles.content,
          paddingBottom: bottom + bottomInset + spacing.xs,
        }}
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  item: { paddingBottom: spacing.sm },
  spinner: { padding: spacing.lg },
});
