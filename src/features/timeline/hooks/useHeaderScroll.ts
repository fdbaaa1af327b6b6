import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';
import {
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useTopBarHeight } from './useTopBarHeight';

interface HeaderScroll<Item> {
  listRef: RefObject<FlatList<Item> | null>;
  isCoverVisible: boolean;
  onScroll: ReturnType<typeof useAnimatedScrollHandler>;
  onCoverLayout: (event: LayoutChangeEvent) => void;
  onHeaderLayout: (event: LayoutChangeEvent) => void;
}

/** Tracks the list's header beneath the top bar, and scrolls it away when a selection starts. */
export function useHeaderScroll<Item>(isSelecting: boolean): HeaderScroll<Item> {
  const topBarHeight = useTopBarHeight();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<Item>>(null);
  const headerHeightRef = useRef(0);
  const coverHeight = useSharedValue(Infinity);
  const [isCoverVisible, setIsCoverVisible] = useState(true);

  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    const isVisible = contentOffset.y < coverHeight.get() - topBarHeight;
    if (isVisible !== isCoverVisible) scheduleOnRN(setIsCoverVisible, isVisible);
  });

  const revealRows = useEffectEvent(() => {
    if (!isCoverVisible) return;
    listRef.current?.scrollToOffset({
      offset: headerHeightRef.current - topBarHeight,
      animated: !isMotionReduced,
    });
  });
  useEffect(() => {
    if (isSelecting) revealRows();
  }, [isSelecting]);

  return {
    listRef,
    isCoverVisible,
    onScroll,
    onCoverLayout: ({ nativeEvent }) => coverHeight.set(nativeEvent.layout.height),
    onHeaderLayout({ nativeEvent }) {
      headerHeightRef.current = nativeEvent.layout.height;
    },
  };
}
