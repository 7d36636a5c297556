import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation, type ConfirmationRequest } from '@/components/ui/Confirmation';

/** Asks before a screen with unsaved changes is left by any route. Returns the function that leaves after a save. */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
  wording?: Partial<ConfirmationRequest>,
): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSaved = useRef(false);

  function confirmDiscard() {
    return requestConfirmation({
      title: t('forms.discardTitle'),
      message: t('forms.discardMessage'),
      confirmLabel: t('forms.discard'),
      cancelLabel: t('forms.keepEditing'),
      isDestructive: true,
      ...wording,
    });
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isSaved.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return function leaveScreen() {
    isSaved.current = true;
    navigation.goBack();
  };
}
