import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { WideContext } from '../components/layout/useIsWide';
import { colors, size } from '../constants/theme';
import { useNeedsUpdate } from '../lib/home';
import { rememberStaffTab } from '../lib/staffPlace';
import UpdateScreen from '../presentation/system/UpdateScreen';
import SideBar from './SideBar';
import { useGettingAhead } from './useGettingAhead';

/** What surrounds every screen: a phone's column, or the side bar of a wide Staff section. */
const Frame = ({ state, navigation, children }) => {
  const { width } = useWindowDimensions();
  const needsUpdate = useNeedsUpdate();
  const section = state.routes.find(({ name }) => name === 'StaffTabs');
  const staffTab = section && (getFocusedRouteNameFromRoute(section) ?? 'Staff');
  const isWide = Boolean(section) && !needsUpdate && width >= size.wide;

  useGettingAhead();
  useEffect(() => {
    rememberStaffTab(staffTab);
  }, [staffTab]);

  return (
    <View style={styles.window}>
      <View style={[styles.frame, !isWide && styles.column]}>
        {isWide && <SideBar current={staffTab} navigation={navigation} />}
        {needsUpdate && <UpdateScreen />}
        {/* Hidden rather than closed, so that Home keeps asking which version the server needs. */}
        <View style={needsUpdate ? styles.hidden : styles.screens}>
          <WideContext value={isWide}>{children}</WideContext>
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colors.lineStrong },
  frame: { flex: 1, flexDirection: 'row', overflow: 'hidden', backgroundColor: colors.page },
  column: { alignSelf: 'center', width: '100%', maxWidth: size.column },
  screens: { flex: 1, overflow: 'hidden' },
  hidden: { display: 'none' },
});

export default Frame;
