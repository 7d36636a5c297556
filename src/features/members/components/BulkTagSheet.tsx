import { Button } from '@/components/ui/Button';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TagSelector } from '@/features/tags/components/TagSelector';

export interface BulkTagSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  hint: string;
  saveLabel: string;
  isSaving: boolean;
  tagId: string | undefined;
  onChangeTag: (tagId: string | undefined) => void;
  onSave: (tagId: string) => void;
}

export function BulkTagSheet({
  hint,
  saveLabel,
  isSaving,
  tagId,
  onChangeTag,
  onSave,
  ...sheetProps
}: BulkTagSheetProps) {
  return (
    <Sheet
      {...sheetProps}
      footer={
        <Button
          label={saveLabel}
          isDisabled={!tagId}
          isLoading={isSaving}
          onPress={() => tagId && onSave(tagId)}
        />
      }
    >
      <Text variant="caption" tone="secondary">
        {hint}
      </Text>
      <TagSelector tagIds={tagId ? [tagId] : []} onChange={(tagIds) => onChangeTag(tagIds.at(-1))} />
    </Sheet>
  );
}
