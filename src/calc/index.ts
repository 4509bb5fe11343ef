export { evaluateForm, evaluateTool } from './evaluate';
export { flipSign } from './parseNumber';
export { readEntry } from './readEntry';
export { totalsOneHundred } from './readForm';
export { stepUnit } from './unitChip';
export { tankHeight } from './correlations/tank';
export { tankOf } from './estimators/vessel';
