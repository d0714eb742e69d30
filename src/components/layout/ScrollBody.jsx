import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { colors, space } from '../../constants/theme';
import { usePullToRefresh } from '../lists/usePullToRefresh';
import { useBottomInset } from './useBottomInset';

/** A screen's scrolling content, with the page's gutters. Pulling down refreshes `query`. */
const ScrollBody = ({ query, style, ...props }) => {
  const bottom = useBottomInset();
  const pull = usePullToRefresh(query);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottom + space.xxl }, style]}
      refreshControl={query && <RefreshControl tintColor={colors.primary} {...pull} />}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.sm },
});

export default ScrollBody;
