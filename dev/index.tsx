import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { AppRoot } from '@/components/shell/app-root';
import { deviceServices } from '@/hooks/services/device';

import { createCrashQueue } from './crash-queue';

const routes = require.context('../app');
const services = { ...deviceServices, crashReporter: createCrashQueue(deviceServices.storage) };

function DevApp(): ReactNode {
  return <AppRoot routes={routes} services={services} />;
}

registerRootComponent(DevApp);
