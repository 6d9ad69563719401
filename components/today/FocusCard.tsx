import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PowerBand } from '../../src/domain/records/rider';
import { useTrainingAims } from '../../src/hooks/coach/useTodayScreen';
import { Card } from '../ui';
import { BandChips } from './BandChips';

export function FocusCard({ focus }: { focus: PowerBand }): ReactNode {
  const { t } = useTranslation();
  const { setFocus } = useTrainingAims();
  return (
    <Card icon="locate" tone="focus" title={t('blocks.focusTitle')} subtitle={t('blocks.focusBody')}>
      <BandChips label={t('blocks.focusTitle')} value={focus} onChange={setFocus.run} />
    </Card>
  );
}
