import type { LocalDate } from '@cycling/core/time/localDate';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Button, type ButtonProps } from '../../ui/Button';
import { SleepSheet } from './SleepSheet';

export function MorningReadingButton({ fill }: Pick<ButtonProps, 'fill'>): ReactNode {
  const { navigate } = useNavigation();
  return (
    <Button
      variant="secondary"
      size="small"
      fill={fill}
      label="Morning reading"
      onPress={() => navigate('MorningReading')}
    />
  );
}

export function EnterSleepButton({
  wakeDate,
  label = 'Enter sleep',
  fill,
}: Partial<Pick<ButtonProps, 'label' | 'fill'>> & { readonly wakeDate: LocalDate }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        size="small"
        fill={fill}
        label={label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SleepSheet wakeDate={wakeDate} onClose={() => setIsOpen(false)} />}
    </>
  );
}
