import { RefreshControl, StyleSheet } from 'react-native';

import { colors, space } from '../../constants/theme';
import { usePullToRefresh } from '../lists/usePullToRefresh';
import RevealingScroll from './RevealingScroll';
import { useBottomInset } from './useBottomInset';
import { usePageGutter } from './useIsWide';

/**
 * A screen's scrolling content, with the page's gutters. Pulling down refreshes `query`.
 * On a wide window it keeps to a readable width, unless `usesWidth`.
 */
const ScrollBody = ({ query, usesWidth, style, ...props }) => {
  const bottom = useBottomInset();
  const gutter = usePageGutter();
  const pull = usePullToRefresh(query);
  return (
    <RevealingScroll
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingHorizontal: usesWidth ? space.lg : gutter, paddingBottom: bottom + space.xxl },
        style,
      ]}
      refreshControl={query && <RefreshControl tintColor={colors.primary} {...pull} />}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.lg, paddingTop: space.sm },
});

export default ScrollBody;
