import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ActiveBlock, Briefing } from '../../src/domain/coach/briefing';
import type { PowerBand } from '../../src/domain/records/rider';
import { useTrainingAims } from '../../src/hooks/coach/useTodayScreen';
import { Button, Card, ProgressBar, Sheet, Text } from '../ui';
import { BandChips } from './BandChips';

function ChangeBlockSheet({ suggested, onClose }: { suggested: PowerBand; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { startBlock } = useTrainingAims();
  const [band, setBand] = useState(suggested);
  return (
    <Sheet title={t('blocks.change')} onClose={onClose}>
      <Text tone="muted">{t('blocks.changeBody')}</Text>
      <BandChips label={t('blocks.band')} value={band} onChange={setBand} />
      <Button
        title={t('blocks.start')}
        busy={startBlock.busy}
        onPress={async () => (await startBlock.run(band)) && onClose()}
      />
    </Sheet>
  );
}

function Progress({
  active: { block, position, riddenCount, completedCount },
}: {
  active: ActiveBlock;
}): ReactNode {
  const { t } = useTranslation();
  const why = block.pickedByRider ? 'picked' : block.weakness === 'endurance' ? 'noPeaks' : 'weakest';
  return (
    <>
      {position && (
        <ProgressBar tone="block" share={position.week / position.of} label={t('blocks.week', position)} />
      )}
      {riddenCount > 0 && (
        <Text variant="row">{t('blocks.sessions', { count: riddenCount, completed: completedCount })}</Text>
      )}
      <Text tone="muted">{t(`blocks.why.${why}`)}</Text>
    </>
  );
}

export function BlockCard({
  briefing: { activeBlock, nextWeakness, week },
}: {
  briefing: Briefing;
}): ReactNode {
  const { t } = useTranslation();
  const [isChanging, setChanging] = useState(false);
  const stage = activeBlock?.position
    ? t('blocks.week', activeBlock.position)
    : t(week.type === 'build' ? 'blocks.leadIn' : 'blocks.waiting');
  return (
    <Card
      icon="layers"
      tone="block"
      title={t('blocks.title')}
      subtitle={activeBlock ? `${t(`bands.${activeBlock.block.weakness}`)} · ${stage}` : undefined}
    >
      {activeBlock ? (
        <Progress active={activeBlock} />
      ) : (
        <Text tone="muted">{t('blocks.next', { band: t(`bands.${nextWeakness}`) })}</Text>
      )}
      <Button variant="neutral" title={t('blocks.change')} onPress={() => setChanging(true)} />
      {isChanging && <ChangeBlockSheet suggested={nextWeakness} onClose={() => setChanging(false)} />}
    </Card>
  );
}
