import type { FtpEntry } from '../../domain/records/rider';
import { i18n } from '../../i18n';
import type { RiderAnswers } from '../../services/rider/riderService';
import { useAction, type Action } from '../useAction';
import { useApp } from '../useApp';
import { useStored, type Stored } from '../useStored';
import { useRiderForm, type RiderForm } from './useRiderForm';

interface RiderSettings {
  stored: Stored<{ current: RiderAnswers; ftpLog: FtpEntry[] }>;
  removeFtpEntry: Action<[string]>;
}

export function useRiderSettings(): RiderSettings {
  const { rider, fitness } = useApp();
  return {
    stored: useStored({
      key: ['riderSettings'],
      tables: ['rider', 'ftp_entries'],
      async read() {
        const ability = await fitness.ability();
        const current: RiderAnswers = { ...ability.rider, ftpW: ability.ftpEstimated ? null : ability.ftpW };
        return { current, ftpLog: (await rider.ftpLog()).reverse() };
      },
    }),
    removeFtpEntry: useAction(rider.removeFtpEntry),
  };
}

export function useRiderEditor(current: RiderAnswers): { form: RiderForm; isDirty: boolean; save: Action } {
  const { rider, notify } = useApp();
  const form = useRiderForm(current);
  const { isDirty, dirtyFields } = form.formState;

  // Only what was retyped is written: a rounded weight must not replace the exact one, nor another device's edit.
  const save = useAction(() =>
    form.handleSubmit(async ({ weightKg, maxHr, ftpW }) => {
      await rider.edit({ ...(dirtyFields.weightKg && { weightKg }), ...(dirtyFields.maxHr && { maxHr }) });
      if (dirtyFields.ftpW && ftpW !== null) await rider.setFtp(ftpW, 'manual');
      form.reset(form.getValues());
      notify({ kind: 'success', title: i18n.t('rider.saved') });
    })(),
  );
  return { form, isDirty, save };
}
