import type { Routes } from '@angular/router';

export const examsRoutes: Routes = [];
