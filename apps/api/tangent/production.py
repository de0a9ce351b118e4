"""The production settings and services."""

from pydantic import ValidationError

from tangent.assistant.llm_generator import create_answer_generator
from tangent.auth.mailer import SmtpMailer
from tangent.billing.verifier import RejectingReceiptVerifier
from tangent.generation.factory import create_content_generator
from tangent.generation.speech import FliteSynthesizer
from tangent.runtime import Services
from tangent.settings import Settings, SmtpSettings
from tangent.sources.http_fetcher import HttpSourceFetcher


class ProductionSettings(Settings, SmtpSettings):
    pass


def load_production_configuration() -> tuple[Settings, Services]:
    """Read the environment, or exit with the names of the missing and invalid settings."""
    try:
        settings = ProductionSettings()
    except ValidationError as error:
        problems = [f"  {str(entry['loc'][0]).upper()}: {entry['msg']}" for entry in error.errors()]
        raise SystemExit("\n".join(["Invalid settings:", *problems])) from None
    return settings, Services(
        mailer=SmtpMailer(settings),
        receipt_verifier=RejectingReceiptVerifier(),
        source_fetcher=HttpSourceFetcher(settings.operator_contact or settings.smtp_sender),
        answer_generator=create_answer_generator(settings),
        content_generator=create_content_generator(settings),
        speech_synthesizer=FliteSynthesizer(),
    )
