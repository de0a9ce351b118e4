"""The cues of WebVTT, SRT, Podcasting 2.0 JSON and HTML transcripts, as they are stored."""

import re
from html import unescape

from tangent.sources.parsers.documents import Cue
from tangent.sources.parsers.markup import Element, get_text
from tangent.sources.parsers.text import normalize_text
from tangent.sources.parsers.times import parse_json_seconds, parse_seconds

_TIMESTAMP = r"\d[\d:.,]{0,19}"
TIMING_LINE = re.compile(
    rf"^[^\S\n]*({_TIMESTAMP})[^\S\n]*(?:-{{1,3}}|[–—]) ?>[^\S\n]*({_TIMESTAMP}).*$", re.MULTILINE
)
_BLANK_LINES = re.compile(r"\n\s*\n")
_METADATA_BLOCK = re.compile(r"(?:NOTE|STYLE|REGION|WEBVTT)(?:\s|$)")
_VOICE_TAG = re.compile(r"<v(?:\.[^\s<>]*)?\s([^<>]*)>")
_MARKUP = re.compile(r"</?(?:[biuvc]|font|lang|ruby|rt|span|br|\d[\d:.]*)\b[^<>]*>|\{\\[^{}]*\}")


def parse_caption_cues(text: str) -> list[Cue]:
    """Parse WebVTT or SRT. Real files mix their conventions, so timing lines delimit the cues."""
    header, *parts = TIMING_LINE.split(text)
    payloads = parts[2::3]
    is_numbered = header.rstrip().rpartition("\n")[2].strip().isdigit()
    cues = []
    for index, (start, end, payload) in enumerate(
        zip(parts[0::3], parts[1::3], payloads, strict=True)
    ):
        start_sec = parse_seconds(start)
        if start_sec is None:
            continue
        end_sec = max(parse_seconds(end) or start_sec, start_sec)
        cue_text = _extract_cue_text(payload, is_numbered, is_last=index == len(payloads) - 1)
        cues += [Cue(start_sec, end_sec, *voice) for voice in _split_voices(cue_text)]
    return cues


def _extract_cue_text(payload: str, is_numbered: bool, is_last: bool) -> str:
    """Return `payload` without comment blocks and without the next cue's identifier."""
    *lines, last_line = payload.removesuffix("\n").split("\n")
    follows_blank_line = len(lines) > 1 and not lines[-1].strip() and any(map(str.strip, lines))
    is_identifier = follows_blank_line or (is_numbered and last_line.strip().isdigit())
    if is_last or not is_identifier:
        lines.append(last_line)
    first_block, *other_blocks = _BLANK_LINES.split("\n".join(lines).removeprefix("\n"))
    text_blocks = [block for block in other_blocks if not _METADATA_BLOCK.match(block)]
    return " ".join([first_block, *text_blocks])


def _split_voices(cue_text: str) -> list[tuple[str, str | None]]:
    """Return a (text, speaker) pair for each voice of a cue."""
    untagged_text, *parts = (
        normalize_text(unescape(_MARKUP.sub("", part))) for part in _VOICE_TAG.split(cue_text)
    )
    voices = [(text, name or None) for name, text in zip(parts[::2], parts[1::2], strict=True)]
    return [(untagged_text, None), *voices] if untagged_text or not voices else voices


def parse_json_cues(segments: list[object]) -> list[Cue]:
    cues = []
    for segment in segments:
        if not isinstance(segment, dict):
            continue
        start_sec = parse_json_seconds(segment.get("startTime", segment.get("start")))
        end_sec = parse_json_seconds(segment.get("endTime", segment.get("end")))
        text = normalize_text(str(segment.get("body") or segment.get("text") or ""))
        speaker = normalize_text(str(segment.get("speaker") or "")) or None
        if start_sec is not None:
            cues.append(Cue(start_sec, max(end_sec or start_sec, start_sec), text, speaker))
    return cues


def parse_html_cues(root: Element) -> list[Cue]:
    """Parse a sequence of `cite` (speaker), `time` and `p` elements."""
    cues = []
    speaker = start_sec = None
    for element in root.iter("cite", "time", "p"):
        text = get_text(element)
        if element.tag == "cite":
            speaker = text.rstrip(": ") or None
        elif element.tag == "time":
            start_sec = parse_seconds(text)
        elif start_sec is not None:
            cues.append(Cue(start_sec, start_sec, text, speaker))
    return cues
