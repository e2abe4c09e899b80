import { HISTORY_SCENARIOS } from './historyScenarios';
import { LIBRARY_SCENARIOS } from './libraryScenarios';
import { MONITOR_SCENARIOS } from './monitorScenarios';
import { PLAN_SCENARIOS } from './planScenarios';
import { SETTINGS_SCENARIOS } from './settingsScenarios';

export const ALL_SCENARIOS = [
  ...PLAN_SCENARIOS,
  ...MONITOR_SCENARIOS,
  ...LIBRARY_SCENARIOS,
  ...HISTORY_SCENARIOS,
  ...SETTINGS_SCENARIOS,
];
