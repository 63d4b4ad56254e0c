// expo-location uses the browser's geolocation, so the real adapter serves as its own stand-in.
export { location } from "@/lib/device/location";
