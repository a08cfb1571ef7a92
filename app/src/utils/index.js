export { newId } from './newId';
export { optionsOf } from './optionsOf';
export { showError, showToast } from './showToast';
export { withoutBlanks } from './withoutBlanks';
