import { Negotiation } from "./negotiation.js";

const POLL_INTERVAL_MS = 700;
const REQUEST_TIMEOUT_MS = 8000;
const CONNECT_TIMEOUT_MS = 30000;
const STATE_BY_CONNECTION = {
  new: "connecting",
  connecting: "connecting",
  connected: "connected",
  disconnected: "dropped",
  failed: "dropped",
};

const { role, basePath, csrfToken } = document.body.dataset;
const localVideo = document.getElementById("local");
const remoteVideo = document.getElementById("remote");
const muteButton = document.getElementById("mute");

let callToken = location.hash.slice(1);
let iceServers = null;
let negotiation = null;
let facingMode = "user";
let stateStartTime = 0;

class CallClosedError extends Error {}

function getState() {
  return document.body.dataset.state;
}

function showState(state) {
  if (state === getState() || getState() === "closed") return;
  document.body.dataset.state = state;
  stateStartTime = performance.now();
  for (const element of document.querySelectorAll("[data-for]")) {
    element.hidden = !element.dataset.for.split(" ").includes(state);
  }
}

async function sendRequest(path, body) {
  const response = await fetch(`${basePath}/${path}`, {
    method: "POST",
    headers: {
      "Content-Type": "application/json",
      "X-Call-Token": callToken,
      "X-CSRF-Token": csrfToken,
    },
    body: JSON.stringify(body),
    // The console redirects to sign-in once the session has ended.
    redirect: "manual",
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (response.ok) return response.json();
  const ErrorType = response.status < 500 ? CallClosedError : Error;
  throw new ErrorType(`POST ${path} returned status=${response.status}`);
}

async function joinCall() {
  const result = await sendRequest("join", {});
  iceServers = result.iceServers;
  callToken = result.callToken ?? "";
}

function applyMute() {
  const isMuted = muteButton.getAttribute("aria-pressed") === "true";
  localVideo.srcObject.getAudioTracks().forEach((track) => (track.enabled = !isMuted));
}

function stopCall(state) {
  negotiation?.close();
  negotiation = null;
  localVideo.srcObject?.getTracks().forEach((track) => track.stop());
  localVideo.srcObject = null;
  localVideo.hidden = true;
  showState(state);
}

function showCallError(error) {
  if (error instanceof CallClosedError) stopCall("closed");
  else if (error.name === "NotAllowedError") stopCall("denied");
  else stopCall(iceServers === null ? "dropped" : "unavailable");
}

async function startCall() {
  stopCall("starting");
  if (iceServers === null) await joinCall();
  const localStream = await navigator.mediaDevices.getUserMedia({
    audio: true,
    video: { facingMode, width: { ideal: 1280 } },
  });
  localVideo.srcObject = localStream;
  if (getState() === "closed") return stopCall("closed");
  localVideo.hidden = false;
  applyMute();
  negotiation = new Negotiation({
    isOfferer: role === "applicant",
    iceServers,
    localStream,
    onRemoteStream: (stream) => (remoteVideo.srcObject = stream),
  });
  showState("waiting");
}

async function switchCamera() {
  const localStream = localVideo.srcObject;
  const [previousTrack] = localStream.getVideoTracks();
  // Many phones cannot open both cameras at once.
  previousTrack.stop();
  facingMode = facingMode === "user" ? "environment" : "user";
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode, width: { ideal: 1280 } },
  });
  const [track] = stream.getVideoTracks();
  if (localVideo.srcObject !== localStream) return track.stop();
  localStream.removeTrack(previousTrack);
  localStream.addTrack(track);
  localVideo.classList.toggle("rear", track.getSettings().facingMode === "environment");
  await negotiation.replaceVideoTrack(track);
}

function showConnectionState(hasPeerLeft) {
  const idleState = hasPeerLeft ? "ended" : "waiting";
  const state = STATE_BY_CONNECTION[negotiation.connectionState] ?? idleState;
  const hasTimedOut =
    state === "connecting" &&
    getState() === state &&
    performance.now() - stateStartTime > CONNECT_TIMEOUT_MS;
  if (hasTimedOut) stopCall("dropped");
  // The applicant's page says that the call has ended, so it must also stop the camera.
  else if (state === "ended" && role === "applicant") stopCall("ended");
  else showState(state);
}

async function exchangeSignals() {
  const signal = negotiation?.getSignal() ?? { hasLeft: getState() === "left" };
  const peer = await sendRequest("signal", signal);
  await negotiation?.handlePeerSignal(peer);
  if (negotiation) showConnectionState(peer.hasLeft);
}

async function pollSignals() {
  try {
    if (iceServers !== null) await exchangeSignals();
  } catch (error) {
    if (error instanceof CallClosedError) stopCall("closed");
    // Media flows peer to peer, so a failed poll does not interrupt a connected call.
    else if (negotiation && negotiation.connectionState !== "connected") showState("dropped");
  }
  if (getState() !== "closed") setTimeout(pollSignals, POLL_INTERVAL_MS);
}

muteButton.onclick = () => {
  muteButton.setAttribute("aria-pressed", muteButton.getAttribute("aria-pressed") === "false");
  applyMute();
};
document.getElementById("switch-camera").onclick = async ({ currentTarget: button }) => {
  button.disabled = true;
  await switchCamera().catch(showCallError);
  button.disabled = false;
};
document.getElementById("hang-up").onclick = () => stopCall("left");
for (const button of document.querySelectorAll(".start")) {
  button.onclick = () => startCall().catch(showCallError);
}

history.replaceState(null, "", location.pathname + location.search);
if (window.isSecureContext) {
  startCall().catch(showCallError);
  pollSignals();
} else {
  // Browsers do not define `navigator.mediaDevices` on plain HTTP, except on loopback.
  showState("insecure");
}
