import { useEffect, useState, type ReactElement } from 'react';
import type { Platform } from '../platform/platform';
import { App } from './App';
import { createServices, type Services } from './createServices';

export function AppLauncher({ platform }: { platform: Platform }): ReactElement | undefined {
  const [services, setServices] = useState<Services>();
  useEffect(() => {
    void createServices(platform).then(setServices);
  }, [platform]);
  return services && <App services={services} />;
}
