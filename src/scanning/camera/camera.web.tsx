import { useEffect, useEffectEvent, useRef, useState } from "react";
import {
  applyLens,
  cameraProblem,
  onCameraAllowed,
  openTrack,
} from "@/scanning/camera/browser/track";
import { readFrames } from "@/scanning/camera/browser/read-frames";
import type { CameraProps, CameraState } from "@/scanning/camera/camera-props";
import { PictureBox } from "@/scanning/camera/picture-box";

const VIDEO_STYLE = { width: "100%", height: "100%", objectFit: "contain" } as const;

export function Camera({ symbologies, torch, zoom, onRead, onState, children }: CameraProps) {
  const video = useRef<HTMLVideoElement>(null);
  const [state, setState] = useState<CameraState>("starting");
  const [track, setTrack] = useState<MediaStreamTrack | null>(null);
  const [aspectRatio, setAspectRatio] = useState(16 / 9);
  const live = state === "starting" || state === "running";

  const report = useEffectEvent(onState);
  const deliver = useEffectEvent(onRead);
  const wanted = useEffectEvent(() => symbologies);

  useEffect(() => {
    report(state);
  }, [state]);

  useEffect(() => {
    if (!live) return;
    const session = new AbortController();
    async function run(element: HTMLVideoElement) {
      const opened = await openTrack(session.signal);
      opened.addEventListener("ended", () => setState("failed"), { signal: session.signal });
      setTrack(opened);
      element.srcObject = new MediaStream([opened]);
      await element.play();
      for await (const reads of readFrames(element, () => wanted(), session.signal)) {
        setState((current) => (current === "starting" ? "running" : current));
        for (const read of reads) deliver(read);
      }
    }
    if (video.current) {
      run(video.current).catch((error: unknown) => {
        if (!session.signal.aborted) setState(cameraProblem(error));
      });
    }
    return () => session.abort();
  }, [live]);

  useEffect(() => {
    if (!live) return onCameraAllowed(() => setState("starting"));
  }, [live]);

  useEffect(() => {
    if (track) applyLens(track, torch, zoom);
  }, [track, torch, zoom]);

  const picture = live && (
    <video
      ref={video}
      style={VIDEO_STYLE}
      muted
      playsInline
      disablePictureInPicture
      aria-hidden
      onResize={({ currentTarget: { videoWidth, videoHeight } }) => {
        if (videoHeight > 0) setAspectRatio(videoWidth / videoHeight);
      }}
    />
  );

  return (
    <PictureBox aspectRatio={aspectRatio} picture={picture}>
      {children}
    </PictureBox>
  );
}
