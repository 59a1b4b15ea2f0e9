import type { Routes } from '@angular/router';

export const recruitmentRoutes: Routes = [];
