import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createLazyComponent } from '../createLazyComponent';
import { RADIUS, useColors } from '../theme';
import type { RouteMapProps } from './routeMapProps';

const TileMap = createLazyComponent(() => import('./TileMap'));

/** Without `height`, the map fills its parent. */
export function RouteMap({
  height,
  ...props
}: RouteMapProps & { readonly height?: number }): ReactNode {
  return (
    <View
      role="group"
      aria-label="Route map"
      style={{
        height,
        flex: height === undefined ? 1 : undefined,
        overflow: 'hidden',
        borderRadius: RADIUS,
        backgroundColor: useColors().panel,
      }}
    >
      <TileMap {...props} />
    </View>
  );
}
