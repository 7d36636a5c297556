import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FileDirectory } from '@/api/files.api';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

const TONES: Tone[] = ['accent', 'warning', 'like', 'success'];

export function DirectoryCard({ directory, index }: { directory: FileDirectory; index: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card
      onPress={() => navigation.navigate('FileItems', { directoryName: directory.name })}
      style={styles.card}
    >
      <IconCircle name="folder" tone={TONES[index % TONES.length]} />
      <Column gap="none">
        <Text variant="label" numberOfLines={2}>
          {directory.name}
        </Text>
        <Text variant="caption" tone="muted">
          {t('files.fileCount', { count: directory.itemCount })}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, gap: spacing.sm, paddingVertical: 14 } });
