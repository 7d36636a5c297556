import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { usePreferencesStore, type ThemePreference } from '@/stores/preferences-store';

const THEMES: ThemePreference[] = ['dark', 'light', 'system'];

export function ThemeCard() {
  const { t } = useTranslation();
  const currentTheme = usePreferencesStore((state) => state.theme);
  return (
    <Card>
      <SectionHeader variant="cardTitle" title={t('members.profile.theme')} />
      <SegmentedControl
        options={THEMES.map((theme) => ({ value: theme, label: t(`members.profile.themes.${theme}`) }))}
        value={currentTheme}
        onChange={(theme) => usePreferencesStore.setState({ theme })}
      />
    </Card>
  );
}
