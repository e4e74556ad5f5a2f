import { type ReactNode, useState } from 'react';
import { GymHome } from '../features/strength/GymHome';
import { StartStrengthButton } from '../features/strength/StartStrengthButton';
import { Choice, type ChoiceOption } from '../ui/Choice';
import { TabScreen } from '../ui/Screen';
import { BikeWorkouts } from './workouts/BikeWorkouts';

type Discipline = 'bike' | 'gym';

const DISCIPLINE_OPTIONS: ChoiceOption<Discipline>[] = [
  { value: 'bike', label: 'Bike' },
  { value: 'gym', label: 'Gym' },
];

export function WorkoutsScreen(): ReactNode {
  const [discipline, setDiscipline] = useState<Discipline>('bike');
  return (
    <TabScreen title="Workouts" footer={discipline === 'gym' && <StartStrengthButton />}>
      <Choice
        label="Kind of workout"
        options={DISCIPLINE_OPTIONS}
        value={discipline}
        onChange={setDiscipline}
      />
      {discipline === 'bike' && <BikeWorkouts />}
      {discipline === 'gym' && <GymHome />}
    </TabScreen>
  );
}
