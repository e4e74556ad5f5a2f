import FileText from 'lucide-react-native/icons/file-text';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useSession } from '../../context/runtimeContext';
import { useUnits } from '../../context/useRider';
import { useRiderMutation } from '../../context/useRiderMutation';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { printReport, type Report, shareReportPdf } from '../../use-cases/medication/report';
import { createReportContent, REPORT_COLUMNS, REPORT_NOTE } from './reportContent';
import { renderReportHtml } from './reportHtml';

export function ReportActions({ report }: { readonly report: Report }): ReactNode {
  const { weight } = useUnits();
  const canSharePdf = useSession().services.printer.renderPdf !== null;
  const printing = useRiderMutation(printReport);
  const sharing = useRiderMutation(shareReportPdf);
  return (
    <Row>
      <Button
        fill
        variant={canSharePdf ? 'secondary' : 'primary'}
        icon={Printer}
        label={canSharePdf ? 'Print' : 'Print or save as PDF'}
        isBusy={printing.isPending}
        onPress={() => printing.run(renderReportHtml(report, weight))}
      />
      {canSharePdf && (
        <Button
          fill
          icon={Share}
          label="Share PDF"
          isBusy={sharing.isPending}
          onPress={() => sharing.run(renderReportHtml(report, weight))}
        />
      )}
    </Row>
  );
}

export function ReportView({ report }: { readonly report: Report }): ReactNode {
  const { weight } = useUnits();
  if (report.steps.length === 0)
    return (
      <EmptyState
        icon={FileText}
        title="Nothing to report yet"
        message="The report fills in once your first dose step has begun."
      />
    );
  const { summary, rows } = createReportContent(report, weight);
  return (
    <>
      <Text>{summary}</Text>
      {rows
        .map(({ step, cells }, rowIndex) => (
          <Section key={rowIndex} title={step.figure} gap="none">
            <Text variant="caption" color="muted">
              {step.detail}
            </Text>
            {cells.map(({ figure, detail }, columnIndex) => (
              <ListRow
                key={columnIndex}
                title={REPORT_COLUMNS[columnIndex]!}
                subtitle={detail}
                value={figure}
              />
            ))}
          </Section>
        ))
        .reverse()}
      <Text variant="caption" color="muted">
        {REPORT_NOTE}
      </Text>
    </>
  );
}
