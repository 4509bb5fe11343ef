export { evaluateForm, evaluateTool, readEntry } from './engine/evaluate';
export { deliveriesFrom } from './engine/handOff';
export { tankHeight, tankOf } from './methods/tankGeometry';
export { totalsOneHundred } from './engine/readForm';
export { canScale, scaledAnalysis } from './typing/scaleAnalysis';
export { stepUnit } from './typing/unitChip';
