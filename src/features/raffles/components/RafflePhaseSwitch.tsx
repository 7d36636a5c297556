import { useTranslation } from 'react-i18next';
import type { RafflePhase } from '@/api/raffles.api';
import { SegmentedControl, type SegmentedControlProps } from '@/components/ui/SegmentedControl';

const PHASES: RafflePhase[] = ['open', 'ended'];

export function RafflePhaseSwitch(props: Omit<SegmentedControlProps<RafflePhase>, 'options'>) {
  const { t } = useTranslation();
  const options = PHASES.map((value) => ({ value, label: t(`raffles.phases.${value}`) }));
  return <SegmentedControl options={options} {...props} />;
}
