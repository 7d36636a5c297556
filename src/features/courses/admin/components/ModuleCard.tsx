import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '@/api/limits';
import { TextField } from '@/components/forms/TextField';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/theme/tokens';
import { formatModuleContents } from '../captions';
import { confirmRemoval } from '../confirmations';
import { moveItem, removeItem } from '../draft/list-edits';
import { updateModule, updateModules } from '../draft/open-drafts';
import { findFieldError, findModuleProblems } from '../draft/problems';
import { AddStepButtons } from './AddStepButtons';
import { ModuleSteps, type ModuleStepsProps } from './ModuleSteps';
import { MoveButtons } from './Reorder';

// A course may have 2,500 lessons, which are too many rows to mount at once.
const INITIALLY_EXPANDED_COUNT = 4;

export interface ModuleCardProps extends ModuleStepsProps {
  isLast: boolean;
  isChecked: boolean;
}

export const ModuleCard = memo(function ModuleCard({ isLast, isChecked, ...stepsProps }: ModuleCardProps) {
  const { t } = useTranslation();
  const { builderId, module, moduleNumber: number, isReordering } = stepsProps;
  const address = { builderId, moduleId: module.id };
  const [isExpanded, setIsExpanded] = useState(number <= INITIALLY_EXPANDED_COUNT || !module.title);
  const isEditable = isExpanded && !isReordering;
  const moduleName = t('courses.outline.module', { number });

  async function deleteModule() {
    const isEmpty = module.lessons.length + module.questions.length === 0;
    if (isEmpty || (await confirmRemoval(builderId, 'module'))) {
      updateModules(builderId, (modules) => removeItem(modules, module.id));
    }
  }

  return (
    <Card isFlush>
      <Row gap="none" style={styles.header}>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <Icon name={isExpanded ? 'chevron-down' : 'chevron-forward'} size={16} tone="accent" />
          <Column gap="none" isFlexible>
            <Text variant="overline" tone="accent">
              {moduleName}
            </Text>
            {!isEditable && (
              <Text variant="cardTitle" numberOfLines={2}>
                {module.title.trim() || t('courseAdmin.untitledModule')}
              </Text>
            )}
            {!isExpanded && (
              <Text variant="caption" tone="muted">
                {formatModuleContents([module])}
              </Text>
            )}
          </Column>
        </Touchable>
        {isReordering ? (
          <MoveButtons
            name={moduleName}
            canMoveUp={number > 1}
            canMoveDown={!isLast}
            onMove={(offset) => updateModules(builderId, (modules) => moveItem(modules, module.id, offset))}
          />
        ) : (
          <IconButton
            icon="trash-outline"
            tone="muted"
            label={t('courseAdmin.module.delete', { number })}
            onPress={deleteModule}
          />
        )}
      </Row>
      {isEditable && (
        <View style={styles.titleField}>
          <TextField
            label={t('courseAdmin.module.title')}
            aria-label={t('courseAdmin.module.titleLabel', { number })}
            placeholder={t('courseAdmin.module.titlePlaceholder')}
            value={module.title}
            onChangeText={(title) => updateModule(address, () => ({ title }))}
            characterLimit={LIMITS.titleLength}
            error={findFieldError(findModuleProblems(module), 'title', isChecked)}
          />
        </View>
      )}
      {isExpanded && <ModuleSteps {...stepsProps} />}
      {isEditable && <AddStepButtons address={address} module={module} moduleNumber={number} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  header: { paddingRight: spacing.sm, paddingTop: spacing.xs },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  titleField: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
