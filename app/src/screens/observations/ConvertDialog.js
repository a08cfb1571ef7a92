import { useNavigation } from '@react-navigation/native';
import { ConfirmDialog } from '../../components';
import { useConvertObservationMutation } from './api';

export function ConvertDialog({ id, onClose }) {
  const navigation = useNavigation();
  const [convert] = useConvertObservationMutation();
  return (
    <ConfirmDialog
      visible
      title="Convert to violation"
      message="This raises an unauthorized discount violation, linked to this observation. A violation can be dismissed, but never taken back."
      confirmLabel="Convert"
      onConfirm={async () => navigation.push('ViolationDetail', { id: (await convert({ id }).unwrap()).id })}
      onClose={onClose}
    />
  );
}
