import { useObservable } from '@cycling/mobile/src/context/useObservable';
import { Banner } from '@cycling/mobile/src/ui/Banner';
import type { Runtime } from '@cycling/mobile/src/use-cases/runtime';
import type { ReactNode } from 'react';

export function SignInHint({ runtime }: { readonly runtime: Runtime }): ReactNode {
  if (useObservable(runtime.state).status !== 'signedOut') return null;
  return (
    <Banner message="Sign in with any address. No e-mail is sent: the code appears in the terminal that runs npm run dev." />
  );
}
