import { importsApi } from '#models/imports/imports.api';
import { importHandlers } from '../../services/imports/imports';
import { type Area, serve } from '../area';

export const imports: Area = { endpoints: serve(importsApi, importHandlers) };
