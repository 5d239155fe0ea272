import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Writes a JSON array of `WidgetItem` to the shared store and redraws the widget. */
  setItems(itemsJson: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWidget');
