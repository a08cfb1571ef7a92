import { VerificationWizardScreen } from './VerificationWizardScreen';

export const routes = [
  {
    name: 'VerificationWizard',
    title: 'Verification',
    path: 'verification/:id',
    component: VerificationWizardScreen,
    can: 'record',
  },
];
