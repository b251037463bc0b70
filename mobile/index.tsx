import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { App } from './app/App';
import './services/device/backgroundLocation';
import { registerBackgroundSync } from './services/device/backgroundSync';
import { nativeServices } from './services/device/nativeServices';

function Root(): ReactElement {
  return <App services={nativeServices} />;
}

void preventAutoHideAsync();
void registerBackgroundSync();
registerRootComponent(Root);
