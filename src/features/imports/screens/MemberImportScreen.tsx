import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/components/layout/QueryScreen';
import type { ScreenProps } from '@/lib/screen-types';
import { ImportResult } from '../components/ImportResult';
import { ImportReview } from '../components/ImportReview';
import { useImport } from '../queries';

export function MemberImportScreen({ route }: ScreenProps<'MemberImport'>) {
  const { t } = useTranslation();
  const importQuery = useImport(route.params.importId);
  return (
    <QueryScreen title={t('imports.result.title')} query={importQuery}>
      {(memberImport) =>
        memberImport.status === 'preview' ? (
          <ImportReview memberImport={memberImport} />
        ) : (
          <ImportResult memberImport={memberImport} query={importQuery} />
        )
      }
    </QueryScreen>
  );
}
