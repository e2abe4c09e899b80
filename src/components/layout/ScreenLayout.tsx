import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { FormScrollView } from '@/components/ui/FormScrollView';
import { SPACING } from '@/constants/layout';

import { ContentColumn } from './ContentColumn';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

type Props = ScreenFrameProps & {
  /** Changing it remounts the content, scrolled to the top. */
  scrollKey?: string;
};

/** A scrolling screen. `footer` is pinned unless it would take over a third of the height. */
export function ScreenLayout({ footer, scrollKey, children, ...frameProps }: Props): ReactNode {
  const { height: windowHeight } = useWindowDimensions();
  const [isFooterPinned, setIsFooterPinned] = useState(true);

  // Never pins again, so a measurement that varies by a pixel cannot cause a layout loop.
  function handleFooterLayout(event: LayoutChangeEvent): void {
    if (event.nativeEvent.layout.height > windowHeight / 3) {
      setIsFooterPinned(false);
    }
  }

  const footerElement = footer && (
    <ContentColumn onLayout={handleFooterLayout} style={styles.footer}>
      {footer}
    </ContentColumn>
  );

  return (
    <ScreenFrame {...frameProps} footer={isFooterPinned && footerElement}>
      <FormScrollView key={scrollKey}>
        <ContentColumn style={styles.content}>{children}</ContentColumn>
        {!isFooterPinned && footerElement}
      </FormScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingVertical: SPACING.sm },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
