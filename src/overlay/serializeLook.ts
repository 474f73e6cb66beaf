import type { Look } from "../look/look";
import { compileTimeline } from "../timeline/compileTimeline";

/** Native preferences hold this JSON across updates, so an incompatible change needs a migration. */
const FORMAT_VERSION = 1;

/** Returns the JSON that the native side plays and persists for `look`. */
export function serializeLook(look: Look): string {
  return JSON.stringify({
    formatVersion: FORMAT_VERSION,
    lookName: look.name,
    timeline: compileTimeline(look),
  });
}
