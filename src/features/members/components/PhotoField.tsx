import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, type AvatarProps } from '@/components/media/Avatar';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMediaPicker } from '@/features/media/use-media-picker';
import type { Upload, Uploads } from '@/features/media/use-uploads';
import { createThemedStyles } from '@/theme/theme';
import { radii } from '@/theme/tokens';

const PHOTO_SIZE = 104;

export interface PhotoFieldProps {
  person: AvatarProps['person'];
  uploads: Uploads;
  onRemoveStoredPhoto: () => void;
}

function UploadPreview({ upload }: { upload: Upload }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.preview}>
      <Image accessibilityLabel="" source={{ uri: upload.file?.uri }} style={StyleSheet.absoluteFill} />
      {upload.status !== 'ready' && (
        <View style={styles.overlay}>
          {upload.status === 'failed' ? (
            <Icon name="alert-circle" size={32} tone="onFill" />
          ) : (
            <Text variant="label" tone="onFill">
              {t('common.percent', { value: upload.percent })}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

export function PhotoField({ person, uploads, onRemoveStoredPhoto }: PhotoFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pickSquareImage } = useMediaPicker();
  const [upload] = uploads.items;
  const hasPhoto = Boolean(upload ?? person.photoFileId);
  const pickLabel = t(hasPhoto ? 'members.form.changePhoto' : 'members.form.addPhoto');

  async function pickPhoto() {
    uploads.replaceFiles(await pickSquareImage());
  }

  return (
    <Column gap="xs" align="center">
      <Touchable aria-label={pickLabel} onPress={pickPhoto} style={styles.picker}>
        <View>
          <Avatar person={person} size={PHOTO_SIZE} />
          {upload && <UploadPreview upload={upload} />}
          <View style={styles.badge}>
            <Icon name="camera" size={17} tone="onFill" />
          </View>
        </View>
        {!hasPhoto && (
          <Text variant="label" tone="accent" style={styles.pickLabel}>
            {pickLabel}
          </Text>
        )}
      </Touchable>
      {hasPhoto && (
        <Row gap="none" justify="center" isWrapping>
          {upload?.status === 'failed' && (
            <Button
              isCompact
              variant="ghost"
              label={t('members.form.retryUpload')}
              onPress={() => uploads.retryItem(upload)}
            />
          )}
          <Button
            isCompact
            variant="ghost"
            label={t(
              upload?.status === 'uploading' ? 'members.form.cancelUpload' : 'members.form.removePhoto',
            )}
            onPress={() => (upload ? uploads.removeItem(upload.key) : onRemoveStoredPhoto())}
          />
        </Row>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: { alignItems: 'center' },
  pickLabel: { paddingTop: 15, paddingBottom: 12 },
  preview: { position: 'absolute', inset: 0, overflow: 'hidden', borderRadius: radii.pill },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  badge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.backgroundTop,
    backgroundColor: colors.primary,
  },
}));
