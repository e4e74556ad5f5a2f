import {
  apiKeyRequestSchema,
  type Connection,
  type Platform,
  PLATFORM_NAMES,
} from '@cycling/api/connections';
import { type ReactNode, useState } from 'react';
import { useSession } from '../../context/runtimeContext';
import { useRiderMutation } from '../../context/useRiderMutation';
import { Button } from '../../ui/Button';
import { FormSheet } from '../../ui/forms/Form';
import { TextField } from '../../ui/forms/TextField';
import { useZodForm } from '../../ui/forms/useZodForm';
import { connectWithApiKey, connectWithOAuth } from '../../use-cases/uploads/connections';

function ApiKeySheet({
  platform,
  onClose,
}: {
  readonly platform: Platform;
  readonly onClose: () => void;
}): ReactNode {
  const session = useSession();
  const form = useZodForm({
    schema: apiKeyRequestSchema,
    defaultValues: { apiKey: '' },
    onSubmit: ({ apiKey }) => connectWithApiKey(session, platform, apiKey).then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title={`Connect ${PLATFORM_NAMES[platform]}`}
      submitLabel="Connect"
      onClose={onClose}
    >
      <TextField
        form={form}
        name="apiKey"
        label="API key"
        hint={`On ${PLATFORM_NAMES[platform]}, open Settings and copy the key under Developer Settings. It is stored encrypted and used only to upload your rides.`}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

export function ConnectButton({ connection }: { readonly connection: Connection }): ReactNode {
  const { platform, authMethod, status } = connection;
  const authorization = useRiderMutation(connectWithOAuth);
  const [isEnteringKey, setIsEnteringKey] = useState(false);
  const label = status === 'revoked' ? 'Reconnect' : 'Connect';
  return (
    <>
      <Button
        variant="secondary"
        size="small"
        label={label}
        accessibleLabel={`${label} ${PLATFORM_NAMES[platform]}`}
        isBusy={authorization.isPending}
        onPress={() =>
          authMethod === 'oauth' ? authorization.run(platform) : setIsEnteringKey(true)
        }
      />
      {isEnteringKey && <ApiKeySheet platform={platform} onClose={() => setIsEnteringKey(false)} />}
    </>
  );
}
