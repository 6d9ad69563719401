import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useStore } from 'zustand';
import { WHEEL_MM, type SensorSettings } from '../../domain/bluetooth/settings';
import { numberField } from '../formFields';
import { useAction, type Action } from '../useAction';
import { useApp } from '../useApp';

export function useSensorSettings(): [SensorSettings, (changes: Partial<SensorSettings>) => void] {
  const { sensorSettings } = useApp();
  return [useStore(sensorSettings), sensorSettings.setState];
}

interface WheelEditor {
  wheelMm: number;
  form: UseFormReturn<{ wheelMm: string }, unknown, { wheelMm: number }>;
  choose(wheelMm: number): void;
  save: Action;
}

export function useWheelEditor(): WheelEditor {
  const { t } = useTranslation();
  const [{ wheelMm }, change] = useSensorSettings();
  const form = useForm({
    resolver: zodResolver(
      z.object({ wheelMm: numberField({ ...WHEEL_MM, unit: t('bluetooth.wheel.unit') }) }),
    ),
    defaultValues: { wheelMm: String(wheelMm) },
  });
  function choose(chosenMm: number): void {
    change({ wheelMm: chosenMm });
    form.reset({ wheelMm: String(chosenMm) });
  }
  const save = useAction(() => form.handleSubmit((typed) => choose(Math.round(typed.wheelMm)))());
  return { wheelMm, form, choose, save };
}

export const useLogExport = (): Action => useAction(useApp().trafficLog.share);
