import { useEffect, useImperativeHandle, useRef, useState } from 'react';

// expo-camera leaves a browser at 640x480, too coarse to read handwriting, so the stream is opened here.
const WANTED = { video: { facingMode: 'environment', width: { ideal: 2560 }, height: { ideal: 1920 } } };
const stop = (stream) => stream.getTracks().forEach((track) => track.stop());

export function CameraPreview({ ref, torch, onReady, onError }) {
  const video = useRef(null);
  const [track, setTrack] = useState(null);

  useEffect(() => {
    let closed = false;
    const opening = navigator.mediaDevices.getUserMedia(WANTED);
    opening.then((stream) => {
      if (closed) return;
      video.current.srcObject = stream;
      setTrack(stream.getVideoTracks()[0]);
    }, onError);
    return () => {
      closed = true;
      opening.then(stop, () => {});
    };
  }, [onError]);

  useEffect(() => {
    if (track?.getCapabilities?.().torch) track.applyConstraints({ advanced: [{ torch }] });
  }, [track, torch]);

  useImperativeHandle(ref, () => ({
    async capture() {
      const { videoWidth: width, videoHeight: height } = video.current;
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      canvas.getContext('2d').drawImage(video.current, 0, 0);
      return canvas.toDataURL('image/jpeg', 0.95);
    },
  }));

  return <video ref={video} autoPlay muted playsInline aria-hidden onPlaying={onReady} style={fill} />;
}

const fill = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' };
