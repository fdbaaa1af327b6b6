"""The members of WebAuthn's JSON types that Waypost uses, as react-native-passkeys has them."""

from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from waypost.schemas import ApiModel

# WebAuthn's limit of 1,023 bytes, in base64url.
MAX_CREDENTIAL_ID_LENGTH = 1364

Base64Url = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]+={0,2}$")]


class PasskeyRelyingParty(ApiModel):
    id: str
    name: str


class PasskeyUser(ApiModel):
    id: Base64Url
    name: str
    display_name: str


class PasskeyAlgorithm(ApiModel):
    type: Literal["public-key"]
    alg: int


class PasskeyDescriptor(ApiModel):
    type: Literal["public-key"]
    id: Base64Url = Field(max_length=MAX_CREDENTIAL_ID_LENGTH)


class PasskeyAuthenticatorSelection(ApiModel):
    resident_key: Literal["required"]
    require_resident_key: bool
    user_verification: Literal["required"]


class PasskeyCreationOptions(ApiModel):
    rp: PasskeyRelyingParty
    user: PasskeyUser
    challenge: Base64Url
    pub_key_cred_params: list[PasskeyAlgorithm]
    timeout: int
    exclude_credentials: list[PasskeyDescriptor]
    authenticator_selection: PasskeyAuthenticatorSelection
    attestation: Literal["none"]


class PasskeyRequestOptions(ApiModel):
    rp_id: str
    challenge: Base64Url
    timeout: int
    user_verification: Literal["required"]


class PasskeyResponse(ApiModel):
    client_data_json: Base64Url = Field(alias="clientDataJSON")


class PasskeyAttestationResponse(PasskeyResponse):
    attestation_object: Base64Url = Field(max_length=16_384)


class PasskeyAssertionResponse(PasskeyResponse):
    authenticator_data: Base64Url
    signature: Base64Url


class PasskeyRegistrationInput(PasskeyDescriptor):
    raw_id: Base64Url
    response: PasskeyAttestationResponse


class PasskeyAssertionInput(PasskeyDescriptor):
    raw_id: Base64Url
    response: PasskeyAssertionResponse
