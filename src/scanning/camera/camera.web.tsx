import { useEffect, useEffectEvent, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  applyLens,
  cameraProblem,
  onCameraAllowed,
  openTrack,
} from "@/scanning/camera/browser/track";
import type { DecodeAnswer } from "@/scanning/camera/browser/decoder-worker";
import { readFrames } from "@/scanning/camera/browser/read-frames";
import type { CameraProps, CameraState } from "@/scanning/camera/camera-props";

const VIDEO_STYLE = {
  position: "absolute",
  width: "100%",
  height: "100%",
  objectFit: "cover",
} as const;

export function Camera({ symbologies, torch, zoom, onRead, onState, children }: CameraProps) {
  const video = useRef<HTMLVideoElement>(null);
  const [state, setState] = useState<CameraState>("starting");
  const [track, setTrack] = useState<MediaStreamTrack | null>(null);
  const live = state === "starting" || state === "running";

  const report = useEffectEvent(onState);
  const handleAnswer = useEffectEvent((reads: DecodeAnswer) => {
    if (!reads) return setState("failed");
    if (state === "starting") setState((current) => (current === "starting" ? "running" : current));
    for (const read of reads) onRead(read);
  });

  useEffect(() => {
    report(state);
  }, [state]);

  useEffect(() => {
    if (!live) return;
    const session = new AbortController();
    async function run(element: HTMLVideoElement) {
      const opened = await openTrack(session.signal);
      opened.addEventListener("ended", () => setState("failed"), { signal: session.signal });
      element.srcObject = new MediaStream([opened]);
      await element.play();
      setTrack(opened);
    }
    if (video.current) {
      run(video.current).catch((error: unknown) => {
        if (!session.signal.aborted) setState(cameraProblem(error));
      });
    }
    return () => session.abort();
  }, [live]);

  // By value, so that an equal list does not restart the decoder.
  const wanted = symbologies.join();
  const startReading = useEffectEvent((element: HTMLVideoElement, from: MediaStreamTrack) =>
    readFrames(element, from, symbologies, handleAnswer),
  );
  useEffect(() => {
    if (!live || !video.current || track?.readyState !== "live") return;
    return startReading(video.current, track);
  }, [live, track, wanted]);

  useEffect(() => {
    if (!live) return onCameraAllowed(() => setState("starting"));
  }, [live]);

  useEffect(() => {
    if (track) applyLens(track, torch, zoom);
  }, [track, torch, zoom]);

  return (
    <View testID="camera-preview" style={StyleSheet.absoluteFill}>
      {live && (
        <video
          ref={video}
          style={VIDEO_STYLE}
          muted
          playsInline
          disablePictureInPicture
          aria-hidden
        />
      )}
      {children}
    </View>
  );
}
