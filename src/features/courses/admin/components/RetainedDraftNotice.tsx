import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useRetainedDrafts } from '../draft/retained-drafts';

/** For the sign-in screen. It omits the titles, since someone else may be holding the phone. */
export function RetainedDraftNotice() {
  const { t } = useTranslation();
  const count = useRetainedDrafts(({ drafts }) => drafts.length);
  return (
    count > 0 && (
      <Notice icon="create" tone="warning" message={t('courseAdmin.retainedDrafts.notice', { count })} />
    )
  );
}
