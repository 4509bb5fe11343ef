export type { Method as MethodDef } from './methods/types';
