"""Loopback mock of `POST /v1/chat/completions` as llama.cpp and Ollama document it."""

import json
import threading
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer


class MockLlmServer:
    """Context manager. `reply` is a JSON value, raw text, or a function of the request body."""

    def __init__(self, reply=None, *, status=200, byte_interval_sec=0.0):
        self.reply = reply
        self.status = status
        self.byte_interval_sec = byte_interval_sec
        self.requests = []
        self.authorization_headers = []
        self.stopped = threading.Event()
        self._server = ThreadingHTTPServer(("127.0.0.1", 0), _Handler)
        self._server.mock = self
        self.base_url = f"http://127.0.0.1:{self._server.server_port}/v1"

    def __enter__(self):
        threading.Thread(target=self._server.serve_forever, args=(0.01,), daemon=True).start()
        return self

    def __exit__(self, *_):
        self.stopped.set()
        self._server.shutdown()
        self._server.server_close()

    def build_response(self, path, request):
        if path != "/v1/chat/completions":
            return _build_error(404, "File Not Found", "not_found_error")
        if not request.get("model") or not request.get("messages"):
            return _build_error(400, "model and messages are required", "invalid_request_error")
        if self.status != 200:
            return _build_error(self.status, "Loading model", "unavailable_error")
        reply = self.reply(request) if callable(self.reply) else self.reply
        content = reply if isinstance(reply, str) else json.dumps(reply)
        message = {"role": "assistant", "content": content}
        return 200, {
            "id": "chatcmpl-1",
            "object": "chat.completion",
            "created": 1_700_000_000,
            "model": request["model"],
            "choices": [{"index": 0, "message": message, "finish_reason": "stop"}],
            "usage": {"prompt_tokens": 1, "completion_tokens": 1, "total_tokens": 2},
        }


def _build_error(status, message, error_type):
    return status, {"error": {"code": status, "message": message, "type": error_type}}


class _Handler(BaseHTTPRequestHandler):
    def do_POST(self):
        mock = self.server.mock
        request = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        mock.requests.append(request)
        mock.authorization_headers.append(self.headers["Authorization"])
        status, response = mock.build_response(self.path, request)
        body = json.dumps(response).encode()
        self.send_response(status)
        self.send_header("Content-Type", "application/json; charset=utf-8")
        self.send_header("Content-Length", str(len(body)))
        self.end_headers()
        chunk_size = 1 if mock.byte_interval_sec else len(body)
        for offset in range(0, len(body), chunk_size):
            if mock.stopped.wait(mock.byte_interval_sec):
                return
            try:
                self.wfile.write(body[offset : offset + chunk_size])
            except ConnectionError:
                return

    def log_message(self, *_):
        pass
