import { useTranslation } from 'react-i18next';
import { Header } from '@/components/layout/Header';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { Screen } from '@/components/layout/Screen';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { Row } from '@/components/ui/Stack';
import type { ScreenProps } from '@/lib/screen-types';
import { radii } from '@/theme/tokens';
import { GalleryGrid } from '../components/GalleryGrid';
import { useFileItem } from '../queries';

function GallerySkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="55%" height={24} />
      <SkeletonBlock width="35%" />
      <Row gap="sm" justify="space-between" isWrapping>
        {Array.from({ length: 9 }, (_, index) => (
          <SkeletonBlock key={index} width="31%" height={112} radius={radii.control} />
        ))}
      </Row>
    </Skeleton>
  );
}

export function GalleryScreen({ route }: ScreenProps<'Gallery'>) {
  const { t } = useTranslation();
  const galleryQuery = useFileItem(route.params.fileItemId);
  return (
    <QueryScreen title={t('files.gallery')} query={galleryQuery} skeleton={<GallerySkeleton />}>
      {(gallery) => (
        <Screen header={<Header title={t('files.gallery')} />}>
          <GalleryGrid gallery={gallery} query={galleryQuery} />
        </Screen>
      )}
    </QueryScreen>
  );
}
