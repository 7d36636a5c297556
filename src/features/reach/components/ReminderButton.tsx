import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/Confirmation';
import { Notice } from '@/components/ui/Notice';
import { formatDateTime } from '@/lib/format';
import { useSendReminder, type ReachReport } from '../queries';

export function hasPeopleToRemind({ post, total }: ReachReport): boolean {
  return post.mustRead !== null && post.status === 'published' && total.confirmedCount < total.audienceCount;
}

export function ReminderButton({ report: { post, total, nextReminderAt } }: { report: ReachReport }) {
  const { t } = useTranslation();
  const sendReminder = useSendReminder(post.id);

  async function confirmAndSend() {
    const isConfirmed = await requestConfirmation({
      title: t('reach.reminder.title'),
      message: t('reach.reminder.message'),
      confirmLabel: t('reach.reminder.confirm'),
    });
    if (isConfirmed) {
      sendReminder.submitRequest();
    }
  }

  if (nextReminderAt) {
    return (
      <Notice icon="time" message={t('reach.reminder.nextAt', { date: formatDateTime(nextReminderAt) })} />
    );
  }
  return (
    <Button
      icon="notifications"
      label={t('reach.reminder.send', { count: total.audienceCount - total.confirmedCount })}
      isLoading={sendReminder.isPending}
      onPress={confirmAndSend}
    />
  );
}
