import { StatusPill } from '../../../components';

const LOOKS = {
  passed: { tone: 'success', label: 'Passed' },
  breach: { tone: 'danger', label: 'Breach' },
  not_checked: { tone: 'neutral', icon: 'help-outline', label: 'Not checked' },
  none: { tone: 'neutral', icon: 'remove', label: 'None given' },
};

export const Verdict = ({ status }) => <StatusPill {...LOOKS[status]} />;
