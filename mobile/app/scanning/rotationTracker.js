/** Clockwise degrees by which the phone is turned, by the name that iOS gives the orientation. */
const ROTATION_BY_ORIENTATION = {
  portrait: 0,
  landscapeRight: 90,
  portraitUpsideDown: 180,
  landscapeLeft: 270,
};

// Android keeps its last rotation while gravity along the screen is under half of that through it.
const MIN_TILT_TANGENT = 0.5;

/**
 * The preview is fixed to the portrait screen, while the camera turns each picture upright as the
 * phone is held. This tracks the phone's rotation by each platform's own rule, to undo that turn.
 */
export function createRotationTracker() {
  let portraitRotation = 0;
  let landscapeRotation = 270;

  function recordRotation(rotation) {
    if (rotation % 180 === 0) portraitRotation = rotation;
    else landscapeRotation = rotation;
  }

  return {
    /** Takes the event of expo-camera on iOS. */
    recordOrientation: ({ orientation }) =>
      recordRotation(ROTATION_BY_ORIENTATION[orientation] ?? 0),

    /** Takes a reading of Android's accelerometer, in which y is 1 while the phone is upright. */
    recordAcceleration({ x, y, z }) {
      if (Math.hypot(x, y) < MIN_TILT_TANGENT * Math.abs(z)) return;
      const quarterTurnCount = Math.round(Math.atan2(-x, y) / (Math.PI / 2));
      recordRotation(((quarterTurnCount + 4) % 4) * 90);
    },

    /**
     * Returns the clockwise degrees that turn a picture into the preview. The picture's shape
     * decides between portrait and landscape, since the camera samples the sensor at other moments.
     */
    getPreviewRotation({ width, height }) {
      return (360 - (width > height ? landscapeRotation : portraitRotation)) % 360;
    },
  };
}
