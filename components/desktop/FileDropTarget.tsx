import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFileDrop } from '../../src/hooks/desktop/useFileDrop';
import { explain } from '../../src/i18n/explain';
import { ListRow, Sheet, Text } from '../ui';
import { DropHint } from './DropHint';

/** Makes the whole window take dropped files. */
export function FileDropTarget(): ReactNode {
  const { t } = useTranslation();
  const { isHovering, undecided, decide, refused, dismissRefused } = useFileDrop();
  if (undecided.length > 0) {
    return (
      <Sheet key="ask" title={t('desktop.drop.askTitle')} onClose={() => decide(null)}>
        <Text tone="muted">
          {t('desktop.drop.askBody', { count: undecided.length, name: undecided[0].name })}
        </Text>
        <ListRow
          icon="bicycle"
          title={t('desktop.drop.asRide')}
          detail={t('desktop.drop.asRideDetail')}
          onPress={() => decide('ride')}
        />
        <ListRow
          icon="map"
          tone="route"
          title={t('desktop.drop.asRoute')}
          detail={t('desktop.drop.asRouteDetail')}
          onPress={() => decide('route')}
        />
      </Sheet>
    );
  }
  if (refused.length > 0) {
    return (
      <Sheet key="refused" title={t('desktop.drop.refusedTitle')} onClose={dismissRefused}>
        {refused.map(({ fileName, error }, place) => (
          <ListRow key={place} icon="document" tone="danger" title={fileName} detail={explain(error)} />
        ))}
      </Sheet>
    );
  }
  return isHovering && <DropHint />;
}
