"""The operator's CLI, on production settings."""

from __future__ import annotations

from typing import TYPE_CHECKING

from tangent.cli import LazyGroup

if TYPE_CHECKING:
    from tangent.runtime import Runtime


def load_runtime() -> Runtime:
    # Imported here so that commands without settings, such as `sources inspect`, start quickly.
    from tangent.logs import configure_logging
    from tangent.production import load_production_configuration
    from tangent.runtime import Runtime

    configure_logging()
    return Runtime(*load_production_configuration())


if __name__ == "__main__":
    LazyGroup(help="Operate a Tangent server.")(obj=load_runtime)
