import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

interface ItemEditorOptions {
  isPresent: boolean;
  isNewAndBlank: boolean;
  removeItem: () => void;
}

/** Closes a lesson's or question's editor once its item is deleted, and deletes a new, blank item when it closes. */
export function useItemEditor({ isPresent, isNewAndBlank, removeItem }: ItemEditorOptions): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (!isPresent) {
      navigation.goBack();
    }
  }, [isPresent, navigation]);

  const removeBlankItem = useEffectEvent(() => {
    if (isNewAndBlank) {
      removeItem();
    }
  });
  useEffect(() => () => removeBlankItem(), []);
}
