import type { Routes } from '@angular/router';

export const securityRoutes: Routes = [];
