import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './Button';
import { Divider, Row, Stack } from './layout';
import { CONTENT_STYLE, ScreenFrame, type ScreenFrameProps, useHeaderInsets } from './ScreenFrame';
import { StageProfile } from './StageProfile';
import { Text } from './Text';
import { SPACE, useColors } from './theme';

interface ScreenProps extends ScreenFrameProps {
  readonly title: string;
  /** Icon buttons at the end of the header. */
  readonly actions?: ReactNode;
}

/** A pushed screen, with a back button. */
export function Screen({ title, actions, ...frameProps }: ScreenProps): ReactNode {
  const navigation = useNavigation();
  const header = (
    <View style={useHeaderInsets()}>
      <Row gap="xs" style={[CONTENT_STYLE, { minHeight: 56, paddingHorizontal: SPACE.xs }]}>
        <IconButton icon={ArrowLeft} label="Back" onPress={navigation.goBack} />
        <Text role="heading" variant="title" numberOfLines={1} style={{ flex: 1 }}>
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
  const colors = useColors();
  return (
    <View style={[useHeaderInsets(), { backgroundColor: colors.masthead }]}>
      <Row
        gap="none"
        align="flex-start"
        style={[
          CONTENT_STYLE,
          { paddingTop: SPACE.md, paddingRight: SPACE.xs, marginBottom: -SPACE.sm },
        ]}
      >
        <Stack gap="none" fill>
          <Text role="heading" variant="display" color="mastheadTitle" numberOfLines={1}>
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
      <StageProfile height={26} color="background" />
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
  return (
    <ScreenFrame
      hasTabBar
      header={<Masthead title={title} subtitle={subtitle} actions={actions} />}
      {...frameProps}
    />
  );
}
