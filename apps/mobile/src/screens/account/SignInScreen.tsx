import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SignInForm } from '../../features/account/SignInForm';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/layout';
import { CONTENT_STYLE, useHeaderInsets } from '../../ui/ScreenFrame';
import { StageProfile } from '../../ui/StageProfile';
import { Text } from '../../ui/Text';
import { SPACE, useColors } from '../../ui/theme';

const COLUMN_STYLE = { ...CONTENT_STYLE, maxWidth: 480, paddingHorizontal: SPACE.xl };

export function SignInScreen(): ReactNode {
  const colors = useColors();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
        <View
          style={[
            useHeaderInsets(),
            {
              flexGrow: 1,
              maxHeight: 460,
              justifyContent: 'flex-end',
              backgroundColor: colors.masthead,
            },
          ]}
        >
          <Stack gap="sm" style={[COLUMN_STYLE, { paddingTop: SPACE.xxl }]}>
            <Text
              role="heading"
              variant="display"
              color="mastheadTitle"
              style={{ fontSize: 68, lineHeight: 68 }}
            >
              {'Cycling\nTraining\nTracker'}
            </Text>
            <Text variant="strong" style={{ maxWidth: 280 }}>
              Rides, recovery, strength and weight, and how they affect each other.
            </Text>
          </Stack>
          <StageProfile height={84} color="background" />
        </View>
        <Stack
          gap="xl"
          style={[COLUMN_STYLE, { paddingTop: SPACE.xl, paddingBottom: 2 * SPACE.xl }]}
        >
          <SignInForm />
          <Row gap="sm">
            <Icon icon={ShieldCheck} color="muted" size={20} />
            <Text variant="caption" color="muted">
              Your training and health records stay on this device, and work offline.
            </Text>
          </Row>
        </Stack>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
