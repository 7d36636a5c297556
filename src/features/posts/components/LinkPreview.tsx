import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Media } from '@/api/media.api';
import { MediaImage } from '@/components/media/MediaImage';
import { Icon } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';
import { formatHostname, openWebPage } from '../links';

// The shape that sites design their Open Graph images for.
const IMAGE_ASPECT_RATIO = 1.91;

export interface LinkPreviewProps {
  url: string;
  title: string | null;
  image: Media | undefined;
  /** Shown in place of the image. */
  video?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A link's card. It opens the page in the in-app browser. */
export function LinkPreview({ url, title, image, video, style }: LinkPreviewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hostname = formatHostname(url);
  const label = t('posts.openLink', { name: title ?? hostname });

  return (
    <View style={[styles.card, style]}>
      {video ||
        (image && (
          <MediaImage media={image} label={label} onPress={() => openWebPage(url)} style={styles.image} />
        ))}
      <Touchable role="link" aria-label={label} onPress={() => openWebPage(url)} style={styles.caption}>
        {!image && !video && <IconCircle name="link" />}
        <Column gap="none" isFlexible>
          <Text variant="label" numberOfLines={3}>
            {title ?? hostname}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {title ? hostname : url}
          </Text>
        </Column>
        <Icon name="open-outline" size={18} tone="muted" />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.solidGlass,
  },
  image: { aspectRatio: IMAGE_ASPECT_RATIO },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
}));
