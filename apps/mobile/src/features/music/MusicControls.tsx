import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Music from 'lucide-react-native/icons/music';
import { type ReactNode, use, useEffect } from 'react';
import { AppState } from 'react-native';
import { useSession } from '../../context/runtimeContext';
import { useObservable } from '../../context/useObservable';
import { ScreenFocusContext } from '../../context/useRiderQuery';
import { Icon, type IconSource } from '../../ui/Icon';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADIUS, SPACE, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { MusicPlayer } from '../../use-cases/music/musicPlayer';

const POLL_INTERVAL_MS = 10_000;
const CONTROL_SIZE = 64;

/** Polls only while the screen is visible: a ride keeps the app running with the phone locked. */
function usePlaybackPolling({ refreshPlayback }: MusicPlayer): void {
  const isFocused = use(ScreenFocusContext);
  useEffect(() => {
    if (!isFocused) return;
    const refreshIfActive = (): void => {
      if (AppState.currentState === 'active') void refreshPlayback();
    };
    refreshIfActive();
    const intervalId = setInterval(refreshIfActive, POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshIfActive);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [isFocused, refreshPlayback]);
}

interface MusicButtonProps {
  readonly icon: IconSource;
  readonly label: string;
  readonly onPress: () => void;
}

function MusicButton({ icon, label, onPress }: MusicButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={{ width: CONTROL_SIZE, height: CONTROL_SIZE, alignItems: 'center' }}
    >
      <Icon icon={icon} size={28} />
    </Touchable>
  );
}

function PlayerBar({ player }: { readonly player: MusicPlayer }): ReactNode {
  const { panel } = useColors();
  const { isConnected, playback, error } = useObservable(player);
  usePlaybackPolling(player);
  if (!isConnected && !error) return null;
  const isPlaying = playback?.isPlaying ?? false;
  return (
    <Row
      role="group"
      aria-label="Music"
      gap="none"
      style={{
        minHeight: CONTROL_SIZE,
        paddingLeft: SPACE.md,
        borderRadius: RADIUS,
        backgroundColor: panel,
      }}
    >
      <Icon icon={Music} color="muted" />
      <Stack gap="none" fill style={{ paddingLeft: SPACE.md }}>
        <Text variant="strong" numberOfLines={1}>
          {playback?.title ?? 'Spotify'}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={playback && !error ? 1 : 2}>
          {error?.userMessage ?? (playback ? playback.artist : 'Nothing is playing.')}
        </Text>
      </Stack>
      {isConnected && (
        <>
          <MusicButton
            icon={isPlaying ? Pause : Play}
            label={isPlaying ? 'Pause music' : 'Play music'}
            onPress={() => player.sendCommand(isPlaying ? 'pause' : 'play')}
          />
          <MusicButton
            icon={SkipForward}
            label="Next track"
            onPress={() => player.sendCommand('next')}
          />
        </>
      )}
    </Row>
  );
}

/** A bar of 64 pt for Live Ride. It renders nothing unless Spotify is connected. */
export function MusicControls(): ReactNode {
  const { music } = useSession();
  return music && <PlayerBar player={music} />;
}
