import { type ReactNode, useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { Sheet } from '../../../ui/Sheet';
import { useAppFonts } from '../../../ui/useAppFonts';
import { HealthPrivacyText } from './HealthPrivacyText';

/** The link into which modules/health-rationale turns Health Connect's rationale intent. */
const PRIVACY_URL_SUFFIX = '/health-privacy';

/** It renders outside the navigator, because Health Connect can ask for it before anyone signs in. */
export function HealthRationaleSheet(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    const handleUrl = (url: string | null): void => setIsOpen(!!url?.endsWith(PRIVACY_URL_SUFFIX));
    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);
  if (!useAppFonts() || !isOpen) return null;
  return (
    <Sheet title="Your health data" onClose={() => setIsOpen(false)}>
      <HealthPrivacyText />
    </Sheet>
  );
}
