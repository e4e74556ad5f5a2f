import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { PAID_FEATURES, type PaidFeature } from '../../use-cases/subscription/paidFeatures';

export function PaidFeatureList({
  excludedFeature,
}: {
  readonly excludedFeature?: PaidFeature;
}): ReactNode {
  return (
    <Stack gap="sm">
      {Object.entries(PAID_FEATURES).map(
        ([feature, { name }]) =>
          feature !== excludedFeature && (
            <Row key={feature} gap="sm">
              <Icon icon={Check} color="positive" size={18} />
              <Text>{name}</Text>
            </Row>
          ),
      )}
      <Text variant="caption" color="muted">
        Everything is recorded on the free plan too, so Pro starts with your whole history.
      </Text>
    </Stack>
  );
}
