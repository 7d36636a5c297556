import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LIMITS } from '@/api/limits';
import { TextField } from '@/components/forms/TextField';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Column } from '@/components/ui/Stack';
import { AudienceField } from '@/features/content/components/AudienceField';
import { PictureField } from '@/features/media/components/PictureField';
import type { Uploads } from '@/features/media/use-uploads';
import { spacing } from '@/theme/tokens';
import { formatModuleContents } from '../captions';
import type { CourseFields } from '../draft/draft';
import { updateFields } from '../draft/open-drafts';
import { findDetailProblems, findFieldError } from '../draft/problems';

export interface CourseDetailsFormProps {
  builderId: string;
  fields: CourseFields;
  coverUploads: Uploads;
  /** True after a save that the draft's problems prevented. Until then an empty field shows no error. */
  isChecked: boolean;
  onOpenContent: () => void;
  onOpenReport?: () => void;
}

export function CourseDetailsForm({
  builderId,
  fields,
  coverUploads,
  isChecked,
  onOpenContent,
  onOpenReport,
}: CourseDetailsFormProps) {
  const { t } = useTranslation();
  const problems = findDetailProblems(fields);

  function bindField(name: 'title' | 'description' | 'passScore' | 'dueDayCount') {
    return {
      label: t(`courseAdmin.details.${name}`),
      value: fields[name],
      onChangeText: (text: string) => updateFields(builderId, { [name]: text }),
      error: isChecked || fields[name] ? findFieldError(problems, name, true) : undefined,
    };
  }

  return (
    <Column gap="lg">
      <PictureField addLabel={t('courseAdmin.details.addCover')} uploads={coverUploads} />
      <TextField
        {...bindField('title')}
        placeholder={t('courseAdmin.details.titlePlaceholder')}
        characterLimit={LIMITS.titleLength}
      />
      <TextField
        {...bindField('description')}
        multiline
        placeholder={t('courseAdmin.details.descriptionPlaceholder')}
        characterLimit={LIMITS.descriptionLength}
      />
      <Column>
        <RowGroup>
          <ListRow
            icon="albums"
            title={t('courseAdmin.details.addContent')}
            subtitle={
              fields.modules.length > 0
                ? formatModuleContents(fields.modules)
                : t('courseAdmin.details.noContent')
            }
            onPress={onOpenContent}
          />
          {onOpenReport && (
            <ListRow
              icon="stats-chart"
              title={t('courseAdmin.report.title')}
              subtitle={t('courseAdmin.report.hint')}
              onPress={onOpenReport}
            />
          )}
        </RowGroup>
        <AudienceField
          value={fields.audience}
          onChange={(audience) => updateFields(builderId, { audience })}
        />
        <Card style={styles.rules}>
          <SectionHeader variant="cardTitle" title={t('courseAdmin.details.rules')} />
          <TextField
            {...bindField('passScore')}
            keyboardType="number-pad"
            hint={t('courseAdmin.details.passScoreHint')}
          />
          <TextField
            {...bindField('dueDayCount')}
            keyboardType="number-pad"
            placeholder={t('courseAdmin.details.dueDayCountPlaceholder')}
            hint={t('courseAdmin.details.dueDayCountHint')}
          />
        </Card>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ rules: { gap: spacing.lg } });
