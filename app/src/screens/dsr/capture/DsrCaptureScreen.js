import { today } from '#core/days.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LiveCamera } from '../../../components';
import { useChosenOutlet, useCorrection, useOutlets } from '../../../hooks';
import { DayTakenNotice } from './DayTakenNotice';
import { PageFrame } from './PageFrame';
import { PhotoPreview } from './PhotoPreview';
import { ReportDayBar } from './ReportDayBar';
import { useSendPhoto } from './useSendPhoto';

export function DsrCaptureScreen({ route }) {
  const correction = useCorrection();
  const { defaultOutletId } = useChosenOutlet();
  const { byId } = useOutlets();
  const [chosen, setChosen] = useState(correction?.body ?? route.params ?? {});
  const [photo, setPhoto] = useState(correction?.files.imageKey);
  const { send, progress, error, clearError } = useSendPhoto();

  const outletId = chosen.outletId ?? defaultOutletId;
  const day = { outletId, reportDate: chosen.reportDate ?? today(byId(outletId)?.timeZone) };
  const sending = progress !== undefined;
  const afresh = (change) => (value) => {
    clearError();
    change(value);
  };

  return (
    <View style={styles.page}>
      <ReportDayBar day={day} onChange={afresh(setChosen)} disabled={sending} />
      {!sending && !chosen.retake && <DayTakenNotice day={day} />}
      {photo ? (
        <PhotoPreview
          photo={photo}
          progress={progress}
          error={error}
          onRetake={afresh(setPhoto)}
          onUse={() => send(day, photo)}
        />
      ) : (
        <LiveCamera
          hint="Fit the whole signed sheet inside the frame"
          overlay={<PageFrame />}
          disabled={!outletId}
          onPhoto={setPhoto}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
