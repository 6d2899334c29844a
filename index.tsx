import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { AppRoot } from '@/components/shell/app-root';
import { deviceServices } from '@/hooks/services/device';

const routes = require.context('./app');

function App(): ReactNode {
  return <AppRoot routes={routes} services={deviceServices} />;
}

registerRootComponent(App);
