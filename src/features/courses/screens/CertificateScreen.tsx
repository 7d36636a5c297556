import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { Certificate } from '@/api/courses.api';
import { Header } from '@/components/layout/Header';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { CardsSkeleton } from '@/components/states/Skeleton';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/lib/screen-types';
import { showToast } from '@/lib/toast';
import { useServices } from '@/services/services';
import { spacing } from '@/theme/tokens';
import { CertificateCard } from '../components/CertificateCard';
import { CertificateView } from '../components/CertificateView';
import { CompletionHeading } from '../components/CompletionHeading';
import { TrophyBadge } from '../components/TrophyBadge';
import { useCertificate } from '../queries';

const IMAGE_WIDTH_PIXELS = 1_800;

function useImageSharing(title: string) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const viewRef = useRef<View>(null);
  const [isSharing, setIsSharing] = useState(false);

  async function shareImage() {
    setIsSharing(true);
    try {
      const uri = await captureRef(viewRef, { format: 'png' });
      await sharing.shareFile(uri, { mimeType: 'image/png', title });
    } catch {
      showToast('error', t('courses.certificate.shareFailed'));
    }
    setIsSharing(false);
  }

  return { viewRef, isSharing, shareImage };
}

function CertificateDetails({ certificate }: { certificate: Certificate }) {
  const { t } = useTranslation();
  const title = t('courses.certificate.title');
  const { viewRef, isSharing, shareImage } = useImageSharing(title);

  return (
    <View style={styles.container}>
      {/* A capture has the view's own pixels, so the image comes from a larger copy that the screen covers. */}
      <View ref={viewRef} aria-hidden collapsable={false} style={styles.imageSource}>
        <CertificateView
          certificate={certificate}
          width={Math.round(IMAGE_WIDTH_PIXELS / PixelRatio.get())}
        />
      </View>
      <Screen
        header={<Header title={title} />}
        footer={
          <Button
            icon="share-outline"
            label={t('courses.certificate.share')}
            isLoading={isSharing}
            onPress={shareImage}
          />
        }
      >
        <ScrollContent>
          <Column align="center" gap="lg" style={styles.content}>
            <TrophyBadge size={72} />
            <CompletionHeading name={certificate.recipientName} />
            <CertificateCard certificate={certificate} />
            <Text variant="caption" tone="muted" isCentered>
              {t('courses.certificate.verification')}
            </Text>
          </Column>
        </ScrollContent>
      </Screen>
    </View>
  );
}

export function CertificateScreen({ route }: ScreenProps<'Certificate'>) {
  const { t } = useTranslation();
  const query = useCertificate(route.params.certificateId);
  return (
    <QueryScreen
      title={t('courses.certificate.title')}
      query={query}
      skeleton={<CardsSkeleton cardCount={1} />}
    >
      {(certificate) => <CertificateDetails certificate={certificate} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  imageSource: { position: 'absolute', top: 0, left: 0 },
  content: { paddingTop: spacing.md },
});
