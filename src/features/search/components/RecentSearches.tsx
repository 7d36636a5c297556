import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { StateView } from '@/components/states/StateView';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { clearRecentSearches, useRecentSearchStore } from '../recent-searches';

export function RecentSearches({ onSelect }: { onSelect: (text: string) => void }) {
  const { t } = useTranslation();
  const texts = useRecentSearchStore((state) => state.texts);

  if (texts.length === 0) {
    return (
      <ScrollContent>
        {/* The wrapper keeps the state at the top, above the keyboard. */}
        <View>
          <StateView icon="search" title={t('search.startTitle')} message={t('search.startMessage')} />
        </View>
      </ScrollContent>
    );
  }
  return (
    <ScrollContent>
      <SectionHeader
        title={t('search.recent')}
        action={{
          label: t('search.clearRecent'),
          accessibilityLabel: t('search.clearRecentLabel'),
          onPress: clearRecentSearches,
        }}
      />
      <RowGroup>
        {texts.map((text) => (
          <ListRow
            key={text}
            icon="time-outline"
            tone="secondary"
            title={text}
            onPress={() => onSelect(text)}
          />
        ))}
      </RowGroup>
    </ScrollContent>
  );
}
