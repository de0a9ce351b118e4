import Gauge from 'lucide-react-native/icons/gauge';

import { DownloadAlertRow, DownloadStorageRow } from '@/features/downloads/DownloadSettingsRows';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { OptionRow } from './OptionRow';
import { SettingsSection } from './SettingsSection';
import { PLAYBACK_RATE_OPTIONS, selectDefaultPlaybackRate, settingsChanged } from './settingsSlice';

export function PlaybackSection() {
  const dispatch = useAppDispatch();
  return (
    <SettingsSection title="Playback and downloads">
      <OptionRow
        icon={Gauge}
        tone="podcast"
        label="Default speed"
        options={PLAYBACK_RATE_OPTIONS}
        value={useAppSelector(selectDefaultPlaybackRate)}
        onChange={(defaultPlaybackRate) => dispatch(settingsChanged({ defaultPlaybackRate }))}
      />
      <DownloadStorageRow />
      <DownloadAlertRow />
    </SettingsSection>
  );
}
