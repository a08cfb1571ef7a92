import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

/** The bare live picture. `ref.current.capture()` resolves to the address of a full-size photo. */
export function CameraPreview({ ref, torch, onReady, onError }) {
  const camera = useRef(null);
  useImperativeHandle(ref, () => ({
    capture: async () => (await camera.current.takePictureAsync({ quality: 0.95 })).uri,
  }));
  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      facing="back"
      ratio="4:3"
      enableTorch={torch}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
