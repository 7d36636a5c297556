import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { SectionHeader, type SectionHeaderProps } from '@/components/ui/SectionHeader';
import type { User } from '@/stores/session-store';
import { DetailRow } from './DetailRow';

export interface ContactCardProps extends Pick<SectionHeaderProps, 'action'> {
  member: User;
  /** Further `DetailRow`s. */
  children?: ReactNode;
}

export function ContactCard({ member, action, children }: ContactCardProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <SectionHeader variant="cardTitle" title={t('members.contact')} action={action} />
      <DetailRow icon="mail-outline" label={t('members.email')} value={member.email} />
      <DetailRow icon="call-outline" label={t('members.phone')} value={member.phone} />
      {children}
    </Card>
  );
}
