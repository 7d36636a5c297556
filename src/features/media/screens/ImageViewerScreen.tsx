import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Pager } from '@/components/media/Pager';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import type { ScreenProps } from '@/lib/screen-types';
import { createThemedStyles } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { ZoomableImage } from '../components/ZoomableImage';

export function ImageViewerScreen({ route }: ScreenProps<'ImageViewer'>) {
  const { images, initialIndex = 0 } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <Pager
        items={images}
        initialIndex={initialIndex}
        isScrollEnabled={!isZoomed}
        onIndexChange={setCurrentIndex}
        renderPage={(image, index) => (
          <ZoomableImage
            media={image}
            label={t('media.photoPosition', { position: index + 1, total: images.length })}
            isZoomed={isZoomed}
            onZoomChange={setIsZoomed}
          />
        )}
        style={styles.screen}
      />
      <Row justify="space-between" style={[styles.toolbar, { top: insets.top + spacing.sm }]}>
        <IconButton variant="overlay" icon="close" label={t('common.close')} onPress={navigation.goBack} />
        {images.length > 1 && (
          <Chip
            tone="onFill"
            label={t('media.position', { position: currentIndex + 1, total: images.length })}
          />
        )}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.mediaBackground },
  toolbar: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'box-none' },
}));
