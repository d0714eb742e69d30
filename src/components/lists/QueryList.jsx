import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, space } from '../../constants/theme';
import EmptyState from '../feedback/EmptyState';
import ScrollBody from '../layout/ScrollBody';
import Stack from '../layout/Stack';
import { useBottomInset } from '../layout/useBottomInset';
import { useScreenWidth } from '../layout/useIsWide';
import QueryView from './QueryView';
import { usePullToRefresh } from './usePullToRefresh';

// A wide window shows as many columns of cards as fit.
const MIN_CARD_WIDTH = 340;

/**
 * The list of `query.data.items`, with all its states, pull to refresh and paging.
 * `empty` holds an EmptyState's props; `header` scrolls with the items.
 * Rows are recycled, so they keep no state of their own.
 */
const QueryList = ({ query, renderItem, empty, header, ...props }) => {
  const { t } = useTranslation();
  const bottom = useBottomInset();
  const columns = Math.max(1, Math.floor(useScreenWidth() / MIN_CARD_WIDTH));
  const pull = usePullToRefresh(query);

  const loadMore = () => {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  };

  return (
    <QueryView query={query}>
      {({ items }) =>
        items.length === 0 ? (
          <ScrollBody query={query}>
            {header}
            <EmptyState {...empty} />
          </ScrollBody>
        ) : (
          <FlashList
            // It would keep the row heights of another number of columns.
            key={columns}
            data={items}
            keyExtractor={(item) => item.id}
            renderItem={({ item, index }) => (
              <View style={styles.cell}>{renderItem(item, index)}</View>
            )}
            numColumns={columns}
            ListHeaderComponent={header ? <Stack style={styles.cell}>{header}</Stack> : null}
            ListFooterComponent={
              query.isFetchingNextPage ? (
                <ActivityIndicator
                  aria-label={t('common.loading')}
                  color={colors.primary}
                  style={styles.more}
                />
              ) : null
            }
            onEndReached={loadMore}
            onEndReachedThreshold={2}
            // Left on, a new first item would arrive out of sight above the old one.
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ ...styles.content, paddingBottom: bottom + space.md }}
            {...pull}
            {...props}
          />
        )
      }
    </QueryView>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg - space.md / 2, paddingTop: space.sm },
  cell: { paddingHorizontal: space.md / 2, paddingBottom: space.md },
  more: { padding: space.lg },
});

export default QueryList;
