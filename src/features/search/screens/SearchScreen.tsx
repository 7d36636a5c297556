import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SearchField } from '@/components/forms/SearchField';
import { HeaderButton } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { GroupedResults } from '../components/GroupedResults';
import { KindResults } from '../components/KindResults';
import { RecentSearches } from '../components/RecentSearches';
import { useSearch } from '../use-search';

export function SearchScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { typedText, text, kind, changeText, setKind } = useSearch();

  function renderBody() {
    if (!text) {
      return <RecentSearches onSelect={changeText} />;
    }
    return kind ? (
      <KindResults key={kind} text={text} kind={kind} onChangeKind={setKind} />
    ) : (
      <GroupedResults text={text} onChangeKind={setKind} />
    );
  }

  return (
    <Screen
      header={
        <Row gap="sm">
          <HeaderButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
          <Column isFlexible>
            <SearchField
              shouldAutoFocus
              label={t('search.title')}
              value={typedText}
              onChangeText={changeText}
            />
          </Column>
        </Row>
      }
    >
      {renderBody()}
    </Screen>
  );
}
