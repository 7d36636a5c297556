import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Stack';
import type { Uploads } from '../use-uploads';
import { AddTile, type AddTileProps } from './AddTile';
import { UploadTile } from './UploadTile';

export interface UploadGridProps {
  uploads: Uploads;
  /** The tiles after the files. A false entry is left out. */
  addActions: (Omit<AddTileProps, 'style'> | false)[];
}

export function UploadGrid({ uploads, addActions }: UploadGridProps) {
  return (
    <Row gap="sm" isWrapping>
      {uploads.items.map((item) => (
        <UploadTile key={item.key} item={item} uploads={uploads} style={styles.tile} />
      ))}
      {addActions.map((action) => action && <AddTile key={action.label} {...action} style={styles.tile} />)}
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { width: 82, height: 82 } });
