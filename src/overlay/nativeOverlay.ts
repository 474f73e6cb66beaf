import { edgeOverlayModule } from "../../modules/edge-overlay";
import type { EdgeOverlay } from "./EdgeOverlay";
import { serializeLook } from "./serializeLook";

export const nativeOverlay: EdgeOverlay = {
  start: async (look) => edgeOverlayModule.start(serializeLook(look)),
  update: async (look) => edgeOverlayModule.update(serializeLook(look)),
  stop: () => edgeOverlayModule.stop(),
  previewDraft: async (look) =>
    edgeOverlayModule.previewDraft(look === null ? null : serializeLook(look)),
  canDraw: () => edgeOverlayModule.canDraw(),
  getStatus: () => edgeOverlayModule.getStatus(),
  getDisplayInfo: () => edgeOverlayModule.getDisplayInfo(),
  getPermissions: () => edgeOverlayModule.getPermissions(),
  requestNotificationPermission: () => edgeOverlayModule.requestNotificationPermission(),
  openOverlaySettings: () => edgeOverlayModule.openOverlaySettings(),
  openNotificationSettings: () => edgeOverlayModule.openNotificationSettings(),
  openAppSettings: () => edgeOverlayModule.openAppSettings(),
  addListener: (eventName, listener) => edgeOverlayModule.addListener(eventName, listener),
};
