import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/media/Avatar';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { joinCaption } from '@/lib/format';
import type { User } from '@/stores/session-store';
import { applyOpacity } from '@/theme/colors';
import { createThemedStyles, useColors } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

const AVATAR_SIZE = 88;
// A longer name gets smaller text, so that it does not fill the screen.
const MAX_TITLE_NAME_LENGTH = 40;

export function MemberHero({ member }: { member: User }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <Card isFlush>
      <LinearGradient
        colors={member.active ? [colors.heroStart, colors.heroEnd] : [colors.track, colors.track]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.banner}
      >
        <View style={[styles.ring, styles.largeRing]} />
        <View style={[styles.ring, styles.smallRing]} />
      </LinearGradient>
      <Column gap="xs" align="center" style={styles.identity}>
        <View style={styles.avatar}>
          <Avatar person={member} size={AVATAR_SIZE} />
        </View>
        <Text
          role="heading"
          variant={member.name.length > MAX_TITLE_NAME_LENGTH ? 'cardTitle' : 'title'}
          isCentered
          style={styles.name}
        >
          {member.name}
        </Text>
        <Text tone="secondary" isCentered>
          {joinCaption([t(`common.roles.${member.role}`), t(`common.kinds.${member.kind}`)])}
        </Text>
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: { height: 80, overflow: 'hidden' },
  ring: { position: 'absolute', borderRadius: radii.pill, borderColor: applyOpacity(colors.onFill, 0.1) },
  largeRing: { top: -56, right: -28, width: 150, height: 150, borderWidth: 24 },
  smallRing: { bottom: -44, left: 14, width: 88, height: 88, borderWidth: 15 },
  identity: { padding: spacing.lg, paddingTop: 0 },
  avatar: {
    marginTop: -AVATAR_SIZE / 2 - spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  name: { alignSelf: 'stretch' },
}));
