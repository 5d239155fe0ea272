import PresetModal from '@react-native/jest-preset/jest/mocks/Modal';
import { Platform } from 'react-native';

/** Adds the event that iOS sends after it has dismissed a modal. */
export default class MockModal extends PresetModal {
  componentDidUpdate(previousProps) {
    if (Platform.OS === 'ios' && previousProps.visible && !this.props.visible) {
      this.props.onDismiss?.();
    }
  }
}
