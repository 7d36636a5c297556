import { useState, type ReactElement } from 'react';
import {
  FlatList,
  StyleSheet,
  View,
  type LayoutRectangle,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface PagerProps<Item> {
  items: Item[];
  initialIndex?: number;
  isScrollEnabled?: boolean;
  renderPage: (item: Item, index: number) => ReactElement;
  onIndexChange: (index: number) => void;
  style?: StyleProp<ViewStyle>;
}

/** Pages that are swiped horizontally, each as large as the pager. Only the neighbours of the current page are mounted. */
export function Pager<Item>({
  items,
  initialIndex,
  isScrollEnabled = true,
  renderPage,
  onIndexChange,
  style,
}: PagerProps<Item>) {
  const [{ width, height }, setLayout] = useState<Pick<LayoutRectangle, 'width' | 'height'>>({
    width: 0,
    height: 0,
  });
  return (
    <View onLayout={(event) => setLayout(event.nativeEvent.layout)} style={style}>
      {width > 0 && (
        <FlatList
          horizontal
          pagingEnabled
          data={items}
          scrollEnabled={isScrollEnabled}
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_items, index) => ({ index, length: width, offset: width * index })}
          keyExtractor={(_item, index) => String(index)}
          renderItem={({ item, index }) => <View style={{ width, height }}>{renderPage(item, index)}</View>}
          onScroll={(event) =>
            onIndexChange(
              Math.min(Math.max(Math.round(event.nativeEvent.contentOffset.x / width), 0), items.length - 1),
            )
          }
          scrollEventThrottle={50}
          showsHorizontalScrollIndicator={false}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
