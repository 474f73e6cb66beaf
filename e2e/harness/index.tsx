import { registerRootComponent } from "expo";
import { useEffect, useMemo, useState, type ReactElement } from "react";
import { PixelRatio, View } from "react-native";
import { useDerivedValue } from "react-native-reanimated";

import { EdgePreview } from "../../src/render/EdgePreview";
import { createScene } from "../../src/render/createScene";
import { SceneView } from "../../src/render/SceneView";
import { compileTimeline } from "../../src/timeline/compileTimeline";
import { createFrameRecorder } from "./frameRecorder";
import type { PreviewRequest } from "./previewRequest";

const density = PixelRatio.get();

function FixedPreview(request: PreviewRequest & { phase: number }): ReactElement {
  const { look, size, rotation, phase } = request;
  const scene = useMemo(
    () => createScene(compileTimeline(look), { size, rotation, density }),
    [look, size, rotation],
  );
  const sharedPhase = useDerivedValue(() => phase);
  return <SceneView key={look.effect} scene={scene} phase={sharedPhase} />;
}

function LivePreview({ look, size, rotation, phase }: PreviewRequest): ReactElement {
  const displayInfo = {
    widthPx: size.width * density,
    heightPx: size.height * density,
    density,
    rotation,
    cornerRadiiPx: null,
    cutoutBoundsPx: null,
  };
  return <EdgePreview look={look} displayInfo={displayInfo} isPaused={phase === "paused"} />;
}

function Harness(): ReactElement | null {
  const [job, setJob] = useState<{ request: PreviewRequest; onCommit: () => void } | null>(null);
  useEffect(() => {
    window.renderPreview = (request) => new Promise((onCommit) => setJob({ request, onCommit }));
  }, []);
  useEffect(() => job?.onCommit(), [job]);
  if (job === null) return null;

  const { request } = job;
  return (
    <View style={{ ...request.size, backgroundColor: "black", overflow: "hidden" }}>
      {typeof request.phase === "number" ? (
        <FixedPreview {...request} phase={request.phase} />
      ) : (
        <LivePreview {...request} />
      )}
    </View>
  );
}

window.frameRecorder = createFrameRecorder();
registerRootComponent(Harness);
