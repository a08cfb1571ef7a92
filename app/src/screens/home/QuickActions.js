import { useNavigation } from '@react-navigation/native';
import { Button, Grid } from '../../components';

export function QuickActions() {
  const { navigate } = useNavigation();
  return (
    <Grid>
      <Button compact grow icon="photo-camera" label="Capture DSR" onPress={() => navigate('DsrCapture')} />
      <Button
        compact
        grow
        variant="outline"
        icon="add"
        label="New booking"
        onPress={() => navigate('BookingForm')}
      />
      <Button
        compact
        grow
        variant="outline"
        icon="upload-file"
        label="Add gate pass"
        onPress={() => navigate('GatePassUpload')}
      />
      <Button
        compact
        grow
        variant="outline"
        icon="search"
        label="Find booking"
        onPress={() => navigate('BookingList')}
      />
    </Grid>
  );
}
