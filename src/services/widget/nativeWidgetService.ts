import NativeWidget from '../../specs/NativeWidget';
import type { WidgetService } from './WidgetService';

export const nativeWidgetService: WidgetService = {
  setItems: items => NativeWidget.setItems(JSON.stringify(items)),
};
