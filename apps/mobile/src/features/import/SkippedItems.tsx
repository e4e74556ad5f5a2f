import { groupBy } from '@cycling/core/collections';
import type { ReactNode } from 'react';
import { ExpandableList } from '../../ui/ExpandableList';
import { formatNumber } from '../../ui/format/numbers';
import { Divider, Row, Stack } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import type { SkippedItem } from '../../use-cases/import/importRides';

const NAMES_PER_CAUSE = 3;
const CAUSE_COUNT = 20;

/** Rare causes come first: one damaged ride matters more than a thousand runs. */
export function SkippedItems({ items }: { readonly items: readonly SkippedItem[] }): ReactNode {
  const groups = [...groupBy(items, ({ cause }) => cause)].sort(
    ([, first], [, second]) => first.length - second.length,
  );
  return (
    <Section title="Skipped files">
      <ExpandableList initialCount={CAUSE_COUNT}>
        {groups.map(([cause, causeItems]) => (
          <Stack key={cause}>
            <Stack gap="xs">
              <Row align="flex-start" justify="space-between">
                <Text variant="strong">{cause}</Text>
                <Text variant="numeralSmall" style={{ flexShrink: 0 }}>
                  {formatNumber(causeItems.length)}
                </Text>
              </Row>
              <ExpandableList initialCount={NAMES_PER_CAUSE}>
                {causeItems.map(({ name }, index) => (
                  <Text key={index} variant="caption" color="muted" numberOfLines={2}>
                    {name}
                  </Text>
                ))}
              </ExpandableList>
            </Stack>
            <Divider />
          </Stack>
        ))}
      </ExpandableList>
    </Section>
  );
}
