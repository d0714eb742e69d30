import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '../../constants/theme';
import IconButton from '../buttons/IconButton';
import Text from '../text/Text';
import Row from './Row';

/** A large title on a tab; a back button and a centred title on a pushed screen. */
const AppBar = ({ title, subtitle, action, onBack }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const align = isTab ? 'left' : 'center';

  return (
    <Row gap="sm" style={[styles.bar, { paddingTop: top + space.md }]}>
      {!isTab && (
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={onBack ?? navigation.goBack}
        />
      )}
      <View style={styles.titles}>
        <Text variant={isTab ? 'title' : 'section'} role="heading" align={align} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="hint" align={align} numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  titles: { flex: 1 },
  action: { minWidth: size.touch, minHeight: size.touch, justifyContent: 'center' },
});

export default AppBar;
