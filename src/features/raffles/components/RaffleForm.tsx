import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LIMITS } from '@/api/limits';
import type { AdminRaffle } from '@/api/raffles.api';
import { FormTextField } from '@/components/forms/FormTextField';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { AudienceField } from '@/features/content/components/AudienceField';
import { ComposerSwitch } from '@/features/content/components/ComposerSwitch';
import { DeadlineField } from '@/features/content/components/DeadlineField';
import { NotifySwitch } from '@/features/content/components/NotifySwitch';
import { PictureField } from '@/features/media/components/PictureField';
import { useRaffleForm } from '../use-raffle-form';

export function RaffleForm({ raffle }: { raffle?: AdminRaffle }) {
  const { t } = useTranslation();
  const { control, uploads, isSaving, submitForm } = useRaffleForm(raffle);

  return (
    <Screen
      header={<Header title={t(raffle ? 'raffles.editRaffle' : 'raffles.newRaffle')} />}
      footer={
        <Button
          label={t(raffle ? 'common.saveChanges' : 'content.publish')}
          isLoading={isSaving}
          onPress={submitForm}
        />
      }
    >
      <ScrollContent gap="lg">
        {!raffle && <ComposerSwitch kind="raffle" />}
        <PictureField addLabel={t('raffles.addPicture')} uploads={uploads} />
        <FormTextField
          control={control}
          name="title"
          label={t('raffles.titleLabel')}
          placeholder={t('raffles.titlePlaceholder')}
          characterLimit={LIMITS.titleLength}
        />
        <FormTextField
          control={control}
          name="prize"
          label={t('raffles.prize')}
          placeholder={t('raffles.prizePlaceholder')}
          characterLimit={LIMITS.titleLength}
        />
        <DeadlineField
          control={control}
          name="drawAt"
          label={t('raffles.drawTime')}
          hint={t('raffles.drawTimeHint')}
        />
        <Controller
          control={control}
          name="audience"
          render={({ field }) => <AudienceField value={field.value} onChange={field.onChange} />}
        />
        <FormTextField
          isOptional
          multiline
          control={control}
          name="rules"
          label={t('raffles.rules')}
          placeholder={t('raffles.rulesPlaceholder')}
          hint={t('raffles.rulesHint')}
          characterLimit={LIMITS.descriptionLength}
          style={raffle && styles.filledRules}
        />
        {!raffle && (
          <Controller
            control={control}
            name="shouldNotify"
            render={({ field }) => <NotifySwitch value={field.value} onChange={field.onChange} />}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ filledRules: { minHeight: 250 } });
