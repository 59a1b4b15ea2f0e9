import type { Routes } from '@angular/router';

export const leaveRoutes: Routes = [];
