import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

interface ItemEditorOptions {
  isPresent: boolean;
  /** True for an item that was added for this editor and is still blank. */
  isAbandoned: boolean;
  removeItem: () => void;
}

/** Closes a lesson's or question's editor once its item is deleted, and deletes an abandoned item when it closes. */
export function useItemEditor({ isPresent, isAbandoned, removeItem }: ItemEditorOptions): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (!isPresent) {
      navigation.goBack();
    }
  }, [isPresent, navigation]);

  const removeAbandonedItem = useEffectEvent(() => {
    if (isAbandoned) {
      removeItem();
    }
  });
  useEffect(() => () => removeAbandonedItem(), []);
}
