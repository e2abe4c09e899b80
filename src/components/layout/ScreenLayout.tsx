import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FormScrollView } from '@/components/ui/FormScrollView';
import { SPACING } from '@/constants/layout';

import { ContentColumn } from './ContentColumn';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { SnackbarSpacer } from './SnackbarSpacer';
import { useFooterPlacement } from './useFooterPlacement';

type Props = ScreenFrameProps & {
  /** Changing it remounts the content, scrolled to the top. */
  scrollKey?: string;
};

export function ScreenLayout({ footer, scrollKey, children, ...frameProps }: Props): ReactNode {
  const { pinnedFooter, scrollingFooter } = useFooterPlacement(footer);

  return (
    <ScreenFrame {...frameProps} footer={pinnedFooter}>
      <FormScrollView key={scrollKey}>
        <ContentColumn style={styles.content}>
          {children}
          {scrollingFooter}
        </ContentColumn>
        <SnackbarSpacer />
      </FormScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingVertical: SPACING.sm },
});
