import { leaveApi } from '#models/leave.api';
import { leaveHandlers } from '../../services/leave';
import { serve, type Area } from '../area';

export const hr: Area = { endpoints: [...serve(leaveApi, leaveHandlers)] };
