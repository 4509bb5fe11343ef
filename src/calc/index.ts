export { evaluateForm, evaluateTool, readEntry } from './evaluate';
export { deliveriesFrom } from './handOff';
export { tankHeight, tankOf } from './methods/tankGeometry';
export { totalsOneHundred } from './readForm';
export { stepUnit } from './unitChip';
