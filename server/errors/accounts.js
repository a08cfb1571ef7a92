import { atField } from './refusal.js';

export default {
  wrongPassword: [401, 'Wrong e-mail or password'],
  deactivated: [401, 'This account is deactivated. Ask your administrator'],
  tooManySignIns: [429, (minutes) => `Too many failed sign-ins. Try again in ${minutes} minutes`],
  wrongCurrentPassword: [400, () => atField('currentPassword', 'This is not your current password')],
  setupClosed: [404, 'This set-up link is wrong or has been used'],
  emailTaken: [409, () => atField('email', 'Another user has this e-mail address')],
  codeTaken: [409, () => atField('code', 'Another outlet has this code')],
  lastAdmin: [409, 'The last active administrator must stay an active administrator'],
};
