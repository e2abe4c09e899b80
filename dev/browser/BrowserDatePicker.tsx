import { DatePickerSheet } from '@/components/form/DatePickerSheet';
import { useDisplay } from '@/components/theme/DisplayProvider';
import { RADII, SPACING } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import type { DatePickerProps } from '@/lib/services';
import { useRef, type ReactNode } from 'react';

export function BrowserDatePicker({
  title,
  initialDate,
  minimumDate,
  maximumDate,
  onSelect,
  onCancel,
}: DatePickerProps): ReactNode {
  const { colors } = useDisplay();
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmDate(): void {
    if (inputRef.current?.reportValidity()) {
      onSelect(inputRef.current.value);
    }
  }

  return (
    <DatePickerSheet title={title} onConfirm={confirmDate} onCancel={onCancel}>
      <input
        ref={inputRef}
        type="date"
        aria-label="Date"
        required
        defaultValue={initialDate}
        min={minimumDate}
        max={maximumDate}
        style={{
          ...TEXT_VARIANTS.bodyBold,
          fontSize: '1.25rem',
          padding: SPACING.lg,
          border: `1px solid ${colors.controlOutline}`,
          borderRadius: RADII.field,
          color: colors.textPrimary,
          background: colors.surface,
        }}
      />
    </DatePickerSheet>
  );
}
