import type { ReactNode } from 'react';
import { useRiderQuery } from '../../context/useRiderQuery';
import { ReportActions, ReportView } from '../../features/report/ReportView';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { loadReport } from '../../use-cases/medication/report';

export function ReportScreen(): ReactNode {
  const query = useRiderQuery(loadReport, []);
  return (
    <Screen
      title="Treatment report"
      footer={!!query.data?.steps.length && <ReportActions report={query.data} />}
    >
      <QueryView query={query} skeletonHeight={400}>
        {(report) => <ReportView report={report} />}
      </QueryView>
    </Screen>
  );
}
