import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MustReadConfirmation } from '@/api/reach.api';
import { Header } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { Avatar } from '@/components/media/Avatar';
import { getShownData } from '@/components/states/QueryState';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { ExportButton } from '@/features/exports/components/ExportButton';
import { formatDateTime } from '@/lib/format';
import type { ScreenProps } from '@/lib/screen-types';
import { hasPeopleToRemind, ReminderButton } from '../components/ReminderButton';
import { TagFilter } from '../components/TagFilter';
import { useConfirmations, useReachReport } from '../queries';

type ConfirmationTab = 'unconfirmed' | 'confirmed';

function ConfirmationRow({ person }: { person: MustReadConfirmation }) {
  return (
    <ListRow
      leading={<Avatar person={person} />}
      title={person.name}
      subtitle={person.confirmedAt ? formatDateTime(person.confirmedAt) : undefined}
      trailing={person.confirmedAt && <Icon name="checkmark-circle" tone="success" />}
    />
  );
}

export function ConfirmationsScreen({ route }: ScreenProps<'Confirmations'>) {
  const { postId } = route.params;
  const { t } = useTranslation();
  const [tab, setTab] = useState<ConfirmationTab>('unconfirmed');
  const [tagId, setTagId] = useState(route.params.tagId);
  const isConfirmed = tab === 'confirmed';
  const confirmationsQuery = useConfirmations(postId, { isConfirmed, tagId });
  const reportQuery = useReachReport(postId);
  const report = getShownData(reportQuery);
  const counts = tagId ? report?.tags.find((tag) => tag.id === tagId) : report?.total;

  function buildTab(value: ConfirmationTab, count: number | undefined) {
    const label = t(`reach.confirmations.${value}`);
    return { value, label: count === undefined ? label : t('reach.confirmations.tab', { label, count }) };
  }

  const header = (
    <>
      {report && (
        <Text role="heading" variant="section" numberOfLines={3}>
          {report.post.title}
        </Text>
      )}
      <SegmentedControl
        options={[
          buildTab('unconfirmed', counts && counts.audienceCount - counts.confirmedCount),
          buildTab('confirmed', counts?.confirmedCount),
        ]}
        value={tab}
        onChange={setTab}
      />
      {report && report.tags.length > 0 && <TagFilter tags={report.tags} tagId={tagId} onChange={setTagId} />}
    </>
  );

  return (
    <Screen
      header={
        <Header title={t('reach.confirmations.title')}>
          {report && <ExportButton source={{ kind: 'confirmations', postId, filters: { tagId } }} />}
        </Header>
      }
      // A reminder goes to the whole audience, so it is not offered beside a list of one tag.
      footer={report && hasPeopleToRemind(report) && !tagId && <ReminderButton report={report} />}
    >
      <PagedList
        isGrouped
        query={confirmationsQuery}
        otherQueries={[reportQuery]}
        header={header}
        renderItem={(person) => <ConfirmationRow person={person} />}
        empty={{
          icon: isConfirmed ? 'hourglass' : 'checkmark-done',
          title: t(`reach.confirmations.${isConfirmed ? 'nobody' : 'everyone'}ConfirmedTitle`),
          message: t(`reach.confirmations.${isConfirmed ? 'nobody' : 'everyone'}ConfirmedMessage`),
        }}
      />
    </Screen>
  );
}
