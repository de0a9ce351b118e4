"""Validated settings, read from environment variables or a `.env` file."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import AfterValidator, EmailStr, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

HttpAddress = Annotated[
    str, Field(pattern=r"^https?://\S+$"), AfterValidator(lambda url: url.rstrip("/"))
]
# An absolute URL, or a path on this server's origin.
PageAddress = Annotated[str, Field(pattern=r"^(https?://|/)\S+$")]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=".env", extra="ignore", env_ignore_empty=True, hide_input_in_errors=True
    )


class Settings(EnvironmentSettings):
    secret_key: SecretStr = Field(min_length=32)
    terms_url: PageAddress
    privacy_url: PageAddress
    database_url: str = "sqlite:///data/tangent.sqlite3"
    media_directory: Annotated[Path, AfterValidator(Path.resolve)] = Path("data/media")
    # The origin in media and share links. The default is the origin of the request.
    public_url: HttpAddress | None = None
    # The number of reverse proxies whose X-Forwarded-* headers are trusted.
    trusted_proxy_count: int = Field(default=0, ge=0)
    # Event streams per worker process. Each holds a thread.
    max_event_streams: int = Field(default=32, ge=0)
    early_access_features: list[str] = ["daily_review"]
    # An email address or URL that reaches the operator, sent in the importer's User-Agent.
    operator_contact: str | None = None
    llm_base_url: HttpAddress | None = None
    llm_model: str = "default"
    llm_api_key: SecretStr | None = None
    # The model's context window. Generation splits longer text into chunks that fit.
    llm_context_tokens: int = Field(default=4096, ge=2048)


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_sender: EmailStr
    smtp_port: int = Field(default=587, gt=0, lt=65536)
    smtp_security: Literal["starttls", "tls"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    # A PEM file of certificate authorities, for a server with a private certificate.
    smtp_ca_file: Path | None = None
