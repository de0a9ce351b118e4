"""Stand-ins and request helpers for the editor's tests."""

from uuid import uuid4

from tangent.generation.audio import create_silence
from tangent.generation.extractive import ExtractiveGenerator
from tests.support import format_time


class SilentSynthesizer:
    """`on_call` runs during synthesis, outside any transaction."""

    def __init__(self):
        self.is_installed = True
        self.scripts = []
        self.on_call = lambda: None

    def is_available(self):
        return self.is_installed

    def synthesize_speech(self, text, voice="rms"):
        self.scripts.append(text)
        self.on_call()
        return create_silence(2)


class ScriptedGenerator:
    """The extractive generator; `on_content` can change its result or act during the job."""

    def __init__(self):
        self.sources = []
        self.on_content = lambda content: None

    def generate_content(self, source, report_progress):
        self.sources.append(source)
        content = ExtractiveGenerator().generate_content(source, report_progress)
        self.on_content(content)
        return content


def fetch_item(editor, item_id):
    return editor.get(f"/admin/items/{item_id}").json


def fetch_segments(editor, item_id, kind):
    return [
        segment for segment in fetch_item(editor, item_id)["segments"] if segment["kind"] == kind
    ]


def fetch_note_codes(editor, item_id):
    return [note["code"] for note in fetch_item(editor, item_id)["notes"]]


def patch_segment(editor, item_id, segment, **changes):
    return editor.patch(f"/admin/items/{item_id}/segments/{segment['id']}", json=changes)


def save_highlight(client, item_id, segment):
    body = {
        "id": str(uuid4()),
        "itemId": item_id,
        "segmentId": segment["id"],
        "text": segment["body"][:50],
        "updatedAt": format_time(),
    }
    return client.post("/highlights", json=body).json


def get_error(response):
    return response.status_code, response.json["error"]["code"]
