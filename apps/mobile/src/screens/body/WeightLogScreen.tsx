import type { ReactNode } from 'react';
import { AddWeightButton } from '../../features/weight/AddWeight';
import { WeightFileActions } from '../../features/weight/WeightFileActions';
import { WeightLog } from '../../features/weight/WeightLog';
import { Screen } from '../../ui/Screen';

export function WeightLogScreen(): ReactNode {
  return (
    <Screen title="Weight log" footer={<AddWeightButton />}>
      <WeightFileActions />
      <WeightLog />
    </Screen>
  );
}
