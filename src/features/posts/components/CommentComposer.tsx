import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, type TextInput } from 'react-native';
import { LIMITS } from '@/api/limits';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { Input } from '@/components/forms/Input';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { Glass } from '@/components/ui/Glass';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { countCharacters } from '@/lib/text';
import { useColors } from '@/theme/theme';
import { radii, sizes, spacing } from '@/theme/tokens';
import { useCreateComment } from '../queries';

// The counter appears once this few characters are left.
const COUNTER_MARGIN = 100;

export interface CommentComposerProps {
  postId: string;
  areCommentsEnabled: boolean;
  inputRef: Ref<TextInput>;
  onSent: (commentId: string) => void;
}

export function CommentComposer({ postId, areCommentsEnabled, inputRef, onSent }: CommentComposerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [text, setText] = useState('');
  const createComment = useCreateComment(postId);
  const length = countCharacters(text);
  const limit = LIMITS.commentLength;
  useDiscardGuard(length > 0);

  function sendComment() {
    createComment.submitRequest(text, {
      onSuccess({ id }) {
        // Keeps what was typed while the request was in progress.
        setText((currentText) =>
          currentText.startsWith(text) ? currentText.slice(text.length) : currentText,
        );
        onSent(id);
      },
    });
  }

  const lengthError = length > limit ? t('forms.tooLong', { limit }) : undefined;
  const error = areCommentsEnabled ? lengthError : t('moderation.comments.offNotice');

  // Text that was typed before comments were turned off stays until the member clears it.
  if (!areCommentsEnabled && length === 0) {
    return <Notice icon="lock-closed" tone="secondary" message={t('moderation.comments.offNotice')} />;
  }

  return (
    <FieldFrame
      error={error}
      counter={limit - length <= COUNTER_MARGIN ? t('forms.characterCount', { length, limit }) : undefined}
    >
      <Glass radius={radii.sheet} style={styles.bar}>
        <Input
          ref={inputRef}
          multiline
          numberOfLines={text ? undefined : 1}
          aria-label={t('posts.comments.write')}
          placeholder={t('posts.comments.write')}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        {createComment.isPending ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} style={styles.progress} />
        ) : (
          <IconButton
            variant="primary"
            icon="arrow-up"
            label={t('posts.comments.send')}
            isDisabled={length === 0 || error !== undefined}
            onPress={sendComment}
          />
        )}
      </Glass>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, padding: 6, paddingLeft: 18 },
  input: { flex: 1, minWidth: 0, maxHeight: 132, paddingTop: 11, paddingBottom: 11, lineHeight: 22 },
  progress: { width: sizes.touchTarget, height: sizes.touchTarget },
});
