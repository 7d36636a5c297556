import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AdminRedemption } from '@/api/rewards.api';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { openMailApp, openPhoneApp } from '@/lib/contact-links';
import { sizes, spacing } from '@/theme/tokens';

interface ContactLinkProps {
  icon: IconName;
  text: string;
  label: string;
  onPress: () => void;
}

function ContactLink({ icon, text, label, onPress }: ContactLinkProps) {
  return (
    <Touchable role="link" aria-label={label} onPress={onPress} style={styles.link}>
      <Icon name={icon} size={15} tone="accent" />
      <Text variant="caption" tone="accent" style={styles.text}>
        {text}
      </Text>
    </Touchable>
  );
}

export function MemberContact({ member: { email, phone } }: Pick<AdminRedemption, 'member'>) {
  const { t } = useTranslation();
  if (!email) {
    return null;
  }
  return (
    <View style={styles.links}>
      <ContactLink
        icon="mail-outline"
        text={email}
        label={t('rewards.queue.email', { email })}
        onPress={() => openMailApp(email)}
      />
      {phone ? (
        <ContactLink
          icon="call-outline"
          text={phone}
          label={t('rewards.queue.call', { phone })}
          onPress={() => openPhoneApp(phone)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin gives the links full touch targets without making the card taller.
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, marginVertical: -spacing.md },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
  },
  text: { flexShrink: 1 },
});
