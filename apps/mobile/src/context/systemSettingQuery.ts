/** Options of `useRiderQuery` for state that changes outside the app, such as a permission. */
export const SYSTEM_SETTING_QUERY_OPTIONS = { refetchIntervalMs: 3000 };
