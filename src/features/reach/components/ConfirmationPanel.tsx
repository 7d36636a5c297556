import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MustRead } from '@/api/reach.api';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';
import { useConfirmPost } from '../queries';

/** It follows the post's text, so a member reaches the end before confirming. */
export function ConfirmationPanel({ postId, mustRead }: { postId: string; mustRead: MustRead }) {
  const { t } = useTranslation();
  const confirmPost = useConfirmPost(postId);
  return (
    <View style={styles.panel}>
      {mustRead.isConfirmed ? (
        <Notice tone="success" icon="checkmark-circle" message={t('reach.mustRead.confirmedNotice')} />
      ) : (
        <Card>
          <Text tone="secondary">{t('reach.mustRead.confirmHint')}</Text>
          <Button
            icon="checkmark"
            label={t('reach.mustRead.confirm')}
            isLoading={confirmPost.isPending}
            onPress={() => confirmPost.submitRequest(mustRead.revision)}
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ panel: { marginTop: spacing.md } });
