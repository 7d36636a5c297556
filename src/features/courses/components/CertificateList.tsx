import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Certificate } from '@/api/courses.api';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { formatDate, joinCaption } from '@/lib/format';
import { useOpenCertificate } from '../use-course-navigation';

const COLLAPSED_COUNT = 3;

export function CertificateList({ certificates }: { certificates: Certificate[] }) {
  const { t } = useTranslation();
  const openCertificate = useOpenCertificate();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownCertificates = isExpanded ? certificates : certificates.slice(0, COLLAPSED_COUNT);
  const expandAction = {
    label: t('courses.performance.showAll', { count: certificates.length }),
    onPress: () => setIsExpanded(true),
  };

  return (
    <>
      <SectionHeader
        title={t('courses.performance.certificates')}
        action={shownCertificates.length < certificates.length ? expandAction : undefined}
      />
      <RowGroup>
        {certificates.length === 0 && (
          <ListRow
            icon="ribbon"
            tone="muted"
            title={t('courses.performance.noCertificates')}
            subtitle={t('courses.performance.noCertificatesHint')}
          />
        )}
        {shownCertificates.map((certificate) => (
          <ListRow
            key={certificate.id}
            icon="ribbon"
            tone="points"
            title={certificate.courseTitle}
            subtitle={joinCaption([formatDate(certificate.issuedAt), certificate.code])}
            onPress={() => openCertificate(certificate)}
          />
        ))}
      </RowGroup>
    </>
  );
}
