import { getFeed } from '../../api';
import { getContentFilters } from '../../store/contentFilters';
import type { DeviceServices } from '../DeviceServices';
import { syncPush } from '../push/syncPush';
import { buildWidgetItems } from '../widget/widgetItems';
import type { WidgetService } from '../widget/WidgetService';

async function refreshWidget(widget: WidgetService): Promise<void> {
  const { items } = await getFeed();
  await widget.setItems(buildWidgetItems(items, getContentFilters()));
}

/** Requires hydrated stores. Never rejects: the next run repeats a step that failed. */
export async function runBackgroundRefresh({ push, widget }: DeviceServices): Promise<void> {
  await Promise.allSettled([syncPush(push), refreshWidget(widget)]);
}
