import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { RiderPlan } from '../../src/domain/workouts/targets';
import { themedStyles } from '../../src/hooks/usePalette';
import { SPACE, tint } from '../../src/theme';
import { Card, Icon, IconTile, Row, Stack, Text } from '../ui';
import { PURPOSE_LOOKS } from './purposeLooks';
import { WorkoutFacts } from './WorkoutFacts';
import { WorkoutProfile } from './WorkoutProfile';

export function WorkoutHeading({ plan, children }: { plan: RiderPlan; children?: ReactNode }): ReactNode {
  const { icon, tone } = PURPOSE_LOOKS[plan.purpose];
  return (
    <Row>
      <IconTile name={icon} tone={tone} />
      <Stack gap="none" grow>
        <Text variant="strong" numberOfLines={2}>
          {plan.name}
        </Text>
        <WorkoutFacts plan={plan} ftpW={plan.ftpW} />
      </Stack>
      {children}
    </Row>
  );
}

interface WorkoutListCardProps {
  plan: RiderPlan;
  selected?: boolean;
  onPress(): void;
}

export function WorkoutListCard({ plan, selected, onPress }: WorkoutListCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Card onPress={onPress} style={[styles.card, selected && styles.selected]}>
      <WorkoutHeading plan={plan}>
        <Icon name="chevron-forward" tone="outline" />
      </WorkoutHeading>
      <View aria-hidden>
        <WorkoutProfile plan={plan} ftpW={plan.ftpW} height={44} />
      </View>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: SPACE.xs },
  selected: { borderColor: palette.primary, backgroundColor: tint(palette.primary, 0.08) },
}));
