"""The production entry for gunicorn: `tangent.wsgi:app`."""

from tangent.app import create_app
from tangent.logs import configure_logging
from tangent.production import load_production_configuration

configure_logging()
app = create_app(*load_production_configuration())
