import type { Routes } from '@angular/router';

export const coursesRoutes: Routes = [];
