import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { Blank, Button, Loading, Screen } from '../../components';
import { openSettings, settingsHint } from '../../platform/openSettings';
import { locationAccess } from './location';

const WHY = 'Every verification photo records where it was taken.';

const BLOCKS = {
  denied: { title: 'Location is required', hint: `${WHY} ${settingsHint('location')}` },
  approximate: { title: 'Precise location is required', hint: `${WHY} ${settingsHint('precise location')}` },
  off: {
    title: 'Location is switched off',
    hint: `${WHY} Switch on Location in your phone's settings, then come back.`,
  },
};

/** Shows its children only while the phone can say precisely where it is. */
export function LocationGate({ children }) {
  const [access, setAccess] = useState();
  const check = useCallback((ask) => locationAccess({ ask }).then(setAccess, () => setAccess('denied')), []);

  useEffect(() => {
    check(true);
    const backFromSettings = AppState.addEventListener(
      'change',
      (state) => state === 'active' && check(false),
    );
    return () => backFromSettings.remove();
  }, [check]);

  if (!access) return <Loading label="Checking location access…" />;
  if (access === 'allowed') return children;
  return (
    <Screen>
      <Blank
        icon="location-off"
        {...BLOCKS[access]}
        action={{ label: 'Open settings', variant: 'primary', onPress: openSettings }}
      >
        <Button compact variant="text" label="Try again" onPress={() => check(true)} />
      </Blank>
    </Screen>
  );
}
