export const SCREEN_EVENT_NAMES = [
  'screen_today',
  'screen_check_in',
  'screen_plan',
  'screen_timer',
  'screen_reflection',
  'screen_library',
  'screen_activity_detail',
  'screen_activity_editor',
  'screen_monitor',
  'screen_baseline',
  'screen_monitor_entry',
  'screen_compare',
  'screen_summary',
  'screen_history',
  'screen_history_detail',
  'screen_settings',
  'screen_plan_preferences',
  'screen_privacy',
] as const;

/** No name may reveal an answer, an outcome, an activity or a Monitor item. */
export const ACTION_EVENT_NAMES = [
  'save_plan_preferences',
  'save_check_in',
  'close_timer',
  'save_reflection',
  'filter_library',
  'add_to_today',
  'save_activity',
  'save_baseline',
  'save_monitor_entry',
  'change_date_range',
  'share_summary',
  'print_summary',
  'filter_history',
  'delete_record',
  'change_appearance',
  'export_backup',
  'import_backup',
] as const;

export type ScreenEventName = (typeof SCREEN_EVENT_NAMES)[number];
export type AnalyticsEventName = ScreenEventName | (typeof ACTION_EVENT_NAMES)[number];
