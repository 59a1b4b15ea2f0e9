import { isDevMode, provideBrowserGlobalErrorListeners } from '@angular/core';
import { bootstrapApplication, REMOVE_STYLES_ON_COMPONENT_DESTROY } from '@angular/platform-browser';
import { provideRouter, RouteReuseStrategy, withComponentInputBinding, withRouterConfig } from '@angular/router';
import { provideServiceWorker } from '@angular/service-worker';
import { IonicRouteStrategy } from '@ionic/angular/ionic-route-strategy';
import { provideIonicAngular } from '@ionic/angular/provide';
import { provideApiHttp } from './data/http';
import { Root } from './pages/root';
import { routes } from './pages/routes';
import { isPhoneApp } from './providers/platform';
import { readNote } from './storage/device-notes';

async function start(): Promise<void> {
  const phone = isPhoneApp() ? await (await import('./services/device/phone')).preparePhone() : [];
  // Fetched and compiled while Angular starts. The router asks again, and reports a failure.
  if (readNote('account')) import('./pages/signed-in-routes').catch(() => undefined);
  await bootstrapApplication(Root, {
    providers: [
      provideBrowserGlobalErrorListeners(),
      provideIonicAngular({
        useSetInputAPI: true,
        focusManagerPriority: ['heading', 'content'],
        animated: !matchMedia('(prefers-reduced-motion: reduce)').matches,
        // services/back-button.ts answers it instead.
        hardwareBackButton: false,
      }),
      // By default, answering Back with "Keep editing" would overwrite the page before in the history.
      provideRouter(
        routes,
        withComponentInputBinding(),
        withRouterConfig({ canceledNavigationResolution: 'computed' }),
      ),
      { provide: RouteReuseStrategy, useClass: IonicRouteStrategy },
      // Adding or removing a style sheet restyles the whole page, at every change of screen.
      { provide: REMOVE_STYLES_ON_COMPONENT_DESTROY, useValue: false },
      provideApiHttp(),
      provideServiceWorker('ngsw-worker.js', {
        enabled: !isDevMode() && !isPhoneApp(),
        registrationStrategy: 'registerWithDelay:1000',
      }),
      phone,
    ],
  });
}

// To note who began a download at the top level, Chromium may parse this whole bundle again.
if (isSecureContext) queueMicrotask(() => void start());
else void import('./pages/accounts/sign-in/insecure').then(({ InsecurePage }) => bootstrapApplication(InsecurePage));
