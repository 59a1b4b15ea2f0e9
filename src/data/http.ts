import { HTTP_INTERCEPTORS, provideHttpClient, withInterceptorsFromDi } from '@angular/common/http';
import { inject, type EnvironmentProviders, type Provider } from '@angular/core';
import { JWT_OPTIONS, JwtHelperService, JwtInterceptor, type JwtConfig } from '@auth0/angular-jwt';
import { serverOrigin } from '../config/server';
import { Identity } from './identity';

function jwtOptions(): JwtConfig {
  const identity = inject(Identity);
  return { tokenGetter: () => identity.accessToken(), allowedDomains: [new URL(serverOrigin()).host] };
}

export function provideApiHttp(): (Provider | EnvironmentProviders)[] {
  return [
    provideHttpClient(withInterceptorsFromDi()),
    JwtHelperService,
    { provide: JWT_OPTIONS, useFactory: jwtOptions },
    { provide: HTTP_INTERCEPTORS, useClass: JwtInterceptor, multi: true },
  ];
}
