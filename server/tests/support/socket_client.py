import json

import websocket

from errata.events import socket_server
from harness.servers import WAIT_TIMEOUT_SECONDS

PING_PACKET = "2"
CONNECT_PACKET = "40"


class SocketClient:
    """A Socket.IO connection that reads packets in order, unlike python-socketio's client."""

    def __init__(self, api_url, auth):
        url = f"{api_url.replace('http', 'ws', 1)}/socket.io/?EIO=4&transport=websocket"
        self._socket = websocket.create_connection(url, timeout=WAIT_TIMEOUT_SECONDS)
        self._receive_payload()
        self._socket.send(CONNECT_PACKET + json.dumps(auth))
        self.connect_response = self._receive_payload()

    def close(self):
        self._socket.close()

    def receive_events(self):
        """Return the names of the events so far, by reading up to a sentinel sent after them."""
        socket_server.emit("sentinel", to=self.connect_response["sid"])
        return list(iter(lambda: self._receive_payload()[0], "sentinel"))

    def _receive_payload(self):
        # Pings go unanswered, so the server closes a connection that waits for a lost event.
        while (packet := self._socket.recv()) == PING_PACKET:
            continue
        return json.loads(packet.lstrip("0123456789"))
