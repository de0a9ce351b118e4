import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { Linking } from 'react-native';
import { toast } from 'sonner-native';

import { AppSwitch } from '@/components/AppSwitch';
import { SettingsRow } from '@/components/SettingsRow';
import { formatBytes } from '@/formatting';
import { useServices } from '@/services/services';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { downloadAlertChanged } from './downloadsSlice';
import { selectIsDownloadAlertEnabled, selectStorageUse } from './selectors';

const ALERT_LABEL = 'Alert when a download is done';

export function DownloadStorageRow() {
  const { totalBytes } = useAppSelector(selectStorageUse);
  return (
    <SettingsRow
      icon={HardDrive}
      tone="video"
      label="Download storage"
      value={totalBytes > 0 ? formatBytes(totalBytes) : 'None'}
      onPress={() => router.navigate({ pathname: '/library', params: { tab: 'downloads' } })}
    />
  );
}

export function DownloadAlertRow() {
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  const isEnabled = useAppSelector(selectIsDownloadAlertEnabled);

  async function setAlertEnabled(isRequested: boolean) {
    const isDownloadAlertEnabled = isRequested && (await notifications.requestPermission());
    dispatch(downloadAlertChanged(isDownloadAlertEnabled));
    if (isRequested && !isDownloadAlertEnabled) {
      toast('Notifications are off for Tangent', {
        action: { label: 'Settings', onClick: () => void Linking.openSettings() },
      });
    }
  }

  return (
    <SettingsRow
      icon={Bell}
      tone="book"
      label={ALERT_LABEL}
      trailing={
        <AppSwitch
          label={ALERT_LABEL}
          value={isEnabled}
          onValueChange={(isRequested) => void setAlertEnabled(isRequested)}
        />
      }
    />
  );
}
