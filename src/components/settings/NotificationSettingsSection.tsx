import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Flame from 'lucide-react-native/icons/flame';
import { useState } from 'react';
import { PushThreshold } from '../../api';
import { usePushPermission } from '../../hooks/device/usePushPermission';
import { useServices } from '../../services/ServicesContext';
import { usePreferencesStore } from '../../store/preferencesStore';
import { usePushStore } from '../../store/pushStore';
import { BottomSheet, Panel, PanelRow, SheetRow, SwitchRow } from '../ui';

const THRESHOLD_OPTIONS = {
  prominent: { label: 'Prominent only', icon: Flame },
  off: { label: 'Off', icon: BellOff },
};

export function NotificationSettingsSection() {
  return (
    <Panel title="Notifications">
      <PushSwitchRow />
      <PushThresholdRow />
    </Panel>
  );
}

function PushSwitchRow() {
  const { push } = useServices();
  const permission = usePushPermission();
  const isPushEnabled = usePushStore(state => state.isPushEnabled);
  const setPushEnabled = usePushStore(state => state.setPushEnabled);
  const isPermissionDenied = permission.data === false && isPushEnabled;

  async function handleValueChange(isEnabled: boolean) {
    if (isPermissionDenied) {
      return push.openSystemSettings();
    }
    if (isEnabled) {
      await push.requestPermission();
      await permission.refetch();
    }
    // The choice is stored after a refusal too, so granting the permission later is sufficient.
    setPushEnabled(isEnabled);
  }

  return (
    <SwitchRow
      label="Push notifications"
      description={isPermissionDenied ? 'Enable in system settings' : 'At most 5 a day'}
      icon={isPermissionDenied ? BellOff : Bell}
      value={isPushEnabled && !isPermissionDenied}
      onValueChange={handleValueChange}
    />
  );
}

function PushThresholdRow() {
  const pushThreshold = usePreferencesStore(state => state.pushThreshold);
  const setPushThreshold = usePreferencesStore(state => state.setPushThreshold);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <PanelRow
        label="Notify me about"
        icon={Flame}
        value={THRESHOLD_OPTIONS[pushThreshold].label}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        title="Notify me about"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        {Object.values(PushThreshold).map(threshold => (
          <SheetRow
            key={threshold}
            {...THRESHOLD_OPTIONS[threshold]}
            isSelected={threshold === pushThreshold}
            onPress={() => setPushThreshold(threshold)}
          />
        ))}
      </BottomSheet>
    </>
  );
}
