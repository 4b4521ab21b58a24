from dev.model_server import build_completion, respond_with_sample


class ModelStub:
    """Records the requests to the model server, and lets a test choose its response."""

    def __init__(self):
        self.reset()

    def reset(self):
        self.requests = []
        self._build_response = respond_with_sample

    def handle_request(self, request):
        request.get_json()  # Caches the body, which is unreadable once the connection closes.
        self.requests.append(request)
        return self._build_response(request)

    def set_response(self, response):
        self._build_response = lambda _request: response

    def set_content(self, content, finish_reason="stop"):
        self.set_response(build_completion(content, finish_reason))
