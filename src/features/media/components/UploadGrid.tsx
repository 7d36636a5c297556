import { StyleSheet } from 'react-native';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { Row } from '@/components/ui/Stack';
import { radii } from '@/theme/tokens';
import { useConvertingFileCount } from '../use-media-picker';
import type { Uploads } from '../use-uploads';
import { AddTile, type AddTileProps } from './AddTile';
import { UploadTile } from './UploadTile';

const TILE_SIZE = 82;

export interface UploadGridProps {
  uploads: Uploads;
  /** The tiles after the files. A false entry is left out. */
  addActions: (Omit<AddTileProps, 'style'> | false)[];
}

export function UploadGrid({ uploads, addActions }: UploadGridProps) {
  const convertingFileCount = useConvertingFileCount();
  return (
    <Row gap="sm" isWrapping>
      {uploads.items.map((item) => (
        <UploadTile key={item.key} item={item} uploads={uploads} style={styles.tile} />
      ))}
      {Array.from({ length: convertingFileCount }, (_, index) => (
        <Skeleton key={index}>
          <SkeletonBlock width={TILE_SIZE} height={TILE_SIZE} radius={radii.control} />
        </Skeleton>
      ))}
      {convertingFileCount === 0 &&
        addActions.map(
          (action) =>
            action && (
              <AddTile
                key={action.label}
                {...action}
                style={uploads.items.length === 0 ? styles.wideTile : styles.tile}
              />
            ),
        )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_SIZE, height: TILE_SIZE },
  wideTile: { flex: 1, height: TILE_SIZE },
});
