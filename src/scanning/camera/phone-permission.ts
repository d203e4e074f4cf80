import { Camera, type PermissionResponse } from "expo-camera";

let answer: Promise<PermissionResponse> | undefined;

/**
 * Asks at most once while the app runs. Android's dialog sends the app to the background, which
 * remounts the camera, so asking on each mount would never end.
 */
export async function cameraIsAllowed(): Promise<boolean> {
  if ((await Camera.getCameraPermissionsAsync()).granted) return true;
  answer ??= Camera.requestCameraPermissionsAsync().catch((error: unknown) => {
    answer = undefined;
    throw error;
  });
  return (await answer).granted;
}
