import {
  findLeastRecentSite,
  INJECTION_SITES,
  type InjectionSite,
} from '@cycling/core/medication/injectionSites';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '../../context/useRider';
import type { SiteUse } from '../../storage/medication/doseRepository';
import { formatRelativeDate } from '../../ui/format/dates';
import { FieldFrame } from '../../ui/forms/Field';
import { Grid } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADIUS, SPACE, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { SITE_NAMES } from './labels';

interface SitePickerProps {
  readonly siteUses: readonly SiteUse[];
  readonly value: InjectionSite | null;
  readonly onChange: (site: InjectionSite) => void;
}

export function SitePicker({ siteUses, value, onChange }: SitePickerProps): ReactNode {
  const colors = useColors();
  const today = useToday();
  return (
    <FieldFrame
      label="Injection site"
      hint={`Least recently used: ${SITE_NAMES[findLeastRecentSite(siteUses)].toLowerCase()}.`}
    >
      <View role="radiogroup" aria-label="Injection site">
        <Grid columnCount={2} gap="xs">
          {INJECTION_SITES.map((site) => {
            const isSelected = site === value;
            const lastUse = siteUses.find((siteUse) => siteUse.site === site);
            return (
              <Touchable
                key={site}
                role="radio"
                aria-checked={isSelected}
                onPress={() => onChange(site)}
                style={{
                  paddingHorizontal: SPACE.md,
                  paddingVertical: SPACE.xs,
                  borderRadius: RADIUS,
                  backgroundColor: isSelected ? colors.text : colors.panel,
                }}
              >
                <Text variant="strong" color={isSelected ? 'background' : 'text'}>
                  {SITE_NAMES[site]}
                </Text>
                <Text variant="caption" color={isSelected ? 'background' : 'muted'}>
                  {lastUse ? formatRelativeDate(lastUse.localDate, today) : 'Not used yet'}
                </Text>
              </Touchable>
            );
          })}
        </Grid>
      </View>
    </FieldFrame>
  );
}
