import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { FlashListProps } from '@shopify/flash-list';
import { useCallback, useRef } from 'react';

// An item counts when it is wholly on screen or, since a card can be taller than the screen, fills much of it.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 35, minimumViewTime: 600 };

/** Returns the list's props that pass the items on screen to `onItemsSeen`, while its screen has the focus. */
export function useViewability<Item>(
  items: Item[] | undefined,
  onItemsSeen: ((items: Item[]) => void) | undefined,
): Pick<FlashListProps<Item>, 'viewabilityConfig' | 'onViewableItemsChanged'> {
  const navigation = useNavigation();
  const viewableIndexes = useRef<(number | null)[]>([]);

  const reportViewableItems = useCallback(
    () => onItemsSeen?.((items ?? []).filter((_item, index) => viewableIndexes.current.includes(index))),
    [items, onItemsSeen],
  );

  // FlashList compares indexes, so it does not report a new item that takes the index of an old one. Its
  // recomputeViewableItems is no remedy: it throws after the list has become shorter.
  useFocusEffect(
    useCallback(() => {
      if (onItemsSeen) {
        const timeoutId = setTimeout(reportViewableItems, VIEWABILITY_CONFIG.minimumViewTime);
        return () => clearTimeout(timeoutId);
      }
    }, [onItemsSeen, reportViewableItems]),
  );

  if (!onItemsSeen) {
    return {};
  }
  return {
    viewabilityConfig: VIEWABILITY_CONFIG,
    onViewableItemsChanged({ viewableItems }) {
      viewableIndexes.current = viewableItems.map((token) => token.index);
      if (navigation.isFocused()) {
        reportViewableItems();
      }
    },
  };
}
