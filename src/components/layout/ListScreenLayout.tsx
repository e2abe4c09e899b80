import { useDeferredValue, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import { SPACING } from '@/constants/layout';

import { useColumnStyle } from './ContentColumn';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { SnackbarSpacer } from './SnackbarSpacer';
import { useFooterPlacement } from './useFooterPlacement';

type Props<Item> = ScreenFrameProps &
  Required<Pick<FlatListProps<Item>, 'renderItem' | 'keyExtractor'>> & {
    data: readonly Item[];
    /** When it changes, the first frame renders one batch instead of updating every mounted row. */
    filterKey: string;
    /** About how many items fill the screen. */
    batchSize: number;
  };

/** Viewports of content kept mounted, including the visible one. */
const WINDOW_SIZE = 5;

/** A screen with `children` above a virtualized list. */
export function ListScreenLayout<Item>({
  eventName,
  header,
  footer,
  data,
  filterKey,
  batchSize,
  children,
  ...listProps
}: Props<Item>): ReactNode {
  const hasFilterChanged = useDeferredValue(filterKey) !== filterKey;
  const columnStyle = useColumnStyle();
  const { pinnedFooter, scrollingFooter } = useFooterPlacement(footer);

  return (
    <ScreenFrame eventName={eventName} header={header} footer={pinnedFooter}>
      <FlatList
        {...listProps}
        data={hasFilterChanged ? data.slice(0, batchSize) : data}
        initialNumToRender={batchSize}
        maxToRenderPerBatch={batchSize}
        windowSize={WINDOW_SIZE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[columnStyle, styles.content]}
        ListFooterComponent={SnackbarSpacer}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            {children}
            {scrollingFooter}
          </View>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.sm },
  listHeader: { gap: SPACING.sm },
});
