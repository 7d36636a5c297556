import { useTranslation } from 'react-i18next';
import { Text, View, type TextStyle } from 'react-native';
import type { Certificate } from '@/api/courses.api';
import { Logo } from '@/components/ui/Logo';
import { formatDateParts } from '@/lib/format';
import { countCharacters } from '@/lib/text';
import { certificateColors } from '@/theme/certificate-colors';
import { fontFamilies } from '@/theme/tokens';
import { CertificateFrame, CertificateSeal, DESIGN_WIDTH } from './CertificateArtwork';

export interface CertificateViewProps {
  certificate: Certificate;
  width: number;
}

function getNameFontSize(name: string): number {
  const length = countCharacters(name);
  if (length <= 20) {
    return 26;
  }
  return length <= 48 ? 20 : 15;
}

interface LineProps {
  children: string;
  fontSize: number;
  weight?: keyof typeof fontFamilies;
  color?: keyof typeof certificateColors;
  style?: TextStyle;
}

// SVG text is drawn glyph by glyph on Android, which leaves Arabic and Thai unshaped, and it does not wrap.
function Line({ children, fontSize, weight = 'regular', color = 'text', style }: LineProps) {
  return (
    <Text
      allowFontScaling={false}
      style={{
        fontSize,
        lineHeight: fontSize * 1.4,
        fontFamily: fontFamilies[weight],
        color: certificateColors[color],
        textAlign: 'center',
        ...style,
      }}
    >
      {children}
    </Text>
  );
}

/** The certificate at any width: small on screen, large for the shared image. */
export function CertificateView({ certificate, width }: CertificateViewProps) {
  const { t } = useTranslation();
  const { companyName, recipientName, courseTitle, issuedAt, code } = certificate;
  const scale = width / DESIGN_WIDTH;

  function renderField(label: string, value: string, textAlign: 'left' | 'right') {
    return (
      <View style={{ flex: 1, gap: 2 * scale }}>
        <Line fontSize={10.5 * scale} color="muted" style={{ textAlign }}>
          {label}
        </Line>
        <Line fontSize={11.5 * scale} weight="bold" style={{ textAlign }}>
          {value}
        </Line>
      </View>
    );
  }

  return (
    <View
      accessible
      style={{ width, gap: 7 * scale, padding: 26 * scale, backgroundColor: certificateColors.paper }}
    >
      <CertificateFrame />
      <View style={{ alignItems: 'center' }}>
        <Logo size={34 * scale} />
      </View>
      <Line fontSize={12.5 * scale} weight="semiBold">
        {companyName}
      </Line>
      <Line
        fontSize={10.5 * scale}
        weight="bold"
        color="accent"
        style={{ marginTop: 4 * scale, letterSpacing: 0.9 * scale, textTransform: 'uppercase' }}
      >
        {t('courses.certificate.heading')}
      </Line>
      <Line fontSize={getNameFontSize(recipientName) * scale} weight="bold">
        {recipientName}
      </Line>
      <Line fontSize={12 * scale} color="muted">
        {t('courses.certificate.hasCompleted')}
      </Line>
      <Line fontSize={(countCharacters(courseTitle) <= 60 ? 15.5 : 13) * scale} weight="semiBold">
        {courseTitle}
      </Line>
      <View style={{ flexDirection: 'row', alignItems: 'center', gap: 6 * scale, marginTop: 10 * scale }}>
        {renderField(
          t('courses.certificate.issued'),
          formatDateParts(issuedAt, { dateStyle: 'long' }),
          'left',
        )}
        <CertificateSeal size={44 * scale} />
        {renderField(t('courses.certificate.code'), code, 'right')}
      </View>
    </View>
  );
}
