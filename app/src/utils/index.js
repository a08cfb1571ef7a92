export { dotted } from './dotted';
export { newId } from './newId';
export { allOr, optionsOf } from './optionsOf';
export { showError, showSaved, showToast } from './showToast';
export { withoutBlanks } from './withoutBlanks';
