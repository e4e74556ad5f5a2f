import type { UseQueryResult } from '@tanstack/react-query';
import { useRiderQuery } from '../../../context/useRiderQuery';
import {
  type HealthConnection,
  loadHealthConnection,
} from '../../../use-cases/health/healthConnection';

/** The rider can withdraw access in the health store at any time. */
const REFETCH_INTERVAL_MS = 10_000;

export function useHealthConnection(): UseQueryResult<HealthConnection> {
  return useRiderQuery(loadHealthConnection, [], { refetchIntervalMs: REFETCH_INTERVAL_MS });
}
