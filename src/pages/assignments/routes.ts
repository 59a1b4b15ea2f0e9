import type { Routes } from '@angular/router';

export const assignmentsRoutes: Routes = [];
