import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/api/limits';
import { StateView } from '@/components/states/StateView';
import { Button } from '@/components/ui/Button';
import { createModule, type DraftModule } from '../draft/draft';
import { canReceiveLesson } from '../draft/list-edits';
import { updateModules } from '../draft/open-drafts';
import { ModuleCard } from './ModuleCard';
import { ReorderHeader } from './Reorder';

export interface ModuleListProps {
  builderId: string;
  modules: DraftModule[];
  isChecked: boolean;
}

export function ModuleList({ builderId, modules, isChecked }: ModuleListProps) {
  const { t } = useTranslation();
  const [isReordering, setIsReordering] = useState(false);
  const addAction = {
    label: t('courseAdmin.module.add'),
    onPress: () => updateModules(builderId, (currentModules) => [...currentModules, createModule()]),
  };

  if (modules.length === 0) {
    return (
      <StateView
        icon="albums"
        title={t('courseAdmin.module.emptyTitle')}
        message={t('courseAdmin.module.emptyMessage')}
        action={addAction}
      />
    );
  }
  return (
    <>
      <ReorderHeader
        title={t('courseAdmin.module.listTitle')}
        isReordering={isReordering}
        onChange={setIsReordering}
      />
      {modules.map((module, index) => (
        <ModuleCard
          key={module.id}
          builderId={builderId}
          module={module}
          moduleNumber={index + 1}
          isLast={index === modules.length - 1}
          canMoveToPreviousModule={canReceiveLesson(modules[index - 1])}
          canMoveToNextModule={canReceiveLesson(modules[index + 1])}
          isReordering={isReordering}
          isChecked={isChecked}
        />
      ))}
      {!isReordering && modules.length < LIMITS.moduleCount && (
        <Button variant="secondary" icon="add" {...addAction} />
      )}
    </>
  );
}
