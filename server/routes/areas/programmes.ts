import { programmesApi } from '#models/programmes/programmes.api';
import { programmesHandlers } from '../../services/programmes/programmes';
import { serve, type Area } from '../area';

export const programmes: Area = { endpoints: [...serve(programmesApi, programmesHandlers)] };
