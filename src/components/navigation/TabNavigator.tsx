import { withLayoutContext } from 'expo-router';
import {
  createNavigatorFactory,
  TabRouter,
  useNavigationBuilder,
} from 'expo-router/react-navigation';
import type { ReactNode } from 'react';

import { TabSwitcher } from './TabSwitcher';

type Props = { children: ReactNode };

function TabRouterAdapter(props: Props): ReactNode {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(
    TabRouter,
    props,
  );
  const scenes = state.routes.map(({ key, name }) => ({
    routeName: name,
    content: descriptors[key]?.render(),
  }));

  return (
    <NavigationContent>
      <TabSwitcher
        scenes={scenes}
        focusedRouteName={scenes[state.index]?.routeName}
        onNavigate={(routeName) => navigation.navigate(routeName)}
      />
    </NavigationContent>
  );
}

/** Replaces the router's `Tabs`, which cannot show a tab until every navigator has re-rendered. */
export const TabNavigator = withLayoutContext(createNavigatorFactory(TabRouterAdapter)().Navigator);
