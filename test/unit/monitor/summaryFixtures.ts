import { getTrailingRange } from '@/lib/dates/dateRange';
import { buildMonitorPeriod } from '@/lib/monitor/period';
import { buildAppointmentSummary } from '@/lib/monitor/summary';

import { buildBaseline, TODAY } from '../../builders';

export function createSummary({
  dayCount = 7,
  monitorEntries = [],
  treatmentDates = [],
  questions = [],
  baseline = buildBaseline(),
}) {
  const period = buildMonitorPeriod(getTrailingRange(TODAY, dayCount), {
    monitorEntries,
    treatmentDates,
  });
  return buildAppointmentSummary({ period, baseline, questions, today: TODAY });
}
