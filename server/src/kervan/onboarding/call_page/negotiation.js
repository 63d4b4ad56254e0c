// Negotiates one WebRTC connection. The applicant offers and the agent answers. Each description
// includes all its ICE candidates, and is addressed to the other peer's `attemptId`.

const ICE_GATHERING_TIMEOUT_MS = 3000;

export class Negotiation {
  #attemptId = crypto.randomUUID();
  #peerAttemptId = null;
  #sdp = null;
  #connection = null;

  constructor({ isOfferer, iceServers, localStream, onRemoteStream }) {
    this.options = { isOfferer, iceServers, localStream, onRemoteStream };
  }

  /** Undefined until the other peer has joined. */
  get connectionState() {
    return this.#connection?.connectionState;
  }

  getSignal() {
    return {
      attemptId: this.#attemptId,
      peerAttemptId: this.#peerAttemptId,
      sdp: this.#sdp,
      isConnected: this.connectionState === "connected",
    };
  }

  async handlePeerSignal(peer) {
    const isNewPeer = peer.attemptId !== null && peer.attemptId !== this.#peerAttemptId;
    const hasDescription = peer.sdp !== null && peer.peerAttemptId === this.#attemptId;

    if (peer.hasLeft) {
      this.close();
    } else if (!this.options.isOfferer) {
      if (isNewPeer && hasDescription) {
        this.#openConnection(peer);
        await this.#connection.setRemoteDescription({ type: "offer", sdp: peer.sdp });
        await this.#createDescription();
      }
    } else if (isNewPeer) {
      this.#attemptId = crypto.randomUUID();
      this.#openConnection(peer);
      await this.#createDescription();
    } else if (hasDescription && this.#connection?.signalingState === "have-local-offer") {
      await this.#connection.setRemoteDescription({ type: "answer", sdp: peer.sdp });
    }
  }

  async replaceVideoTrack(track) {
    const sender = this.#connection?.getSenders().find((item) => item.track?.kind === "video");
    await sender?.replaceTrack(track);
  }

  close() {
    this.#connection?.close();
    this.#connection = null;
    this.#sdp = null;
  }

  #openConnection(peer) {
    const { iceServers, localStream, onRemoteStream } = this.options;
    this.close();
    this.#peerAttemptId = peer.attemptId;
    this.#connection = new RTCPeerConnection({ iceServers });
    this.#connection.ontrack = (event) => onRemoteStream(event.streams[0]);
    localStream.getTracks().forEach((track) => this.#connection.addTrack(track, localStream));
  }

  async #createDescription() {
    const connection = this.#connection;
    // An unreachable ICE server delays the end of gathering, so it has a timeout.
    const gathering = new Promise((resolve) => {
      connection.onicecandidate = (event) => event.candidate === null && resolve();
      setTimeout(resolve, ICE_GATHERING_TIMEOUT_MS);
    });
    await connection.setLocalDescription();
    await gathering;
    this.#sdp = connection.localDescription.sdp;
  }
}
