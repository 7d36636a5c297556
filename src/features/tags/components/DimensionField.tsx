import { useTranslation } from 'react-i18next';
import type { TagDimension } from '@/api/tags.api';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Column } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { DIMENSION_APPEARANCE, TAG_DIMENSIONS } from '../dimensions';

export interface DimensionFieldProps {
  value: TagDimension;
  onChange: (dimension: TagDimension) => void;
}

export function DimensionField({ value, onChange }: DimensionFieldProps) {
  const { t } = useTranslation();
  return (
    <FieldFrame label={t('tags.dimension')}>
      <Column role="radiogroup" aria-label={t('tags.dimension')}>
        <RowGroup>
          {TAG_DIMENSIONS.map((dimension) => (
            <Touchable
              key={dimension}
              role="radio"
              aria-checked={dimension === value}
              onPress={() => onChange(dimension)}
            >
              <ListRow
                {...DIMENSION_APPEARANCE[dimension]}
                title={t(`tags.dimensions.${dimension}`)}
                subtitle={t(`tags.dimensionHints.${dimension}`)}
                trailing={
                  <Icon
                    name={dimension === value ? 'radio-button-on' : 'radio-button-off'}
                    size={24}
                    tone={dimension === value ? 'accent' : 'muted'}
                  />
                }
              />
            </Touchable>
          ))}
        </RowGroup>
      </Column>
    </FieldFrame>
  );
}
