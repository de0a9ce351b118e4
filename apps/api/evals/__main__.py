"""`python -m evals DATA_DIRECTORY`: quality of the production code on labelled public data."""

import json
from pathlib import Path

import click

from evals.generation import evaluate_generation
from evals.retrieval import evaluate_retrieval

QUERY_SLICES = {"all": slice(None), "tuning": slice(0, None, 2), "held-out": slice(1, None, 2)}


@click.command()
@click.argument("data_directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
@click.option("--json", "is_json", is_flag=True, help="Print one flat JSON object.")
@click.option("--only", type=click.Choice(["retrieval", "generation"]), help="Run one suite.")
@click.option(
    "--queries",
    type=click.Choice(list(QUERY_SLICES)),
    default="all",
    help="The retrieval queries to score: alternate lines form the two halves.",
)
def run_evaluations(data_directory: Path, is_json: bool, only: str | None, queries: str) -> None:
    """Measure search, answers and generated content on the data sets in DATA_DIRECTORY."""
    metrics: dict[str, float] = {}
    try:
        if only != "generation":
            metrics |= evaluate_retrieval(data_directory, QUERY_SLICES[queries])
        if only != "retrieval":
            metrics |= evaluate_generation(data_directory)
    except FileNotFoundError as error:
        raise click.FileError(error.filename, error.strerror) from None
    if is_json:
        click.echo(json.dumps({key: round(value, 4) for key, value in metrics.items()}, indent=2))
    else:
        click.echo("\n".join(f"{key:40}{value:8.3f}" for key, value in metrics.items()))


if __name__ == "__main__":
    run_evaluations()
