import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRadioAccess, useTrainerStatus } from '../../src/hooks/sensors/useSensors';
import type { PairingSheetProps } from './PairingSheet';
import { StatusChip, type ChipLook } from './StatusChip';

function useTrainerLook(): ChipLook {
  const { t } = useTranslation();
  const { link, name, problem } = useTrainerStatus();
  const access = useRadioAccess();
  const stated = (state: string): Pick<ChipLook, 'title' | 'label'> => ({
    title: state,
    label: t('bluetooth.chip.trainerState', { state }),
  });
  if (link === 'unpaired') return { icon: 'bluetooth', title: t('bluetooth.chip.pairTrainer') };
  if (link === 'idle') return { icon: 'bluetooth', title: t('bluetooth.chip.idle') };
  if (access === 'off')
    return { icon: 'warning', tone: 'warning', ...stated(t('bluetooth.access.off.title')) };
  if (link !== 'connected')
    return {
      icon: 'spinner',
      tone: link === 'lost' ? 'warning' : 'primary',
      ...stated(t(`bluetooth.links.${link}`)),
    };
  const title = name ?? t('bluetooth.roles.trainer');
  return {
    title,
    label: t('bluetooth.chip.connected', { name: title }),
    icon: problem ? 'warning' : 'bluetooth',
    tone: problem ? 'warning' : 'success',
  };
}

/** The trainer's connection at a glance. It opens the pairing sheet. */
export function TrainerChip(props: Pick<PairingSheetProps, 'onRidePowerFree'>): ReactNode {
  return <StatusChip {...useTrainerLook()} {...props} />;
}
