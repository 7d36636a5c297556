import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

const EDITOR_ROUTES = {
  post: 'PostEditor',
  poll: 'PollEditor',
  raffle: 'RaffleEditor',
  event: 'EventEditor',
} as const;
const KINDS = ['post', 'poll', 'raffle', 'event'] as const;

/** The first row of each editor while it creates an item. It replaces the editor with that of another kind. */
export function ComposerSwitch({ kind }: { kind: (typeof KINDS)[number] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SegmentedControl
      options={KINDS.map((value) => ({ value, label: t(`content.kinds.${value}`) }))}
      value={kind}
      onChange={(newKind) =>
        newKind !== kind && navigation.dispatch(StackActions.replace(EDITOR_ROUTES[newKind]))
      }
    />
  );
}
