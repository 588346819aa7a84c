import { registerRootComponent } from 'expo';
import { setAppServices, type AppServices } from '@/services/app-services';
import { RouterRoot } from './router-root';

export function registerApp(services: AppServices): void {
  setAppServices(services);
  registerRootComponent(RouterRoot);
}
