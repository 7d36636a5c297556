import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Audience } from '@/api/audience.api';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { TagChips } from '@/features/tags/components/TagChips';
import { TagSelector } from '@/features/tags/components/TagSelector';
import { useTags } from '@/features/tags/queries';
import { AudienceMembers } from './AudienceMembers';
import { AudienceReach } from './AudienceReach';

export interface AudienceFieldProps {
  value: Audience;
  onChange: (audience: Audience) => void;
}

function AudiencePicker({ value, onChange }: AudienceFieldProps) {
  const { t } = useTranslation();
  const [view, setView] = useState<'tags' | 'people'>('tags');
  const views = [
    { value: 'tags', label: t('content.tagsTab') },
    { value: 'people', label: t('content.peopleTab') },
  ] as const;

  return (
    <>
      <SegmentedControl options={[...views]} value={view} onChange={setView} />
      {view === 'people' ? (
        <AudienceMembers audience={value} />
      ) : (
        <>
          <Text variant="caption" tone="secondary">
            {t('content.pickerHint')}
          </Text>
          <TagSelector tagIds={value.tagIds} onChange={(tagIds) => onChange({ ...value, tagIds })} />
          <RowGroup>
            <SwitchRow
              title={t('content.leaveOutPartners')}
              subtitle={t('content.leaveOutPartnersHint')}
              value={value.isEmployeesOnly}
              onChange={(isEmployeesOnly) => onChange({ ...value, isEmployeesOnly })}
            />
          </RowGroup>
        </>
      )}
    </>
  );
}

/** The "Who sees this" card of every editor, with its tag picker. */
export function AudienceField({ value, onChange }: AudienceFieldProps) {
  const { t } = useTranslation();
  const { data: tags = [] } = useTags();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Card>
      <SectionHeader
        variant="cardTitle"
        title={t('content.audienceTitle')}
        action={{
          label: t('common.edit'),
          accessibilityLabel: t('content.editAudience'),
          onPress: () => setIsPickerOpen(true),
        }}
      />
      <TagChips tags={tags.filter((tag) => value.tagIds.includes(tag.id))}>
        {value.tagIds.length === 0 && !value.isEmployeesOnly && (
          <Chip icon="globe-outline" label={t('common.everyone')} />
        )}
        {value.isEmployeesOnly && <Chip icon="lock-closed" label={t('content.employeesOnly')} />}
      </TagChips>
      <AudienceReach audience={value} />
      <Sheet
        isOpen={isPickerOpen}
        title={t('content.audienceTitle')}
        onClose={() => setIsPickerOpen(false)}
        footer={
          <>
            <AudienceReach audience={value} />
            <Button label={t('common.done')} onPress={() => setIsPickerOpen(false)} />
          </>
        }
      >
        <AudiencePicker value={value} onChange={onChange} />
      </Sheet>
    </Card>
  );
}
