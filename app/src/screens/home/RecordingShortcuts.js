import { useNavigation } from '@react-navigation/native';
import { Button, Grid } from '../../components';

const ACTIONS = [
  { screen: 'DsrCapture', icon: 'photo-camera', label: 'Capture DSR', variant: 'primary' },
  { screen: 'BookingForm', icon: 'add', label: 'New booking' },
  { screen: 'GatePassUpload', icon: 'upload-file', label: 'Add gate pass' },
  { screen: 'BookingList', icon: 'search', label: 'Find booking' },
];

export function RecordingShortcuts() {
  const { navigate } = useNavigation();
  return (
    <Grid>
      {ACTIONS.map(({ screen, ...look }) => (
        <Button key={screen} compact grow variant="outline" {...look} onPress={() => navigate(screen)} />
      ))}
    </Grid>
  );
}
