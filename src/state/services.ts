import type { EdgeOverlay } from "../overlay/EdgeOverlay";
import type { LookStore } from "../storage/LookStore";
import type { AppLifecycle } from "./appLifecycle";

export type Services = { lookStore: LookStore; overlay: EdgeOverlay; lifecycle: AppLifecycle };
