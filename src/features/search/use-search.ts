import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { LIMITS } from '@/api/limits';
import type { SearchKind } from '@/api/search.api';
import { useDebouncedValue } from '@/lib/use-debounced-value';
import { addRecentSearch } from './recent-searches';

export function useSearch() {
  const navigation = useNavigation();
  const [typedText, setTypedText] = useState('');
  const [kind, setKind] = useState<SearchKind>();
  const debouncedText = useDebouncedValue(typedText.trim());
  // Clearing the field does not wait for the delay.
  const text = typedText.trim() && debouncedText;

  // A search is remembered when the member opens a result or goes back, not for each letter typed.
  useEffect(() => {
    if (!text) {
      return undefined;
    }
    const removeBlurListener = navigation.addListener('blur', () => addRecentSearch(text));
    const removeBackListener = navigation.addListener('beforeRemove', () => addRecentSearch(text));
    return () => {
      removeBlurListener();
      removeBackListener();
    };
  }, [navigation, text]);

  function changeText(newText: string) {
    setTypedText([...newText].slice(0, LIMITS.titleLength).join(''));
    if (!newText) {
      setKind(undefined);
    }
  }

  return { typedText, text, kind, changeText, setKind };
}
