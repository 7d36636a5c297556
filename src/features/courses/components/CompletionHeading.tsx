import { useTranslation } from 'react-i18next';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

export function CompletionHeading({ name }: { name: string }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Text role="heading" variant="title" isCentered>
        {t('courses.completion.title')}
      </Text>
      <Text tone="secondary" isCentered numberOfLines={2}>
        {t('courses.completion.wellDone', { name: name.split(/\s/)[0] })}
      </Text>
    </Column>
  );
}
