import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BENCHMARK_S } from '../../src/domain/coach/blocks';
import type { BlockSummary } from '../../src/domain/coach/briefing';
import { useBestOfBlock } from '../../src/hooks/coach/useTodayScreen';
import { useFormat } from '../../src/hooks/usePreferences';
import { Card, Loaded, StatGrid, StatTile, Text } from '../ui';

export function BlockReviewCard({
  summary: { block, riddenCount, completedCount },
}: {
  summary: BlockSummary;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { beforeW, weakness } = block;
  const isDone = block.status === 'done';
  const duration = format.duration(BENCHMARK_S[weakness]);

  function comparison(afterW: number | null): ReactNode {
    if (afterW === null) return null;
    const gainW = Math.round(afterW) - Math.round(beforeW ?? afterW);
    return (
      <>
        <StatGrid>
          <StatTile size="title" label={t('blocks.before')} {...format.power(beforeW)} />
          <StatTile size="title" label={t('blocks.after')} {...format.power(afterW)} />
          {gainW > 0 && (
            <StatTile size="title" tone="success" label={t('blocks.difference')} {...format.power(gainW)} />
          )}
        </StatGrid>
        <Text variant="caption" tone="muted">
          {t(gainW < 0 ? 'blocks.untested' : 'blocks.benchmark', { duration })}
        </Text>
      </>
    );
  }

  return (
    <Card
      icon={isDone ? 'ribbon' : 'close-circle'}
      tone={isDone ? 'best' : 'muted'}
      title={t(`blocks.ended.${isDone ? 'done' : 'abandoned'}`, { band: t(`bands.${weakness}`) })}
      subtitle={t('blocks.sessions', { count: riddenCount, completed: completedCount })}
    >
      <Loaded from={useBestOfBlock(block)}>{comparison}</Loaded>
    </Card>
  );
}
