import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Languages from 'lucide-react-native/icons/languages';
import Rows from 'lucide-react-native/icons/rows-3';
import { useBlockCount } from '../../hooks/useBlockCount';
import { usePreferencesStore } from '../../store/preferencesStore';
import { Panel, PanelRow, SwitchRow } from '../ui';

export function ReadingSettingsSection() {
  const navigation = useNavigation();
  const preferences = usePreferencesStore();
  const blockCount = useBlockCount();

  return (
    <Panel title="Reading">
      <SwitchRow
        icon={Rows}
        label="Collapsed mode"
        description="Headlines only, no images"
        value={preferences.collapsedMode}
        onValueChange={preferences.setCollapsedMode}
      />
      <SwitchRow
        icon={Languages}
        label="Hide stories in other languages"
        description="Keeps English and your phone's own"
        value={preferences.hideOtherLanguages}
        onValueChange={preferences.setHideOtherLanguages}
      />
      <PanelRow
        icon={Ban}
        label="Blocked"
        value={blockCount > 0 ? String(blockCount) : undefined}
        onPress={() => navigation.navigate('Blocked')}
      />
    </Panel>
  );
}
