import { useWindowDimensions, View } from 'react-native';
import type { Certificate } from '@/api/courses.api';
import { applyOpacity } from '@/theme/colors';
import { createThemedStyles } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';
import { CertificateView } from './CertificateView';

const MAX_WIDTH = 520;

/** The certificate at the width of the screen's content. */
export function CertificateCard({ certificate }: { certificate: Certificate }) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  return (
    <View style={styles.card}>
      <CertificateView certificate={certificate} width={Math.min(width - 2 * spacing.lg, MAX_WIDTH)} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    boxShadow: `0 12px 44px ${applyOpacity(colors.primary, 0.35)}`,
  },
}));
