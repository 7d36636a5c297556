import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Glass } from '@/components/ui/Glass';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COMPACT_FONT_SCALE_LIMIT, sizes, spacing } from '@/theme/tokens';

// A title up to this length shrinks to fit one line. A longer one gets two smaller lines.
const MAX_ONE_LINE_TITLE_LENGTH = 16;

export interface HeaderButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  children?: ReactNode;
}

export function HeaderButton({ label, onPress, icon, children }: HeaderButtonProps) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()}>
      <Glass style={styles.button}>
        {icon && <Icon name={icon} size={22} />}
        {children}
      </Glass>
    </Touchable>
  );
}

export interface TitlePillProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TitlePill({ title, leading, trailing }: TitlePillProps) {
  const isLong = title.length > MAX_ONE_LINE_TITLE_LENGTH;
  return (
    <Glass
      style={[
        styles.pill,
        leading ? styles.pillWithLeading : null,
        trailing ? styles.pillWithTrailing : null,
      ]}
    >
      {leading}
      <Text
        role="heading"
        variant="section"
        numberOfLines={isLong ? 2 : 1}
        adjustsFontSizeToFit={!isLong}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={[styles.title, isLong && styles.longTitle]}
      >
        {title}
      </Text>
      {trailing}
    </Glass>
  );
}

export interface HeaderProps {
  title: string;
  /** `HeaderButton`s after the title. */
  children?: ReactNode;
}

/** The header of a stack screen. */
export function Header({ title, children }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="sm">
      <HeaderButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
      <TitlePill title={title} />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.header, height: sizes.header, alignItems: 'center', justifyContent: 'center' },
  pill: { flex: 1, flexDirection: 'row', alignItems: 'center', height: sizes.header, paddingHorizontal: 18 },
  pillWithLeading: { paddingLeft: spacing.xs },
  pillWithTrailing: { paddingRight: spacing.xs },
  title: { flex: 1, fontSize: 17 },
  longTitle: { fontSize: 15, lineHeight: 17 },
});
