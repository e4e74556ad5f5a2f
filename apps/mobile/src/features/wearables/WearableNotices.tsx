import Headphones from 'lucide-react-native/icons/headphones';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { useSession } from '../../context/runtimeContext';
import { useObservable } from '../../context/useObservable';
import { Banner } from '../../ui/Banner';
import { formatDurationWords } from '../../ui/format/numbers';
import type { WatchSync } from '../../use-cases/watch/watchSync';

function WatchNotice({ watch }: { readonly watch: WatchSync }): ReactNode {
  const isLost = useObservable(watch.isLost);
  const missingSec = useObservable(watch.missingSec);
  if (isLost)
    return (
      <Banner
        tone="warning"
        icon={Watch}
        message="No signal from your watch. It will fill the gap."
      />
    );
  if (missingSec === 0) return null;
  return (
    <Banner
      icon={Watch}
      message={`Your watch recorded ${formatDurationWords(missingSec)} more. It is added when you save the ride.`}
    />
  );
}

export function WearableNotices(): ReactNode {
  const { watch, earbuds } = useSession();
  const hasEarbudFailure = useObservable(earbuds.hasFailed);
  return (
    <>
      {watch && <WatchNotice watch={watch} />}
      {hasEarbudFailure && (
        <Banner
          tone="warning"
          icon={Headphones}
          message="No heart rate from your earbuds. End any workout in another app."
          action={{ label: 'Try again', onPress: earbuds.restartSession }}
        />
      )}
    </>
  );
}
