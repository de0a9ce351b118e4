"""Schemas of the sample catalog's TOML files. A file's stem is its item id."""

import re
import tomllib
from pathlib import Path

from pydantic import BaseModel, ConfigDict, Field

from dev.catalog.recordings import CATALOG_DIRECTORY, Recording, ScriptLine

NARRATOR = "Narrator"
MAX_TEASER_LENGTH = 90

_HIGHLIGHT = re.compile(r"==(.+?)==")
_SPEAKER_PREFIX = re.compile(r"(?:(Host|Co-host): )?(.+)")


class SourceModel(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True, str_strip_whitespace=True)


class Passage(SourceModel):
    """A key moment or a video scene, with the lines spoken during it."""

    title: str
    body: str
    script: str

    @property
    def lines(self) -> list[ScriptLine]:
        return [
            ScriptLine(speaker or NARRATOR, text)
            for speaker, text in _SPEAKER_PREFIX.findall(self.script)
        ]


class Chapter(SourceModel):
    """A lens chapter. `body` marks each highlight as `==sentence==`."""

    title: str
    body: str

    @property
    def text(self) -> str:
        return _HIGHLIGHT.sub(r"\1", self.body)

    @property
    def highlights(self) -> list[str]:
        return _HIGHLIGHT.findall(self.body)

    @property
    def lines(self) -> list[ScriptLine]:
        paragraphs = [self.title, *self.text.split("\n\n")]
        return [ScriptLine(NARRATOR, paragraph) for paragraph in paragraphs]


class ItemSource(SourceModel):
    id: str = Field(max_length=40)
    title: str
    creator: str | None = None
    topics: list[str] = Field(min_length=1, max_length=3)
    featured: bool = False
    teaser: str = Field(max_length=MAX_TEASER_LENGTH)
    summary: str

    @property
    def recordings(self) -> list[Recording]:
        return []


class PodcastSource(ItemSource):
    insights: list[str]
    moments: list[Passage]

    @property
    def recordings(self) -> list[Recording]:
        return [Recording(f"{self.id}.m4a", [moment.lines for moment in self.moments])]


class VideoSource(ItemSource):
    insights: list[str]
    scenes: list[Passage]

    @property
    def recordings(self) -> list[Recording]:
        return [Recording(f"{self.id}.mp4", [scene.lines for scene in self.scenes])]


class BookSource(ItemSource):
    takeaways: list[str]
    chapters: list[Chapter]

    @property
    def recordings(self) -> list[Recording]:
        return [
            Recording(f"{self.id}-{number}.m4a", [chapter.lines])
            for number, chapter in enumerate(self.chapters, start=1)
        ]


class ArticleSource(ItemSource):
    """`body` is Markdown: an untitled introduction, then `##` sections."""

    body: str


Source = PodcastSource | BookSource | VideoSource | ArticleSource

_SCHEMAS_BY_DIRECTORY: dict[str, type[Source]] = {
    "podcasts": PodcastSource,
    "books": BookSource,
    "videos": VideoSource,
    "articles": ArticleSource,
}


def read_sources() -> list[Source]:
    """Return every item's validated source, sorted by id."""
    sources = [
        _read_source(path, schema)
        for directory, schema in _SCHEMAS_BY_DIRECTORY.items()
        for path in (CATALOG_DIRECTORY / directory).glob("*.toml")
    ]
    return sorted(sources, key=lambda source: source.id)


def _read_source(path: Path, schema: type[Source]) -> Source:
    return schema.model_validate({"id": path.stem, **tomllib.loads(path.read_text("utf-8"))})
