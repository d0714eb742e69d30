import { createContext, use, useCallback, useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';

import { space } from '../../constants/theme';

const Reveal = createContext(null);

/** A ref for a view that scrolls into sight, if it is not, when `isWanted` turns true. */
export const useReveal = (isWanted) => {
  const view = useRef(null);
  const reveal = use(Reveal);
  useEffect(() => {
    if (isWanted) reveal?.(view);
  }, [isWanted, reveal]);
  return view;
};

/** The ScrollView of `useReveal`. Of several views wanted at once, it shows the first. */
const RevealingScroll = ({ children, ...props }) => {
  const scroll = useRef(null);
  const sight = useRef({ top: 0, height: 0 });
  const frame = useRef(null);

  const reveal = useCallback((view) => {
    frame.current ??= requestAnimationFrame(() => {
      frame.current = null;
      view.current?.measureLayout(scroll.current.getInnerViewRef(), (_x, y, _width, height) => {
        const { top, height: room } = sight.current;
        if (y < top || y + height > top + room) scroll.current?.scrollTo({ y: y - space.lg });
      });
    });
  }, []);

  return (
    <ScrollView
      ref={scroll}
      onLayout={({ nativeEvent }) => {
        sight.current.height = nativeEvent.layout.height;
      }}
      onScroll={({ nativeEvent }) => {
        sight.current.top = nativeEvent.contentOffset.y;
      }}
      {...props}
    >
      <Reveal value={reveal}>{children}</Reveal>
    </ScrollView>
  );
};

export default RevealingScroll;
