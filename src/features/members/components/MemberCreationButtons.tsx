import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { useIsTextLarge } from '@/theme/font-scale';

export function MemberCreationButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Large labels need the icons' width to stay on one line.
  const hasIcons = !useIsTextLarge();
  return (
    <Row gap="sm" align="stretch">
      <Button
        isCompact
        variant="secondary"
        icon={hasIcons ? 'cloud-upload-outline' : undefined}
        label={t('imports.open')}
        onPress={() => navigation.navigate('MemberImports')}
      />
      <Button
        isFlexible
        icon={hasIcons ? 'person-add' : undefined}
        label={t('members.account.invite')}
        onPress={() => navigation.navigate('InviteMember')}
      />
    </Row>
  );
}
