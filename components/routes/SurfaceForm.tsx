import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SURFACES, type Surface } from '../../src/domain/records/route';
import type { SurfaceMarker } from '../../src/hooks/routes/useSurfaceMarker';
import { useFormat } from '../../src/hooks/usePreferences';
import { Button, ChipGroup, FormField, Row, Stack } from '../ui';

export function SurfaceForm({ marker: { form, mark, close } }: { marker: SurfaceMarker }): ReactNode {
  const { t } = useTranslation();
  const { unit } = useFormat().distance(0);
  const [surface, setSurface] = useState<Surface>('gravel');
  return (
    <>
      <Row style={styles.fields}>
        {(['fromM', 'toM'] as const).map((name) => (
          <Stack key={name} grow>
            <FormField
              control={form.control}
              name={name}
              label={t(`routes.${name}`)}
              unit={unit}
              inputMode="decimal"
              selectTextOnFocus
            />
          </Stack>
        ))}
      </Row>
      <ChipGroup
        label={t('figures.surface')}
        choices={SURFACES.map((value) => ({ value, title: t(`surfaces.${value}`) }))}
        value={surface}
        onChange={setSurface}
      />
      <Row>
        <Button grow variant="neutral" title={t('common.cancel')} onPress={close} />
        <Button grow title={t('common.save')} busy={mark.busy} onPress={() => mark.run(surface)} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ fields: { alignItems: 'flex-start' } });
