import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import type { IconBadgeProps } from '@/components/ui/IconBadge';
import { RADII, SPACING } from '@/constants/layout';
import { describeElapsedMinutes, formatElapsedTime } from '@/lib/timer/activityTimer';
import type { ActivityTimer } from '@/lib/timer/schema';

import { useElapsedMs } from './useElapsedMs';

type Props = { timer: ActivityTimer; badge: IconBadgeProps };

/** Longer values, from "1:00:00", need smaller digits to fit the dial. */
const MAX_LARGE_NUMERAL_LENGTH = 5;

/**
 * The accessible name changes once a minute, so a focused screen reader does not speak each second.
 */
export function TimerDial({ timer, badge: { icon, tone = 'primary' } }: Props): ReactNode {
  const { colors, isLargeText } = useDisplay();
  const elapsedMs = useElapsedMs(timer);
  const elapsedTime = formatElapsedTime(elapsedMs);
  const isPaused = timer.runningSince === null;
  const caption = isPaused ? 'Paused' : `About ${timer.estimatedMinutes} min`;

  return (
    <View style={!isLargeText && [styles.halo, { backgroundColor: colors.surfaceVariant }]}>
      <View
        accessible
        role="timer"
        aria-label={`${describeElapsedMinutes(elapsedMs)}. ${caption}`}
        style={[
          styles.face,
          !isLargeText && styles.roundFace,
          isPaused && styles.pausedFace,
          { backgroundColor: colors[`${tone}Container`], borderColor: colors[tone] },
        ]}
      >
        {!isLargeText && <AppIcon name={icon} size={28} color={tone} />}
        <AppText
          variant={elapsedTime.length > MAX_LARGE_NUMERAL_LENGTH ? 'display' : 'numeral'}
          style={styles.digits}
        >
          {elapsedTime}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCentered>
          {caption}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { alignSelf: 'center', padding: SPACING.lg, borderRadius: RADII.round },
  face: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADII.card,
  },
  roundFace: { width: 180, minHeight: 180, borderRadius: RADII.round },
  pausedFace: { borderStyle: 'dashed' },
  digits: { marginVertical: -SPACING.xs, fontVariant: ['tabular-nums'] },
});
