import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Header, HeaderButton } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column, Row } from '@/components/ui/Stack';
import { hasUnsavedChanges, type CourseDraft } from '../draft/draft';
import { useCourseBuilder, type BuilderTab } from '../use-course-builder';
import { ConflictNotice, ConflictSheet } from './Conflict';
import { CourseDetailsForm } from './CourseDetailsForm';
import { DraftStatusLine } from './DraftStatusLine';
import { ModuleList } from './ModuleList';
import { ProblemsSheet } from './ProblemsSheet';
import { PublishSheet } from './PublishSheet';

const TABS: BuilderTab[] = ['details', 'content'];

export interface CourseBuilderProps {
  builderId: string;
  draft: CourseDraft;
}

export function CourseBuilder({ builderId, draft }: CourseBuilderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const builder = useCourseBuilder(builderId, draft);
  const { course, fields } = draft;
  const { conflict, isPublished, isSaving, isPublishing, openSheet, closeSheet } = builder;
  const isDirty = hasUnsavedChanges(draft);
  const isChecked = builder.lastCheck !== undefined;

  const header = (
    <Header title={t(course ? 'courseAdmin.builder.editTitle' : 'courseAdmin.builder.newTitle')}>
      <HeaderButton
        icon="eye-outline"
        label={t('courseAdmin.preview.open')}
        onPress={() => !isSaving && navigation.navigate('CoursePreview', { builderId })}
      />
    </Header>
  );
  const footer = (
    <Row gap="sm" align="stretch">
      <Button
        isFlexible
        variant={isPublished ? 'primary' : 'secondary'}
        label={t(!course || course.status === 'draft' ? 'content.saveDraft' : 'common.saveChanges')}
        isLoading={isSaving && !isPublishing}
        isDisabled={isPublishing || (course !== null && !isDirty)}
        onPress={builder.saveDraft}
      />
      {!isPublished && (
        <Button
          isFlexible
          label={t('content.publish')}
          isLoading={isPublishing}
          isDisabled={isSaving && !isPublishing}
          onPress={builder.reviewPublication}
        />
      )}
    </Row>
  );

  return (
    <Screen header={header} footer={footer}>
      {/* The key makes each tab start at its top. */}
      <ScrollContent key={builder.tab}>
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`courseAdmin.builder.tabs.${value}`) }))}
          value={builder.tab}
          onChange={builder.setTab}
        />
        <Column style={[styles.form, isSaving && styles.lockedForm]}>
          {conflict ? (
            <ConflictNotice conflict={conflict} onReview={builder.reviewConflict} />
          ) : (
            <DraftStatusLine course={course} isDirty={isDirty} onDiscard={builder.discardChanges} />
          )}
          {builder.tab === 'details' ? (
            <CourseDetailsForm
              builderId={builderId}
              fields={fields}
              coverUploads={builder.coverUploads}
              isChecked={isChecked}
              onOpenContent={() => builder.setTab('content')}
              onOpenReport={
                course?.publishedAt
                  ? () => navigation.navigate('CourseReport', { courseId: course.id })
                  : undefined
              }
            />
          ) : (
            <ModuleList builderId={builderId} modules={fields.modules} isChecked={isChecked} />
          )}
        </Column>
      </ScrollContent>
      {builder.lastCheck && (
        <ProblemsSheet
          {...builder.lastCheck}
          isOpen={openSheet === 'problems'}
          onClose={closeSheet}
          onOpenProblem={builder.openProblem}
        />
      )}
      <PublishSheet
        isOpen={openSheet === 'publish'}
        onClose={closeSheet}
        draft={draft}
        onPublish={builder.publishCourse}
      />
      {conflict && (
        <ConflictSheet
          isOpen={openSheet === 'conflict'}
          onClose={closeSheet}
          conflict={conflict}
          draft={draft}
          onMerge={builder.applyMerge}
          onSaveCopy={builder.saveCopy}
          onDiscard={builder.discardChanges}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1 },
  // The response replaces the draft, so it is read-only until then.
  lockedForm: { pointerEvents: 'none' },
});
