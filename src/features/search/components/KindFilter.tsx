import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import type { SearchKind } from '@/api/search.api';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { spacing } from '@/theme/tokens';

const KINDS: (SearchKind | null)[] = [null, 'post', 'poll', 'course', 'event', 'file_item'];

export interface KindFilterProps {
  /** Null stands for every kind. */
  kind: SearchKind | null;
  onChangeKind: (kind: SearchKind | null) => void;
}

export function KindFilter({ kind, onChangeKind }: KindFilterProps) {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const [selectedChipX, setSelectedChipX] = useState(0);

  // The selected chip can be beyond the screen's edge. It is centred, so that its neighbours show too.
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedChipX - width / 2), animated: false });
  }, [selectedChipX, width]);

  function saveChipCenter({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setSelectedChipX(layout.x + layout.width / 2);
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={t('search.kindFilter')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {KINDS.map((option) => (
        <View key={option ?? 'all'} onLayout={option === kind ? saveChipCenter : undefined}>
          <ChoiceChip
            role="radio"
            label={option ? t(`search.kinds.${option}`) : t('search.all')}
            isSelected={option === kind}
            onPress={() => onChangeKind(option)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
