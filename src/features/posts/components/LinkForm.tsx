import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LinkCard } from '@/api/posts.api';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { useFetchLinkCard } from '../admin-queries';
import { parseLinkUrl } from '../links';

/** Asks for an address, and has the server fetch its card. */
export function LinkForm({ onAdd }: { onAdd: (url: string, card: LinkCard) => void }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const fetchLinkCard = useFetchLinkCard();
  const url = parseLinkUrl(text);

  function handleSubmit() {
    setHasSubmitted(true);
    if (url) {
      fetchLinkCard.submitRequest(url, {
        onSuccess: (card) => onAdd(url, card),
        onError: () => onAdd(url, { title: null, image: null }),
      });
    }
  }

  return (
    <>
      <TextField
        label={t('posts.editor.linkAddress')}
        placeholder={t('posts.editor.linkPlaceholder')}
        hint={t('posts.editor.linkHint')}
        error={hasSubmitted && !url ? t('posts.editor.invalidLink') : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button label={t('posts.editor.addLink')} isLoading={fetchLinkCard.isPending} onPress={handleSubmit} />
    </>
  );
}
