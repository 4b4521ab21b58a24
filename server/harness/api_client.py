"""An HTTP client with a method for each call that has a body."""

from typing import Any

import httpx

ANALYSIS_REQUEST = {
    "problemText": "Solve 2x + 3 = 11",
    "wrongAnswer": "x = 7",
    "correctAnswer": "x = 4",
    "subject": "Math",
    "errorType": "calculation",
}
WEAK_POINT = {"name": "fractions", "kind": "knowledgePoint", "weakness": 0.8, "mistakeCount": 4}


class ApiClient(httpx.Client):
    def __init__(self, base_url: str, token: str | None = None, **options: Any) -> None:
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        super().__init__(
            base_url=base_url,
            headers=headers,
            timeout=60,
            limits=httpx.Limits(max_connections=None),
            **options,
        )
        self.token = token

    def send_code(self, email: str) -> httpx.Response:
        return self.post("/auth/code", json={"email": email})

    def verify_code(self, email: str, code: str) -> httpx.Response:
        return self.post("/auth/verify", json={"email": email, "code": code})

    def put_subscription(self, signed_transaction: str) -> httpx.Response:
        return self.put("/subscription", json={"signedTransaction": signed_transaction})

    def post_notification(self, signed_payload: str) -> httpx.Response:
        return self.post("/app-store/notifications", json={"signedPayload": signed_payload})

    def post_analysis(self, **overrides: Any) -> httpx.Response:
        return self.post("/analysis", json=ANALYSIS_REQUEST | overrides)

    def post_summary(self, **overrides: Any) -> httpx.Response:
        return self.post("/summary", json={"weakPoints": [WEAK_POINT]} | overrides)

    def upload_file(self, name: str, content: bytes = b"{}") -> httpx.Response:
        return self.put(f"/sync/files/{name}", files={"file": content})
