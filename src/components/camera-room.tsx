export {
  CameraLayout as CameraRoom,
  CameraMessage as RoomMessage,
} from "./camera-layout";
