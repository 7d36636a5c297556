import { StyleSheet } from 'react-native';
import { useMediaPicker } from '../use-media-picker';
import type { Uploads } from '../use-uploads';
import { AddTile } from './AddTile';
import { UploadTile } from './UploadTile';

export interface PictureFieldProps {
  /** For example "Add a cover". */
  addLabel: string;
  uploads: Uploads;
  kind?: 'image' | 'video';
}

/** A form's one wide picture or video. */
export function PictureField({ addLabel, uploads, kind = 'image' }: PictureFieldProps) {
  const { pickImages, pickVideo } = useMediaPicker();
  const [item] = uploads.items;
  if (item) {
    return <UploadTile isLarge item={item} uploads={uploads} style={styles.picture} />;
  }
  return (
    <AddTile
      icon={kind === 'image' ? 'image-outline' : 'videocam-outline'}
      label={addLabel}
      onPress={async () => uploads.addFiles(await (kind === 'image' ? pickImages(1) : pickVideo()))}
      style={styles.emptyPicture}
    />
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 2 },
  emptyPicture: { minHeight: 104 },
});
