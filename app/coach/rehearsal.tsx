import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PredictionCard } from '../../components/rehearsal/PredictionCard';
import { SectionCard } from '../../components/rehearsal/SectionCard';
import { SectorsCard } from '../../components/rehearsal/SectorsCard';
import { Button, Columns, EmptyState, Loaded, Screen } from '../../components/ui';
import { useRehearsal } from '../../src/hooks/coach/useRehearsal';
import type { ScreenProps } from '../../src/types/navigation';

export default function RehearsalScreen({ route, navigation }: ScreenProps<'Rehearsal'>): ReactNode {
  const { t } = useTranslation();
  const { stored, ride } = useRehearsal(route.params.routeId);
  return (
    <Screen width="columns">
      <Loaded from={stored}>
        {(rehearsal) =>
          rehearsal ? (
            <Columns
              first={
                <>
                  <PredictionCard rehearsal={rehearsal} />
                  <SectionCard course={rehearsal.course} onRide={ride} />
                </>
              }
              second={<SectorsCard sectors={rehearsal.sectors} onRide={ride} />}
            />
          ) : (
            <EmptyState icon="map" tone="muted" title={t('routes.goneTitle')} message={t('routes.goneBody')}>
              <Button
                title={t('routes.openRoutes')}
                onPress={() => navigation.popTo('Tabs', { screen: 'Routes' })}
              />
            </EmptyState>
          )
        }
      </Loaded>
    </Screen>
  );
}
