import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui';

interface ShowMoreProps<Item> {
  items: readonly Item[];
  first: number;
  children(item: Item): ReactNode;
}

const PAGE = 50;

/** The start of a list that can be long, and a button for more of it. */
export function ShowMore<Item>({ items, first, children }: ShowMoreProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(first);
  const more = Math.min(PAGE, items.length - shown);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {more > 0 && (
        <Button
          variant="link"
          icon="chevron-down"
          title={t('workouts.showMore', { more })}
          onPress={() => setShown(shown + more)}
        />
      )}
    </>
  );
}
