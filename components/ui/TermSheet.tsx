import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { glossary } from '../../src/i18n/en/vocabulary';
import { IconButton } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

export type Term = keyof (typeof glossary)['terms'];

export function TermSheet({ term, onClose }: { term: Term; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t(`glossary.terms.${term}.name`)} onClose={onClose}>
      <Text>{t(`glossary.terms.${term}.meaning`)}</Text>
    </Sheet>
  );
}

/** An "i" that explains a piece of jargon. */
export function TermButton({ term }: { term: Term }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const label = t('glossary.explain', { term: t(`glossary.terms.${term}.short`) });
  return (
    <>
      <IconButton
        icon="information-circle-outline"
        tone="muted"
        label={label}
        onPress={() => setOpen(true)}
      />
      {isOpen && <TermSheet term={term} onClose={() => setOpen(false)} />}
    </>
  );
}
