"""Generates the sample catalog's media and timings: `python -m dev.catalog.generate_media`."""

import click

from dev.catalog.narration import synthesize_narration
from dev.catalog.recordings import Recording, Timing
from dev.catalog.sources import PodcastSource, Source, VideoSource, read_sources
from dev.catalog.video import encode_video, render_slides
from tangent.generation.audio import compute_waveform_peaks, encode_aac
from tangent.generation.speech import FliteSynthesizer


@click.command()
@click.argument("item_ids", nargs=-1)
@click.option("--chromium", default="chromium", help="The executable that renders slides.")
def generate_media(item_ids: tuple[str, ...], chromium: str) -> None:
    """Generate the media whose script changed, and all media of the items in ITEM_IDS."""
    sources = read_sources()
    if unknown_ids := set(item_ids) - {source.id for source in sources}:
        raise click.BadParameter(f"unknown ids {sorted(unknown_ids)}", param_hint="ITEM_IDS")
    for source in sources:
        for recording in source.recordings:
            if source.id in item_ids or not recording.is_up_to_date():
                timing = _write_media(source, recording, chromium)
                recording.timing_path.write_text(f"{timing.model_dump_json(exclude_none=True)}\n")
                click.echo(f"{recording.file_name}: {timing.duration_sec} s")


def _write_media(source: Source, recording: Recording, chromium_executable: str) -> Timing:
    narration = synthesize_narration(recording, FliteSynthesizer())
    if isinstance(source, VideoSource):
        slides = render_slides(source.id, len(source.scenes), chromium_executable)
        encode_video(slides, narration, recording.media_path)
    else:
        encode_aac(narration.clip, recording.media_path)
    is_podcast = isinstance(source, PodcastSource)
    return Timing(
        script_digest=recording.script_digest,
        duration_sec=round(narration.clip.duration_sec, 2),
        line_starts_sec=narration.line_starts_sec,
        waveform_peaks=compute_waveform_peaks(narration.clip) if is_podcast else None,
    )


if __name__ == "__main__":
    generate_media()
