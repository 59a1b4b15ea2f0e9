import { provideBrowserGlobalErrorListeners } from '@angular/core';
import { bootstrapApplication } from '@angular/platform-browser';
import { provideRouter, RouteReuseStrategy, withComponentInputBinding } from '@angular/router';
import { provideServiceWorker } from '@angular/service-worker';
import { IonicRouteStrategy } from '@ionic/angular/ionic-route-strategy';
import { provideIonicAngular } from '@ionic/angular/provide';
import { provideApiHttp } from './data/http';
import { Root } from './pages/root';
import { routes } from './pages/routes';

void bootstrapApplication(Root, {
  providers: [
    provideBrowserGlobalErrorListeners(),
    provideIonicAngular({ useSetInputAPI: true, animated: !matchMedia('(prefers-reduced-motion: reduce)').matches }),
    provideRouter(routes, withComponentInputBinding()),
    { provide: RouteReuseStrategy, useClass: IonicRouteStrategy },
    provideApiHttp(),
    provideServiceWorker('ngsw-worker.js', { registrationStrategy: 'registerWithDelay:1000' }),
  ],
});
