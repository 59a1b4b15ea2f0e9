import type { Routes } from '@angular/router';

export const earlyWarningRoutes: Routes = [];
