import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Thumbnail } from '@/components/media/Thumbnail';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { AudienceReach } from '@/features/content/components/AudienceReach';
import { NotifySwitch } from '@/features/content/components/NotifySwitch';
import { formatModuleContents } from '../captions';
import type { CourseDraft } from '../draft/draft';

export interface PublishSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  draft: CourseDraft;
  onPublish: (shouldNotify: boolean) => void;
}

export function PublishSheet({ draft: { course, fields }, onPublish, ...sheetProps }: PublishSheetProps) {
  const { t } = useTranslation();
  const [shouldNotify, setShouldNotify] = useState(true);
  const isUntagged = fields.audience.tagIds.length === 0;
  return (
    <Sheet {...sheetProps} title={t('courseAdmin.publish.readyTitle')}>
      <RowGroup>
        <ListRow
          leading={<Thumbnail media={fields.cover} icon="school" />}
          title={fields.title}
          subtitle={formatModuleContents(fields.modules)}
        />
      </RowGroup>
      {!course?.publishedAt && <NotifySwitch value={shouldNotify} onChange={setShouldNotify} />}
      <AudienceReach audience={fields.audience} />
      {isUntagged && (
        <Notice icon="globe-outline" tone="warning" message={t('courseAdmin.publish.untaggedWarning')} />
      )}
      <Button
        label={t(isUntagged ? 'content.publishToAll' : 'courseAdmin.publish.confirm')}
        onPress={() => onPublish(shouldNotify)}
      />
    </Sheet>
  );
}
