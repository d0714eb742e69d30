import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import FormBody from '../../../components/forms/FormBody';
import Stack from '../../../components/layout/Stack';
import { opacity, space } from '../../../constants/theme';
import ExtrasSheet from '../../shared/rooms/ExtrasSheet';
import OrderCalendar from '../../shared/rooms/OrderCalendar';
import OrderOptions from '../../shared/rooms/OrderOptions';
import SlotPicker from '../../shared/rooms/SlotPicker';

/** `intro`, the calendar, the slots and then the children, over a fixed `bar`. */
const OrderPage = ({ order, query, intro, bar, canRepeat, staysPut, children }) => {
  const scroller = useRef(null);
  const animated = !useReducedMotion();
  // The slots end the page. Unless it `staysPut`, it follows them as they appear and as a bar rises.
  const showSlots = () => order.day && !staysPut && scroller.current?.scrollToEnd({ animated });
  const chooseDate = (date) => {
    order.chooseDate(date);
    showSlots();
  };

  return (
    <>
      <FormBody
        ref={scroller}
        form={order.form}
        query={query}
        onLayout={showSlots}
        onContentSizeChange={showSlots}
        style={[styles.page, bar && styles.aboveBar]}
      >
        {intro}
        <Stack
          gap="sm"
          aria-busy={query.isPlaceholderData}
          style={query.isPlaceholderData && styles.loading}
        >
          <OrderCalendar order={{ ...order, chooseDate }} />
          {Boolean(order.day || order.several) && (
            <SlotPicker order={order} canRepeat={canRepeat} />
          )}
          {(order.isReady || order.several) && <OrderOptions order={order} canRepeat={canRepeat} />}
          {children}
        </Stack>
      </FormBody>
      {bar}
      {order.isEditingExtras && <ExtrasSheet order={order} />}
    </>
  );
};

const styles = StyleSheet.create({
  page: { gap: space.xs, paddingTop: 0 },
  aboveBar: { paddingBottom: space.md },
  loading: { opacity: opacity.disabled, pointerEvents: 'none' },
});

export default OrderPage;
