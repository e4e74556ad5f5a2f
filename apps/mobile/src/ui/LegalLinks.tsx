import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The publisher's terms and privacy policy. A link whose setting is empty is omitted. */
export function LegalLinks(): ReactNode {
  const links = [
    { label: 'Terms of use', url: process.env.EXPO_PUBLIC_TERMS_URL ?? '' },
    { label: 'Privacy policy', url: process.env.EXPO_PUBLIC_PRIVACY_URL ?? '' },
  ].filter(({ url }) => url !== '');
  if (links.length === 0) return null;
  return (
    <Row wrap gap="xl" justify="center">
      {links.map(({ label, url }) => (
        <Touchable
          key={label}
          accessibilityHint="Opens in the browser"
          onPress={() => void Linking.openURL(url)}
        >
          <Text variant="caption" color="muted" style={{ textDecorationLine: 'underline' }}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}
