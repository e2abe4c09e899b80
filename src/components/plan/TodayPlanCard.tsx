import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Landscape } from '@/components/artwork/Landscape';
import { EnergyBattery } from '@/components/checkIn/EnergyBattery';
import { ActionButton } from '@/components/ui/ActionButton';
import { CardListRow } from '@/components/ui/CardListRow';
import { ContentRow } from '@/components/ui/ContentRow';
import { DividerLine } from '@/components/ui/DividerLine';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { SPACING } from '@/constants/layout';
import { ENERGY_SUMMARIES, NO_PLAN_MESSAGE, REST_DAY_MESSAGE } from '@/lib/plan/labels';
import { isOpenItem, listUnswappedItems } from '@/lib/plan/planItems';
import type { DailyCheckIn, Plan } from '@/lib/plan/schema';
import { useClockStore, useTodayCheckIn, useTodayPlan } from '@/store/hooks';

import { StartableItemRow } from './StartableItemRow';

const TITLE = 'Energy & plan my day';

function describePlan(plan: Plan, checkIn: DailyCheckIn | undefined): string | undefined {
  if (plan.isRestDay) {
    return REST_DAY_MESSAGE;
  }
  if (!plan.items.some(isOpenItem)) {
    return 'The rest of the day is yours';
  }
  return checkIn && ENERGY_SUMMARIES[checkIn.energy];
}

export function TodayPlanCard(): ReactNode {
  const dayPeriod = useClockStore((state) => state.dayPeriod);
  const plan = useTodayPlan();
  const checkIn = useTodayCheckIn();

  if (!plan) {
    return (
      <SurfaceCard isFullBleed>
        <Landscape period={dayPeriod} height={164} />
        <View style={styles.section}>
          <ContentRow
            title={TITLE}
            subtitle={NO_PLAN_MESSAGE}
            badge={{ icon: 'flash-outline', tone: 'primary' }}
            isHeading
          />
          <ActionButton label="Check in" onPress={() => router.navigate('/check-in')} />
        </View>
      </SurfaceCard>
    );
  }

  const visibleItems = plan.isRestDay ? [] : listUnswappedItems(plan.items);
  return (
    <SurfaceCard isFullBleed>
      <Landscape
        period={plan.isRestDay ? 'night' : dayPeriod}
        height={plan.isRestDay ? 200 : 128}
      />
      <CardListRow
        title={TITLE}
        subtitle={describePlan(plan, checkIn)}
        trailing={checkIn && <EnergyBattery energy={checkIn.energy} />}
        isHeading
      />
      <DividerLine />
      {visibleItems.map((item) => (
        <Fragment key={item.id}>
          <StartableItemRow item={item} date={plan.date} />
          <DividerLine />
        </Fragment>
      ))}
      <View style={[styles.section, styles.footer]}>
        <EqualColumns>
          <ActionButton label="Open plan" isCompact onPress={() => router.navigate('/plan')} />
          <ActionButton
            label="Reflect"
            variant="outlined"
            isCompact
            onPress={() => router.navigate('/reflection')}
          />
        </EqualColumns>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, padding: SPACING.lg },
  footer: { paddingVertical: SPACING.md },
});
