import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Divider, Row, Stack } from './layout';
import { CONTENT_STYLE, ScreenFrame, type ScreenFrameProps, useHeaderInsets } from './ScreenFrame';
import { StageProfile } from './StageProfile';
import { Text } from './Text';
import { MIN_TARGET_SIZE, SPACE, useColors } from './theme';
import { useIsShortLayout, useIsTabRail } from './windowLayout';

interface ScreenProps extends ScreenFrameProps {
  readonly title: string;
  /** Icon buttons at the end of the header. */
  readonly actions?: ReactNode;
}

/** A pushed screen, with a back button. */
export function Screen({ title, actions, ...frameProps }: ScreenProps): ReactNode {
  const navigation = useNavigation();
  const minHeight = useIsShortLayout() ? MIN_TARGET_SIZE : 56;
  const header = (
    <View style={useHeaderInsets()}>
      <Row gap="xs" style={[CONTENT_STYLE, { minHeight, paddingHorizontal: SPACE.xs }]}>
        <IconButton icon={ArrowLeft} label="Back" onPress={navigation.goBack} />
        <Text role="heading" variant="title" numberOfLines={2} style={{ flex: 1 }}>
          {title}
        </Text>
        {actions}
      </Row>
      <Divider />
    </View>
  );
  return <ScreenFrame header={header} {...frameProps} />;
}

interface MastheadProps extends Pick<ScreenProps, 'title' | 'actions'> {
  readonly subtitle?: string;
}

export function Masthead({ title, subtitle, actions }: MastheadProps): ReactNode {
  const style = [useHeaderInsets(), { backgroundColor: useColors().masthead }];
  const isShort = useIsShortLayout();
  return (
    <View style={style}>
      <Row
        gap="none"
        align={isShort ? 'center' : 'flex-start'}
        style={[
          CONTENT_STYLE,
          { paddingRight: SPACE.xs },
          !isShort && { paddingTop: SPACE.md, marginBottom: -SPACE.sm },
        ]}
      >
        <Stack
          gap="none"
          fill
          style={
            isShort && {
              flexDirection: 'row',
              alignItems: 'baseline',
              gap: SPACE.md,
              paddingVertical: 7,
            }
          }
        >
          <Text
            role="heading"
            variant={isShort ? 'title' : 'display'}
            color="mastheadTitle"
            numberOfLines={1}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="label" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </Stack>
        {actions}
      </Row>
      {!isShort && <StageProfile height={26} color="background" />}
    </View>
  );
}

/** The first screen of a tab, under the yellow masthead. */
export function TabScreen({
  title,
  subtitle,
  actions,
  ...frameProps
}: ScreenProps & MastheadProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isRail = useIsTabRail();
  // The tab bar already pads the inset of its own edge.
  return (
    <SafeAreaInsetsContext value={isRail ? { ...insets, left: 0 } : insets}>
      <ScreenFrame
        hasBottomBar={!isRail}
        header={<Masthead title={title} subtitle={subtitle} actions={actions} />}
        {...frameProps}
      />
    </SafeAreaInsetsContext>
  );
}
