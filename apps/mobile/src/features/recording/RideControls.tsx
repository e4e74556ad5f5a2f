import { isShortRide } from '@cycling/core/recording/shortRide';
import { useMutation } from '@tanstack/react-query';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';
import { useSession } from '../../context/runtimeContext';
import { useRecorderState } from '../../context/useRecorderState';
import { useUnits } from '../../context/useRider';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { formatDurationWords } from '../../ui/format/numbers';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { DoubleTapGuard } from './DoubleTapGuard';
import { HoldButton } from './HoldButton';

type EndMethod = 'finishRide' | 'discardRide';

function ShortRideSheet({
  onChoose,
  onClose,
}: {
  readonly onChoose: (method: EndMethod) => void;
  readonly onClose: () => void;
}): ReactNode {
  const { distance } = useUnits();
  const { movingSec, distanceM } = useRecorderState(({ progress }) => progress);
  const distanceText = distanceM === null ? '' : ` and covered ${distance.format(distanceM, 2)}`;
  const footer = (
    <>
      <Button variant="danger" label="Discard" onPress={() => onChoose('discardRide')} />
      <Button label="Keep" isDisabled={movingSec === 0} onPress={() => onChoose('finishRide')} />
    </>
  );
  return (
    <Sheet title="Keep this short ride?" footer={footer} onClose={onClose}>
      <Text>
        {movingSec === 0
          ? 'Nothing has been recorded yet.'
          : `It lasted ${formatDurationWords(movingSec)}${distanceText}.`}
      </Text>
    </Sheet>
  );
}

export function RideControls(): ReactNode {
  const { recorder, watch } = useSession();
  const status = useRecorderState((state) => state.status);
  const [isAsking, setIsAsking] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const ending = useMutation({ mutationFn: async (method: EndMethod) => recorder[method]() });
  const isDisabled = status === 'finishing';
  const isInterrupted = status === 'interrupted';

  function endRide(method: EndMethod): void {
    setIsAsking(false);
    ending.mutate(method);
  }

  function requestFinish(): void {
    recorder.pauseRide();
    const { ride, progress } = recorder.getState();
    // The watch may hold the rest of the ride.
    const isPartial =
      progress.movingSec > 0 &&
      watch &&
      (watch.isLost.getSnapshot() || watch.missingSec.getSnapshot() > 0);
    if (ride && !isPartial && isShortRide(ride.type, progress)) setIsAsking(true);
    else endRide('finishRide');
  }

  const mainAction =
    status === 'recording' || status === 'autoPaused'
      ? { label: 'Pause', icon: Pause, onPress: recorder.pauseRide }
      : { label: isInterrupted ? 'Continue' : 'Resume', icon: Play, onPress: recorder.resumeRide };
  return (
    <>
      {ending.isError && (
        <Banner
          tone="danger"
          message="The ride could not be saved, but it is still here. Check that the device has free space, then try again."
        />
      )}
      <Row gap="xs" align="stretch">
        {!isInterrupted && (
          <Button
            fill
            size="large"
            variant="secondary"
            label="Lap"
            isDisabled={isDisabled}
            onPress={recorder.startLap}
          />
        )}
        <DoubleTapGuard actionName={mainAction.label} style={{ flex: isInterrupted ? 1.3 : 2 }}>
          <Button size="large" isDisabled={isDisabled} {...mainAction} />
        </DoubleTapGuard>
        {isInterrupted ? (
          <Button fill size="large" variant="secondary" label="Save ride" onPress={requestFinish} />
        ) : (
          <HoldButton
            label="Hold to finish"
            isDisabled={isDisabled}
            onHold={requestFinish}
            onPressWithoutPointer={() => setIsConfirming(true)}
          />
        )}
      </Row>
      {isConfirming && (
        <ConfirmDialog
          title="Finish the ride?"
          message="Recording ends, and the ride goes to your history."
          confirmLabel="Finish"
          onConfirm={requestFinish}
          onClose={() => setIsConfirming(false)}
        />
      )}
      {isAsking && <ShortRideSheet onChoose={endRide} onClose={() => setIsAsking(false)} />}
    </>
  );
}
