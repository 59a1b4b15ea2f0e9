import type { Routes } from '@angular/router';

export const feesRoutes: Routes = [];
