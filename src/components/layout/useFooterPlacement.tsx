import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { SPACING } from '@/constants/layout';

import { ContentColumn } from './ContentColumn';

type FooterPlacement = { pinnedFooter: ReactNode; scrollingFooter: ReactNode };

/** Pins `footer` unless it would take over a third of the window's height. */
export function useFooterPlacement(footer: ReactNode): FooterPlacement {
  const { height: windowHeight } = useWindowDimensions();
  const [isPinned, setIsPinned] = useState(true);

  // Never pins again, so a measurement that varies by a pixel cannot cause a layout loop.
  function handleLayout(event: LayoutChangeEvent): void {
    if (event.nativeEvent.layout.height > windowHeight / 3) {
      setIsPinned(false);
    }
  }

  const element = footer && (
    <ContentColumn onLayout={handleLayout} style={[styles.footer, !isPinned && styles.scrolling]}>
      {footer}
    </ContentColumn>
  );
  return { pinnedFooter: isPinned && element, scrollingFooter: !isPinned && element };
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  scrolling: { paddingHorizontal: 0 },
});
