import type { Routes } from '@angular/router';

export const verifyRoutes: Routes = [
  { path: 'verify/:token', title: 'Document check', loadComponent: () => import('./verify').then((m) => m.VerifyPage) },
];
