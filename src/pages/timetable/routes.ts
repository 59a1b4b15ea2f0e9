import type { Routes } from '@angular/router';

export const timetableRoutes: Routes = [];
