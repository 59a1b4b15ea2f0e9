import type { Routes } from '@angular/router';

export const timetablerRoutes: Routes = [];
