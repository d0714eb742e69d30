import { useRpc } from './core/queries';

export const useFigures = () => useRpc('staff_figures');

/** `month` is `YYYY-MM`. */
export const useMonthSummary = (month) => useRpc('month_summary', { p_month: `${month}-01` });

/** When the month of `day` was last exported, if it was. */
export const useExportedAt = (day) =>
  useRpc('exported_months', {}, { staleTime: 0 }).data?.[day?.slice(0, 7)];
