import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Briefing } from '../../src/domain/coach/briefing';
import { useSessionActions } from '../../src/hooks/coach/useTodayScreen';
import { Chip, Row, SegmentedControl } from '../ui';

const USUAL_MINUTES = 45;
const MINUTE_CHOICES = [20, 30, 45, 60, 90].map((value) => ({ value, title: String(value) }));

/** What the rider can tell the coach about today. */
export function DayNoteChips({
  briefing: { statedMinutes, isUnwell, session },
}: {
  briefing: Briefing;
}): ReactNode {
  const { t } = useTranslation();
  const { setMinutes, setUnwell } = useSessionActions();
  const asksForTime = !isUnwell && session.kind !== 'race';
  return (
    <>
      <Row wrap gap="sm">
        {asksForTime && (
          <Chip
            role="checkbox"
            title={t('today.haveMinutes', { minutes: statedMinutes ?? USUAL_MINUTES })}
            selected={statedMinutes !== null}
            onPress={() => setMinutes(statedMinutes === null ? USUAL_MINUTES : null)}
          />
        )}
        <Chip
          role="checkbox"
          title={t('today.unwell')}
          selected={isUnwell}
          onPress={() => setUnwell(!isUnwell)}
        />
      </Row>
      {asksForTime && statedMinutes !== null && (
        <SegmentedControl
          label={t('today.minutesLabel')}
          choices={MINUTE_CHOICES}
          value={statedMinutes}
          onChange={setMinutes}
        />
      )}
    </>
  );
}
