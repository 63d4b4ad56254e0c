from typing import Annotated, Self

from pydantic import Field, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

Secret = Annotated[SecretStr, Field(min_length=32)]
# Gateway requests carry codes and PINs, so plain HTTP is accepted only for a loopback proxy.
GatewayUrl = Annotated[str, Field(pattern=r"^(https://|http://127\.0\.0\.1(:[0-9]+)?(/|$))")]


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: SecretStr = Field(description="SQLAlchemy URL of the MySQL database")
    database_pool_size: int = Field(16, description="Connections per process")


class RuntimeSettings(DatabaseSettings):
    password_pepper: Secret = Field(description="Secret mixed into every password hash")
    hash_key: Secret = Field(description="Key of the hashes of one-time codes and card digits")
    encryption_key: Secret = Field(description="Key that encrypts stored files")
    core_callback_secret: Secret = Field(description="Key of core-service callback signatures")
    callback_tolerance_seconds: int = Field(300, description="Maximum age of a signed callback")
    idempotency_retention_days: int = Field(
        30, description="Retention of the responses stored under idempotency keys"
    )
    database_timeout_seconds: float = Field(
        10, description="Timeout of a request's wait for a connection, and of its transaction"
    )
    request_body_timeout_seconds: float = Field(
        10, description="Base timeout for receiving a request body"
    )
    max_in_flight_requests: int = Field(
        300, description="Maximum concurrent requests per process; further ones get a 503"
    )
    max_in_flight_password_requests: int = Field(
        32, description="Maximum concurrent password-hashing requests per process"
    )
    address_requests_per_second: int = Field(
        200, description="Rate limit per client address and process"
    )


class GatewaySettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    sms_url: GatewayUrl = Field(description="Base URL of the SMS gateway")
    sms_api_key: SecretStr = Field(description="Bearer token for the SMS gateway")
    push_url: GatewayUrl = Field(description="Base URL of the push gateway")
    push_api_key: SecretStr = Field(description="Bearer token for the push gateway")
    core_url: GatewayUrl = Field(description="Base URL of the core service")
    core_api_key: SecretStr = Field(description="Bearer token for the core service")
    biller_url: GatewayUrl | None = Field(
        None, description="Base URL of the biller gateway, if the core service does not serve it"
    )
    biller_api_key: SecretStr | None = Field(None, description="Bearer token for `BILLER_URL`")
    gateway_timeout_seconds: int = Field(5, description="Timeout of each gateway request")

    @model_validator(mode="after")
    def require_complete_biller_settings(self) -> Self:
        if bool(self.biller_url) != bool(self.biller_api_key):
            raise ValueError("BILLER_URL and BILLER_API_KEY must be set together")
        return self
