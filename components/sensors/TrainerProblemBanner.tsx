import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRadioAccess, useRetryControl, useTrainerStatus } from '../../src/hooks/sensors/useSensors';
import { Banner, Button } from '../ui';

/** "Trainer lost", or why the trainer is not following. Nothing while all is well. */
export function TrainerProblemBanner(): ReactNode {
  const { t } = useTranslation();
  const status = useTrainerStatus();
  const isRadioOff = useRadioAccess() === 'off';
  const retry = useRetryControl();
  const problem = status.link === 'lost' ? 'lost' : status.problem;
  if (!problem) return null;
  const isLimit = problem === 'noControl' || problem === 'noGradient' || problem === 'noErg';
  return (
    <Banner
      kind={isLimit ? 'info' : 'warning'}
      title={t(`bluetooth.problems.${problem}.title`)}
      detail={t(isRadioOff ? 'bluetooth.problems.radioOff' : `bluetooth.problems.${problem}.detail`)}
    >
      {!isLimit && problem !== 'lost' && (
        <Button variant="neutral" title={t('bluetooth.problems.retry')} onPress={retry} />
      )}
    </Banner>
  );
}
