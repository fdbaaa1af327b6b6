"""The WebAuthn ceremonies. Every passkey is discoverable and requires user verification."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

import webauthn
from sqlalchemy import select
from sqlalchemy.orm import Session
from webauthn.helpers import (
    base64url_to_bytes,
    bytes_to_base64url,
    options_to_json_dict,
    parse_client_data_json,
    structs,
)
from webauthn.helpers.exceptions import WebAuthnException

from waypost.auth.challenges import CHALLENGE_LIFETIME, consume_challenge, issue_challenge
from waypost.auth.identities import add_identity, list_identities
from waypost.auth.models import Identity, Passkey
from waypost.auth.passkey_schemas import (
    PasskeyAssertionInput,
    PasskeyCreationOptions,
    PasskeyRegistrationInput,
    PasskeyRequestOptions,
    PasskeyResponse,
)
from waypost.auth.settings import get_auth_settings
from waypost.errors import ApiError
from waypost.users.models import User
from waypost.users.service import create_user

SIGN_UP_PURPOSE = "passkey-sign-up"
SIGN_IN_PURPOSE = "passkey-sign-in"
LINK_PURPOSE = "passkey-link:{user_id}"
TIMEOUT_MS = CHALLENGE_LIFETIME // timedelta(milliseconds=1)
# The passkey manager shows this name for an account that has no profile yet.
NEW_USER_NAME = "Waypost traveller"


def start_sign_up(session: Session, client_address: str) -> PasskeyCreationOptions:
    challenge = issue_challenge(session, SIGN_UP_PURPOSE, client_address)
    return _build_creation_options(challenge, _derive_user_id(challenge), NEW_USER_NAME, [])


def finish_sign_up(session: Session, credential: PasskeyRegistrationInput) -> User:
    challenge = _consume_response_challenge(session, SIGN_UP_PURPOSE, credential.response)
    user = create_user(session, "passkey", _derive_user_id(challenge))
    _register_passkey(session, user, credential, challenge)
    return user


def start_link(session: Session, user: User, client_address: str) -> PasskeyCreationOptions:
    challenge = issue_challenge(session, LINK_PURPOSE.format(user_id=user.id), client_address)
    identities = list_identities(session, user)
    excluded_ids = [identity.subject for identity in identities if identity.provider == "passkey"]
    return _build_creation_options(challenge, user.id, user.handle, excluded_ids)


def finish_link(session: Session, user: User, credential: PasskeyRegistrationInput) -> Identity:
    purpose = LINK_PURPOSE.format(user_id=user.id)
    challenge = _consume_response_challenge(session, purpose, credential.response)
    return _register_passkey(session, user, credential, challenge)


def start_sign_in(session: Session, client_address: str) -> PasskeyRequestOptions:
    options = webauthn.generate_authentication_options(
        rp_id=get_auth_settings().passkey_relying_party_id,
        challenge=base64url_to_bytes(issue_challenge(session, SIGN_IN_PURPOSE, client_address)),
        timeout=TIMEOUT_MS,
        user_verification=structs.UserVerificationRequirement.REQUIRED,
    )
    return PasskeyRequestOptions.model_validate(options_to_json_dict(options))


def finish_sign_in(session: Session, credential: PasskeyAssertionInput) -> User:
    challenge = _consume_response_challenge(session, SIGN_IN_PURPOSE, credential.response)
    query = select(Passkey, User).join_from(Passkey, Identity).join(User)
    row = session.execute(
        query.where(
            Identity.subject == credential.id, Identity.provider == "passkey"
        ).with_for_update(of=Passkey)
    ).first()
    if row is None:
        raise ApiError(400, "passkey_unknown", "credential id is not registered")
    passkey, user = row
    with _reject_invalid_credential():
        passkey.sign_count = webauthn.verify_authentication_response(
            credential=credential.model_dump(by_alias=True),
            expected_challenge=base64url_to_bytes(challenge),
            expected_rp_id=get_auth_settings().passkey_relying_party_id,
            expected_origin=_list_origins(),
            credential_public_key=passkey.public_key,
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        ).new_sign_count
    return user


def _derive_user_id(challenge: str) -> UUID:
    """Returns the id of a future user, which the authenticator stores before the row exists."""
    return UUID(bytes=base64url_to_bytes(challenge)[:16], version=4)


def _build_creation_options(
    challenge: str, user_id: UUID, user_name: str, excluded_ids: list[str]
) -> PasskeyCreationOptions:
    options = webauthn.generate_registration_options(
        rp_id=get_auth_settings().passkey_relying_party_id,
        rp_name="Waypost",
        user_id=user_id.bytes,
        user_name=user_name,
        challenge=base64url_to_bytes(challenge),
        timeout=TIMEOUT_MS,
        authenticator_selection=structs.AuthenticatorSelectionCriteria(
            resident_key=structs.ResidentKeyRequirement.REQUIRED,
            user_verification=structs.UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[
            structs.PublicKeyCredentialDescriptor(base64url_to_bytes(credential_id))
            for credential_id in excluded_ids
        ],
    )
    return PasskeyCreationOptions.model_validate(options_to_json_dict(options))


def _register_passkey(
    session: Session, user: User, credential: PasskeyRegistrationInput, challenge: str
) -> Identity:
    with _reject_invalid_credential():
        registration = webauthn.verify_registration_response(
            credential=credential.model_dump(by_alias=True),
            expected_challenge=base64url_to_bytes(challenge),
            expected_rp_id=get_auth_settings().passkey_relying_party_id,
            expected_origin=_list_origins(),
            require_user_verification=True,
        )
    identity = add_identity(session, user, "passkey", credential.id)
    session.merge(
        Passkey(
            identity_id=identity.id,
            public_key=registration.credential_public_key,
            sign_count=registration.sign_count,
        )
    )
    return identity


def _consume_response_challenge(session: Session, purpose: str, response: PasskeyResponse) -> str:
    with _reject_invalid_credential():
        client_data = parse_client_data_json(base64url_to_bytes(response.client_data_json))
    challenge = bytes_to_base64url(client_data.challenge)
    consume_challenge(session, purpose, challenge)
    return challenge


def _list_origins() -> list[str]:
    """iOS reports the relying party's origin; Android, the hash of the signing certificate."""
    settings = get_auth_settings()
    android_origins = [
        f"android:apk-key-hash:{bytes_to_base64url(bytes.fromhex(fingerprint.replace(':', '')))}"
        for fingerprint in settings.android_certificate_fingerprints
    ]
    return [f"https://{settings.passkey_relying_party_id}", *android_origins]


@contextmanager
def _reject_invalid_credential() -> Iterator[None]:
    try:
        yield
    # The parsers of webauthn raise built-in exceptions for some malformed structures.
    except (WebAuthnException, ValueError, TypeError, LookupError) as error:
        raise ApiError(400, "passkey_invalid", f"credential failed with {error!a}") from None
