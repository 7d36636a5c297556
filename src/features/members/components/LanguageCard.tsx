import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { OptionRow } from '@/components/ui/OptionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n/languages';
import { usePreferencesStore, type LanguagePreference } from '@/stores/preferences-store';

const PREFERENCES: LanguagePreference[] = ['system', ...LANGUAGES];

export function LanguageCard() {
  const { t } = useTranslation();
  const currentPreference = usePreferencesStore((state) => state.language);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('members.profile.language');

  function getLabel(preference: LanguagePreference): string {
    return preference === 'system' ? t('members.profile.phoneLanguage') : LANGUAGE_NAMES[preference];
  }

  function selectPreference(language: LanguagePreference) {
    usePreferencesStore.setState({ language });
    setIsSheetOpen(false);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="language"
          title={title}
          subtitle={getLabel(currentPreference)}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      <Sheet isOpen={isSheetOpen} title={title} onClose={() => setIsSheetOpen(false)}>
        <Column role="radiogroup" aria-label={title} gap="sm">
          {PREFERENCES.map((preference) => (
            <OptionRow
              key={preference}
              label={getLabel(preference)}
              isSelected={preference === currentPreference}
              onPress={() => selectPreference(preference)}
            />
          ))}
        </Column>
        <Text variant="caption" tone="muted">
          {t('members.profile.languageHint')}
        </Text>
      </Sheet>
    </>
  );
}
