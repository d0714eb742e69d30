import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { colors, radius, size, space } from '../../constants/theme';
import IconButton from '../buttons/IconButton';
import OfflineBanner from '../feedback/OfflineBanner';
import RevealingScroll from '../layout/RevealingScroll';
import Row from '../layout/Row';
import Stack from '../layout/Stack';
import { useBottomInset } from '../layout/useBottomInset';
import Text from '../text/Text';
import Overlay from './Overlay';

const RISE = { duration: 220, easing: Easing.out(Easing.cubic) };

/**
 * A bottom sheet, open for as long as it is rendered. Its content scrolls above a fixed `footer`;
 * with `tall` it fills the screen and the content does its own scrolling.
 */
const Sheet = ({ title, subtitle, footer, tall, onClose, children }) => {
  const { t } = useTranslation();
  const bottom = useBottomInset({ overTabs: true });
  const translateY = useSharedValue(useWindowDimensions().height / 2);
  useEffect(() => {
    translateY.set(withTiming(0, RISE));
  }, [translateY]);

  return (
    <Overlay label={title} justify="flex-end" onClose={onClose}>
      <Animated.View
        style={[
          styles.sheet,
          tall && styles.fill,
          { paddingBottom: bottom, transform: [{ translateY }] },
        ]}
      >
        <Row style={styles.header}>
          <View style={styles.fill}>
            <Text variant="section" role="heading" numberOfLines={2}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="caption" color="hint">
                {subtitle}
              </Text>
            )}
          </View>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        <OfflineBanner />
        {tall ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <RevealingScroll
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </RevealingScroll>
        )}
        {Boolean(footer) && (
          <Stack gap="sm" style={styles.footer}>
            {footer}
          </Stack>
        )}
      </Animated.View>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  fill: { flex: 1 },
  header: { padding: space.lg, paddingBottom: space.sm },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
});

export default Sheet;
