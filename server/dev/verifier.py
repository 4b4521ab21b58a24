"""Accepts the unsigned transactions of the app's fake billing."""

from base64 import urlsafe_b64decode
from typing import Any

from pydantic import TypeAdapter

from errata.subscriptions.transactions import InvalidTransactionError

PREFIX = "dev."
PAYLOAD_ADAPTER = TypeAdapter(dict[str, Any])


class FakeTransactionVerifier:
    def verify_payload(self, signed_data: str) -> dict[str, Any]:
        """Decode PREFIX followed by the unpadded base64url of a JSON object."""
        if not signed_data.startswith(PREFIX):
            raise InvalidTransactionError(f"expected the prefix {PREFIX!r}")
        encoded_payload = signed_data.removeprefix(PREFIX)
        padding = "=" * (-len(encoded_payload) % 4)
        try:
            payload = PAYLOAD_ADAPTER.validate_json(urlsafe_b64decode(encoded_payload + padding))
        except ValueError as error:
            raise InvalidTransactionError("expected a base64url JSON object") from error
        return {"bundleId": "app.errata.notebook", "environment": "Sandbox", **payload}
