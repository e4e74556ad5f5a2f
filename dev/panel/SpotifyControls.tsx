import { useObservable } from '@cycling/mobile/src/context/useObservable';
import { Choice, type ChoiceOption } from '@cycling/mobile/src/ui/Choice';
import { Section } from '@cycling/mobile/src/ui/Section';
import type { FakeSpotify, SpotifyCondition } from '@cycling/test/fakes/spotify';
import type { ReactNode } from 'react';

const CONDITION_OPTIONS: ChoiceOption<SpotifyCondition>[] = [
  { value: 'normal', label: 'Playing' },
  { value: 'noDevice', label: 'No device' },
  { value: 'noPremium', label: 'Free plan' },
  { value: 'rateLimited', label: 'Busy' },
];

export function SpotifyControls({ spotify }: { readonly spotify: FakeSpotify }): ReactNode {
  const { condition } = useObservable(spotify.state);
  return (
    <Section title="Music stand-in">
      <Choice
        label="Spotify condition"
        options={CONDITION_OPTIONS}
        value={condition}
        onChange={spotify.setCondition}
      />
    </Section>
  );
}
