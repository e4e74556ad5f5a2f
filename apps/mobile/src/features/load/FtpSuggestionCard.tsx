import type { ReactNode } from 'react';
import { useCurrentThresholds } from '../../context/useRider';
import { useRiderMutation } from '../../context/useRiderMutation';
import { useRiderQuery } from '../../context/useRiderQuery';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Explained } from '../../ui/Explained';
import { formatDate } from '../../ui/format/dates';
import { formatDurationWords, formatNumber } from '../../ui/format/numbers';
import { TERMS } from '../../ui/glossary';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useShowToast } from '../../ui/Toast';
import {
  acceptFtpSuggestion,
  dismissFtpSuggestion,
  loadFtpSuggestion,
} from '../../use-cases/load/ftpSuggestion';

/** With `rideId`, it appears only if that ride is the evidence. */
export function FtpSuggestionCard({ rideId }: { readonly rideId?: string }): ReactNode {
  const showToast = useShowToast();
  const currentFtpW = useCurrentThresholds().ftpW;
  const { data: suggestion } = useRiderQuery(loadFtpSuggestion, []);
  const acceptance = useRiderMutation(acceptFtpSuggestion, () =>
    showToast({ message: 'Your new FTP applies from today.' }),
  );
  const dismissal = useRiderMutation(dismissFtpSuggestion);
  if (!suggestion || (rideId && rideId !== suggestion.rideId)) return null;
  const { ftpW, powerW, durationSec, localDate } = suggestion;
  return (
    <Card>
      <Explained term={TERMS.ftp}>
        <Text variant="heading">
          {currentFtpW ? 'Your FTP may have risen' : 'A first FTP for you'}
        </Text>
      </Explained>
      <Text variant="caption">
        {`On ${formatDate(localDate, 'dayMonth')} you held ${formatNumber(powerW)} W for ${formatDurationWords(durationSec)}. That points to an FTP of at least ${ftpW} W${currentFtpW ? `, up from ${currentFtpW} W` : ''}.`}
      </Text>
      <Row gap="sm">
        <Button
          fill
          size="small"
          label={`Use ${ftpW} W`}
          isBusy={acceptance.isPending}
          onPress={() => acceptance.run(ftpW)}
        />
        <Button
          fill
          size="small"
          variant="secondary"
          label="Not now"
          onPress={() => dismissal.run(ftpW)}
        />
      </Row>
    </Card>
  );
}
